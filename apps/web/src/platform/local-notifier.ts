import type { PushMessage } from '@nightdome/contracts';
import type { LocalNotifier } from '@nightdome/mobile/platform/local-notifier.ts';

let pressHandler: ((message: PushMessage) => void) | null = null;

/** Desktop browsers only; a phone's browser rejects the Notification constructor. */
export const browserLocalNotifier: LocalNotifier = {
  async requestPermission() {
    if ('Notification' in window) await Notification.requestPermission();
  },
  async hasPermission() {
    return 'Notification' in window && Notification.permission === 'granted';
  },
  async showNotification({ title, body, message }) {
    // The tag merges the copies that several open tabs would show.
    const notification = new Notification(title, { body, tag: `nightdome-${message.id}` });
    notification.onclick = () => {
      window.focus();
      notification.close();
      pressHandler?.(message);
    };
  },
  onPress(handler) {
    pressHandler = handler;
    return () => void (pressHandler = null);
  },
};
