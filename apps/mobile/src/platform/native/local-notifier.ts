import type { LocalNotifier } from '../local-notifier.ts';

export const nativeLocalNotifier: LocalNotifier = {};
