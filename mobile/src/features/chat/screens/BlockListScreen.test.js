import { fireEvent, screen } from '@testing-library/react-native';
import { buildThread } from '../../../../tests/chatFactories';
import { buildPage } from '../../../../tests/factories';
import { renderScreen } from '../../../../tests/renderScreen';
import { BlockListScreen } from './BlockListScreen';

it('removes an unblocked user from the list', async () => {
  const { fakeApi } = await renderScreen(BlockListScreen, {
    responses: {
      'GET /api/chat/blocks': buildPage([buildThread().peer]),
      'DELETE /api/chat/blocks/coach': {},
    },
  });
  const button = await screen.findByRole('button', { name: 'Unblock Renee Cole' });
  fakeApi.setResponse('GET /api/chat/blocks', buildPage([]));

  fireEvent.press(button);

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});
