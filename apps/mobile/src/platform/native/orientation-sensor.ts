import { convertNativeOrientation } from '@nightdome/astronomy';
import { Platform } from 'react-native';
import { orientation, setUpdateIntervalForType } from 'react-native-sensors';
import type { OrientationSensor } from '../orientation-sensor.ts';

const UPDATE_INTERVAL_MS = 16;

export const nativeOrientationSensor: OrientationSensor = {
  subscribe(listener) {
    setUpdateIntervalForType('orientation', UPDATE_INTERVAL_MS);
    const subscription = orientation.subscribe({
      next({ qw: w, qx: x, qy: y, qz: z }) {
        // Core Motion's errors, such as a missing magnetometer, arrive as a zero quaternion.
        if (Math.hypot(w, x, y, z) === 0) return;
        listener(
          convertNativeOrientation({ w, x, y, z }, Platform.OS === 'ios' ? 'ios' : 'android'),
        );
      },
      // The only error is a missing sensor, which the absence of readings already reports.
      error: () => undefined,
    });
    return () => subscription.unsubscribe();
  },
};
