import type { WakeLock } from '@nightdome/mobile/platform/wake-lock.ts';

export const browserWakeLock: WakeLock = {
  acquire() {
    // Plain HTTP origins have no `wakeLock`, and a low battery rejects the request.
    const request = navigator.wakeLock?.request('screen').catch(() => null);
    return () => void request?.then((sentinel) => sentinel?.release());
  },
};
