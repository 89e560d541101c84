export type LocalNotifier = object;
