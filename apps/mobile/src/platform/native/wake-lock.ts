import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import type { WakeLock } from '../wake-lock.ts';

let holderCount = 0;

export const nativeWakeLock: WakeLock = {
  acquire() {
    if (holderCount++ === 0) activateKeepAwake();
    return () => {
      if (--holderCount === 0) deactivateKeepAwake();
    };
  },
};
