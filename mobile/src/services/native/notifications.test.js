import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createNotifications } from './notifications';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const CONTENT = {
  channel: { id: 'team', name: 'Teams' },
  title: 'Team invite',
  body: 'Join us.',
  link: 'teams',
};
const PRESSED_NOTIFICATION = { id: 'push-7', data: { link: 'teams', notificationId: '7' } };
const PRESS_EVENT = { type: EventType.PRESS, detail: { notification: PRESSED_NOTIFICATION } };

function setAuthorizationStatus(authorizationStatus) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  notifee.requestPermission.mockResolvedValue({ authorizationStatus });
}

function buildReminder(hourOffset) {
  return { ...CONTENT, id: `hour-${hourOffset}`, timestamp: Date.now() + hourOffset * 3600000 };
}

const listScheduledIds = () => notifee.createTriggerNotification.mock.calls.map(([{ id }]) => id);

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  setAuthorizationStatus(AuthorizationStatus.AUTHORIZED);
  notifee.getInitialNotification.mockResolvedValue(null);
});

it('reports a denial only after the prompt has been shown', async () => {
  const notifications = createNotifications();
  setAuthorizationStatus(AuthorizationStatus.DENIED);
  expect(await notifications.getPermission()).toBe('undetermined');
  await notifications.requestPermission();
  expect(await notifications.getPermission()).toBe('denied');
});

it('keeps one device token per installation', async () => {
  const { token } = await createNotifications().getDeviceToken();
  expect(await createNotifications().getDeviceToken()).toEqual({ token, platform: 'ios' });
});

it('shows a notification with a channel, a press action and string data', async () => {
  await createNotifications().showNotification({ ...CONTENT, notificationId: 7 });
  expect(notifee.createChannel).toHaveBeenCalledWith(expect.objectContaining(CONTENT.channel));
  expect(notifee.displayNotification.mock.calls[0][0]).toMatchObject({
    data: { link: 'teams', notificationId: '7' },
    android: { channelId: 'team', pressAction: { id: 'default' } },
  });
});

it('shows nothing without permission', async () => {
  setAuthorizationStatus(AuthorizationStatus.DENIED);
  await createNotifications().showNotification({ ...CONTENT, notificationId: 7 });
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

it('skips a reminder whose time has passed', async () => {
  await createNotifications().replaceReminders([buildReminder(-1), buildReminder(1)]);
  expect(listScheduledIds()).toEqual(['hour-1']);
});

it('schedules the 40 earliest reminders', async () => {
  const reminders = Array.from({ length: 60 }, (_, index) => buildReminder(60 - index));
  await createNotifications().replaceReminders(reminders);
  expect(listScheduledIds()).toHaveLength(40);
  expect(listScheduledIds().at(-1)).toBe('hour-40');
});

it('cancels earlier reminders', async () => {
  await createNotifications().replaceReminders([]);
  expect(notifee.cancelTriggerNotifications).toHaveBeenCalledTimes(1);
});

it('delivers a background press to a listener that subscribes later', async () => {
  const notifications = createNotifications();
  const listener = jest.fn();
  await notifee.onBackgroundEvent.mock.calls[0][0](PRESS_EVENT);
  notifications.subscribeToPresses(listener);
  expect(listener).toHaveBeenCalledWith({ link: 'teams', notificationId: 7 });
});

it('delivers a cold-start press once', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification: PRESSED_NOTIFICATION });
  const listener = jest.fn();
  createNotifications().subscribeToPresses(listener);
  await notifee.onForegroundEvent.mock.calls[0][0](PRESS_EVENT);
  expect(listener).toHaveBeenCalledTimes(1);
});
