import { type PushMessage, pushMessageSchema } from '@nightdome/contracts';
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { LocalNotifier } from '../local-notifier.ts';

let pressHandler: ((message: PushMessage) => void) | null = null;
/** A press that arrived before the app's screens were mounted. */
let pendingNotification: Notification | undefined;

function reportPress(notification: Notification | undefined): void {
  pendingNotification = pressHandler ? undefined : notification;
  const json = notification?.data?.message;
  if (typeof json === 'string') pressHandler?.(pushMessageSchema.parse(JSON.parse(json)));
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) reportPress(detail.notification);
}

// notifee requires its background handler at start-up, outside any component.
notifee.onBackgroundEvent(handleEvent);
notifee.onForegroundEvent(handleEvent);
// iOS reports a press that launched the app as a foreground event.
if (Platform.OS === 'android') {
  void notifee
    .getInitialNotification()
    .then((initial) => initial && reportPress(initial.notification));
}

export const nativeLocalNotifier: LocalNotifier = {
  async requestPermission() {
    await notifee.requestPermission();
  },
  async hasPermission() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  },
  async showNotification({ title, body, categoryName, message }) {
    const channelId = await notifee.createChannel({
      id: message.type,
      name: categoryName,
      importance: AndroidImportance.HIGH,
    });
    await notifee.displayNotification({
      title,
      body,
      data: { message: JSON.stringify(message) },
      android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
      ios: { threadId: message.type },
    });
  },
  onPress(handler) {
    pressHandler = handler;
    reportPress(pendingNotification);
    return () => void (pressHandler = null);
  },
};
