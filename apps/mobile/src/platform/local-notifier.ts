import type { PushMessage } from '@nightdome/contracts';

export interface LocalNotification {
  title: string;
  body: string;
  /** The user-visible name of the message's type, for the system's notification settings. */
  categoryName: string;
  message: PushMessage;
}

export interface LocalNotifier {
  /** Resolves whether the device may show notifications. */
  hasPermission(): Promise<boolean>;
  /** The system prompts only if the user has not refused before. */
  requestPermission(): Promise<void>;
  showNotification(notification: LocalNotification): Promise<void>;
  /** Also reports a press that launched the app. Returns the function that removes `handler`. */
  onPress(handler: (message: PushMessage) => void): () => void;
}
