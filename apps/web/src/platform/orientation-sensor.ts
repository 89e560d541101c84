import type { OrientationSensor } from '@nightdome/mobile/platform/orientation-sensor.ts';

export const browserOrientationSensor: OrientationSensor = {};
