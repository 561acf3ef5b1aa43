import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { nanoid } from '@reduxjs/toolkit';
import { Platform } from 'react-native';

// Android reports "denied" until the prompt has been shown.
const HAS_PROMPTED_KEY = 'hasPromptedForNotifications';
const INSTALLATION_ID_KEY = 'installationId';
// Android allows an app about 50 pending triggers, and iOS 64.
const MAX_REMINDER_COUNT = 40;
// Notifee throws for a timestamp that has passed by the time it validates the trigger.
const MIN_TRIGGER_DELAY_MS = 10000;

const isAuthorized = ({ authorizationStatus }) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

async function getPermission() {
  if (isAuthorized(await notifee.getNotificationSettings())) {
    return 'granted';
  }
  return (await AsyncStorage.getItem(HAS_PROMPTED_KEY)) ? 'denied' : 'undetermined';
}

async function requestPermission() {
  await AsyncStorage.setItem(HAS_PROMPTED_KEY, 'true');
  return isAuthorized(await notifee.requestPermission()) ? 'granted' : 'denied';
}

/** With no push vendor, the token is a random id of this installation. */
async function getDeviceToken() {
  const token = (await AsyncStorage.getItem(INSTALLATION_ID_KEY)) ?? nanoid();
  await AsyncStorage.setItem(INSTALLATION_ID_KEY, token);
  return { token, platform: Platform.OS };
}

// Android renders a title and a body as HTML.
function escapeText(text) {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

async function buildNotification(id, { channel, title, body, link, notificationId }) {
  await notifee.createChannel({ ...channel, importance: AndroidImportance.HIGH, sound: 'default' });
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: notificationId ? { link, notificationId: String(notificationId) } : { link },
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

async function showNotification(content) {
  if ((await getPermission()) === 'granted') {
    const id = `push-${content.notificationId}`;
    await notifee.displayNotification(await buildNotification(id, content));
  }
}

async function scheduleReminders(reminders) {
  await notifee.cancelTriggerNotifications();
  const nextReminders = reminders
    .filter(({ timestamp }) => timestamp > Date.now() + MIN_TRIGGER_DELAY_MS)
    .sort((first, second) => first.timestamp - second.timestamp)
    .slice(0, MAX_REMINDER_COUNT);
  for (const { id, timestamp, ...content } of nextReminders) {
    const trigger = { type: TriggerType.TIMESTAMP, timestamp };
    await notifee.createTriggerNotification(await buildNotification(id, content), trigger);
  }
}

/** Call once, in the entry point: Notifee needs its background handler before the app mounts. */
export function createNotifications() {
  let pressListener = null;
  let pendingPress = null;
  let lastPressedId = null;
  let lastOperation = Promise.resolve();

  function handlePress(notification) {
    // On iOS, the press that starts the app arrives both as an event and as the initial one.
    if (!notification?.data?.link || notification.id === lastPressedId) {
      return;
    }
    lastPressedId = notification.id;
    const { link, notificationId } = notification.data;
    const press = { link, notificationId: notificationId ? Number(notificationId) : null };
    if (pressListener) {
      pressListener(press);
    } else {
      pendingPress = press;
    }
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  /** Runs operations one at a time, so that an earlier list cannot outlast a later one. */
  function enqueueOperation(operation) {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return {
    getPermission,
    requestPermission,
    getDeviceToken,
    showNotification,
    replaceReminders: (reminders) => enqueueOperation(() => scheduleReminders(reminders)),
    cancelAll: () => enqueueOperation(() => notifee.cancelAllNotifications()),

    subscribeToPresses(listener) {
      pressListener = listener;
      if (pendingPress) {
        listener(pendingPress);
        pendingPress = null;
      }
      notifee.getInitialNotification().then((initial) => handlePress(initial?.notification));
      return () => {
        pressListener = null;
      };
    },
  };
}
