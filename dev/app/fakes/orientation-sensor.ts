import type { OrientationSensor } from '@nightdome/mobile/platform/orientation-sensor.ts';

export function createFakeOrientationSensor(realAdapter: OrientationSensor): OrientationSensor {
  return realAdapter;
}
