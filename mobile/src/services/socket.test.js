import { act, waitFor } from '@testing-library/react-native';
import { buildUser } from '../../tests/factories';
import { apiError } from '../../tests/fakeApi';
import { renderWithProviders } from '../../tests/renderScreen';
import { CurrentUserListener } from '../features/auth/components/CurrentUserListener';
import { useSocketRoom } from './socket';
import { SocketListener } from './SocketListener';

const GET_USER = 'GET /api/me';
const ROOM = { kind: 'event', id: 'event-1' };

function RoomMember() {
  useSocketRoom(ROOM.kind, ROOM.id);
  return null;
}

async function renderListener() {
  const view = await renderWithProviders(<RoomMember />, {
    listeners: [SocketListener, CurrentUserListener],
    responses: { [GET_USER]: buildUser() },
  });
  await waitFor(() => expect(view.fakeApi.getRequests(GET_USER)).toHaveLength(1));
  return view;
}

it('puts the session token in the handshake', async () => {
  const { socket } = await renderListener();
  expect(socket.auth).toEqual({ token: 'test-token' });
});

it('joins its room again after a reconnect', async () => {
  const { socket } = await renderListener();
  await act(async () => socket.disconnect('transport close').connect());
  expect(socket.getEmitted('room:join')).toEqual([ROOM, ROOM]);
});

it('joins a shared room once', async () => {
  const { socket } = await renderWithProviders(<RoomMember />, { listeners: [RoomMember] });
  expect(socket.getEmitted('room:join')).toEqual([ROOM]);
});

it('leaves a shared room once, when its last member unmounts', async () => {
  const { socket, unmount } = await renderWithProviders(<RoomMember />, {
    listeners: [RoomMember],
  });
  unmount();
  expect(socket.getEmitted('room:leave')).toEqual([ROOM]);
});

it('refetches active queries after a reconnect', async () => {
  const { fakeApi, socket } = await renderListener();
  await act(async () => socket.disconnect('transport close').connect());
  await waitFor(() => expect(fakeApi.getRequests(GET_USER)).toHaveLength(2));
});

it('refetches the tags that data:stale names', async () => {
  const { fakeApi, socket } = await renderListener();
  await socket.receive('data:stale', { tags: ['me'] });
  await waitFor(() => expect(fakeApi.getRequests(GET_USER)).toHaveLength(2));
});

it('signs out when the server disconnects a revoked session', async () => {
  const { fakeApi, socket, store } = await renderListener();
  fakeApi.setResponse(GET_USER, apiError(401, 'unauthenticated'));
  socket.active = false;
  await act(async () => socket.disconnect('io server disconnect'));
  await waitFor(() => expect(store.getState().session.token).toBeNull());
});
