import type { OrientationSensor } from '../orientation-sensor.ts';

export const nativeOrientationSensor: OrientationSensor = {};
