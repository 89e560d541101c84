import { createAimedOrientation } from '@nightdome/astronomy';
import type { HorizontalDirection } from '@nightdome/contracts';
import type { OrientationSensor } from '@nightdome/mobile/platform/orientation-sensor.ts';

const READING_INTERVAL_MS = 100;
const DEFAULT_DIRECTION = { azimuthDeg: 180, altitudeDeg: 25 };

/**
 * Simulates a compass until the real one reports. In the JavaScript console, set `fakeCompass` to
 * `{ azimuthDeg, altitudeDeg }` to aim the device, or to null to remove the compass.
 */
export function createFakeOrientationSensor(realSensor: OrientationSensor): OrientationSensor {
  return {
    requestPermission: realSensor.requestPermission,
    subscribe(listener) {
      const timer = setInterval(() => {
        const { fakeCompass = DEFAULT_DIRECTION } = globalThis as {
          fakeCompass?: HorizontalDirection | null;
        };
        if (fakeCompass) listener(createAimedOrientation(fakeCompass));
      }, READING_INTERVAL_MS);
      const unsubscribe = realSensor.subscribe((orientation) => {
        clearInterval(timer);
        listener(orientation);
      });
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
  };
}
