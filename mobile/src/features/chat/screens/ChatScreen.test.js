import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildMessage, buildThread } from '../../../../tests/chatFactories';
import { buildPage } from '../../../../tests/factories';
import { renderScreen } from '../../../../tests/renderScreen';
import { signedOut } from '../../../store/sessionSlice';
import { ChatListener } from '../components/ChatListener';
import { messageQueueSlice } from '../messageQueueSlice';
import { ChatScreen } from './ChatScreen';

async function renderChat({ messages = [buildMessage()], thread = buildThread() } = {}) {
  const result = await renderScreen(ChatScreen, {
    params: { threadId: 't1' },
    user: { id: 'player' },
    listeners: [ChatListener],
    responses: {
      'GET /api/chat/threads/t1': thread,
      'GET /api/chat/threads/t1/messages': buildPage(messages),
    },
  });
  await screen.findByText(messages[0].body);
  return result;
}

async function sendText(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send' })));
}

function acknowledgeMessages(socket) {
  let nextId = 100;
  socket.setAcknowledgement('message:send', (payload) => ({
    data: buildMessage({ ...payload, id: nextId++, senderId: 'player' }),
  }));
}

it('acceptance 10: queues offline messages and sends each once, in order, on reconnect', async () => {
  const { socket } = await renderChat();
  acknowledgeMessages(socket);
  await act(async () => socket.disconnect());
  await sendText('First');
  await sendText('Second');
  await screen.findByText('Waiting to send');

  await act(async () => socket.connect());

  await screen.findByText(/^Sent /);
  expect(socket.getEmitted('message:send').map(({ body }) => body)).toEqual(['First', 'Second']);
});

it('repeats the client id when the acknowledgement is lost', async () => {
  const { socket } = await renderChat();
  await sendText('Hello');

  acknowledgeMessages(socket);

  await screen.findByText(/^Sent /);
  const [firstPayload, secondPayload] = socket.getEmitted('message:send');
  expect(secondPayload).toEqual(firstPayload);
});

it('shows why a message was refused', async () => {
  const { socket } = await renderChat();
  socket.setAcknowledgement('message:send', () => ({
    error: { code: 'chat_blocked', details: {} },
  }));

  await sendText('Hello');

  expect(await screen.findByText('Not sent. Messages are blocked in this chat.')).toBeOnTheScreen();
});

it('drops the queue at sign-out', async () => {
  const { socket, store } = await renderChat();
  await act(async () => socket.disconnect());
  await sendText('Private');
  screen.unmount();

  store.dispatch(signedOut());

  expect(store.getState().messageQueue).toEqual(messageQueueSlice.getInitialState());
});

it('reports an incoming message as read', async () => {
  const { socket } = await renderChat();

  await socket.receive('message:new', buildMessage({ id: 2, body: 'See you at 6' }));

  await waitFor(() =>
    expect(socket.getEmitted('message:read')).toContainEqual({ threadId: 't1', lastMessageId: 2 }),
  );
});

it('shows the read receipt of an own message', async () => {
  const { socket } = await renderChat({ messages: [buildMessage({ senderId: 'player' })] });

  const receipt = {
    threadId: 't1',
    lastMessageId: 1,
    readerId: 'coach',
    readAt: '2027-03-01T16:00:00Z',
  };
  await socket.receive('message:read', receipt);

  expect(await screen.findByText(/^Read /)).toBeOnTheScreen();
});

it('keeps an overlong message and names the excess', async () => {
  await renderChat();

  fireEvent.changeText(screen.getByLabelText('Message'), 'x'.repeat(2003));

  expect(screen.getByText(/Remove 3 characters/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('replaces the composer when the peer is blocked', async () => {
  await renderChat({ thread: buildThread({ isPeerBlocked: true }) });

  expect(screen.getByText('You blocked Renee Cole.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

it('mounts only the newest of 5,000 messages', async () => {
  const messages = Array.from({ length: 5000 }, (_, index) =>
    buildMessage({ id: 5000 - index, body: `Line ${index}` }),
  );

  await renderChat({ messages });

  expect(screen.getAllByText(/^Line /).length).toBeLessThan(50);
});
