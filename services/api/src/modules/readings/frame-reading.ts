import { EMPTY_FRAME_REPORT } from '@nightdome/contracts';
import type { ProcessedFrame } from '../../server-events.ts';
import type { NewReading } from './reading-recorder.ts';

/** A sky quality meter reports 0 when saturated, and more than this only when it is covered. */
const MAX_METER_SKY_BRIGHTNESS = 25;

/** A frame without any value still gives a reading, which is the gap in the charts. */
export function createFrameReading({ image, report, sensorValues }: ProcessedFrame): NewReading {
  const { measurements } = report ?? EMPTY_FRAME_REPORT;
  const meterValue = sensorValues?.meterSkyBrightness ?? 0;
  const isMeterValid = meterValue > 0 && meterValue <= MAX_METER_SKY_BRIGHTNESS;
  return {
    ...measurements,
    atMs: Math.floor(image.takenAtMs),
    nightDate: image.nightDate,
    skyBrightness: measurements.skyBrightness ?? (isMeterValid ? meterValue : null),
    tempC: sensorValues?.tempC ?? null,
    humidityPct: sensorValues?.humidityPct ?? null,
  };
}
