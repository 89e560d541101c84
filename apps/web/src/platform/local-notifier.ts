import type { LocalNotifier } from '@nightdome/mobile/platform/local-notifier.ts';

export const browserLocalNotifier: LocalNotifier = {};
