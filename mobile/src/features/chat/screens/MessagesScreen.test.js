import { fireEvent, screen } from '@testing-library/react-native';
import { buildThread } from '../../../../tests/chatFactories';
import { buildPage } from '../../../../tests/factories';
import { renderScreen } from '../../../../tests/renderScreen';
import { MessagesScreen } from './MessagesScreen';

function renderThreads(threads) {
  return renderScreen(MessagesScreen, {
    responses: { 'GET /api/chat/threads': buildPage(threads) },
  });
}

it('shows the unread count of a thread', async () => {
  await renderThreads([buildThread({ unreadCount: 2 })]);

  expect(await screen.findByText('2 new')).toBeOnTheScreen();
});

it('opens the pressed thread', async () => {
  const { navigation } = await renderThreads([buildThread()]);

  fireEvent.press(await screen.findByText('Renee Cole'));

  expect(navigation.navigate).toHaveBeenCalledWith('Chat', { threadId: 't1' });
});
