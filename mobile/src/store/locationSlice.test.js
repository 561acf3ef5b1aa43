import { createTestStore } from '../../tests/createTestStore';
import { locateDevice, selectLocation } from './locationSlice';

async function readLocation({ shouldPrompt, promptAnswer, getPosition }) {
  const { store, services } = createTestStore();
  services.geolocation.setPermission('undetermined', promptAnswer);
  services.geolocation.getPosition = getPosition ?? services.geolocation.getPosition;
  await store.dispatch(locateDevice({ shouldPrompt }));
  return selectLocation(store.getState());
}

it('does not prompt unless asked to', async () => {
  expect(await readLocation({ shouldPrompt: false })).toMatchObject({ status: 'undetermined' });
});

it('rounds the position to two decimals', async () => {
  const { coordinates } = await readLocation({ shouldPrompt: true });
  expect(coordinates).toEqual({ lat: 35.78, lng: -78.64 });
});

it('has no coordinates when the permission is denied', async () => {
  const location = await readLocation({ shouldPrompt: true, promptAnswer: 'denied' });
  expect(location).toEqual({ status: 'denied', coordinates: null });
});

it('is unavailable when the position cannot be read', async () => {
  const getPosition = () => Promise.reject(new Error('timeout'));
  const { status } = await readLocation({ shouldPrompt: true, getPosition });
  expect(status).toBe('unavailable');
});
