import { type SensorValues, sensorValuesSchema } from '@nightdome/contracts';
import { range } from 'd3-array';
import { z } from 'zod';
import type { SyncMetadata } from './metadata.ts';
import type { SyncApiStationRow } from './tables.ts';

type SensorSlots = Pick<SyncApiStationRow, 'temperatureSlot' | 'humiditySlot'>;
type StationStatus = Pick<SyncApiStationRow, 'cpuTempC' | 'uptimeS' | 'dewHeaterOn'>;

const OWNER_SLOTS = range(10, 60).map((index) => `sensor_user_${index}`);
const IMAGE_SENSOR_SLOT = 'sensor_user_0';
const DEW_HEATER_SLOT = 'sensor_user_1';
const SKY_METER_SLOT = 'sensor_user_7';
const CPU_TEMPERATURE_SLOT = 'sensor_temp_10';
const NOT_OUTDOOR_AIR_PATTERN =
  /\b(sky|dew|frost|cpu|camera|dome|case|housing|enclosure|inside)\b/i;
const UNIT_MATCH_TOLERANCE_C = 1;
/** An unused slot holds 0. */
const meterBrightnessSchema = z.number().positive().max(25).nullable().catch(null);

const CELSIUS_CONVERTERS = new Map<unknown, (value: number) => number>([
  ['c', (value) => value],
  ['f', (value) => (value - 32) / 1.8],
  ['k', (value) => value - 273.15],
]);

/** Chooses the air sensors from the slot labels in the `camera` message. */
export function findSensorSlots({ data }: SyncMetadata): SensorSlots {
  const findSlot = (labelPattern: RegExp): string | null =>
    OWNER_SLOTS.find((slot) => {
      const label = data[slot];
      return (
        typeof label === 'string' &&
        labelPattern.test(label) &&
        !NOT_OUTDOOR_AIR_PATTERN.test(label)
      );
    }) ?? null;
  return { temperatureSlot: findSlot(/temp/i), humiditySlot: findSlot(/humid/i) };
}

function readSlot({ data }: SyncMetadata, slot: string | null | undefined): number | null {
  const value = slot ? data[slot] : null;
  return typeof value === 'number' ? value : null;
}

/**
 * Older clients omit `temp_display`. Their unit follows from the image sensor, whose temperature
 * they send both in Celsius and in the slots' unit.
 */
function readTemperatureC(metadata: SyncMetadata, slot: string | null | undefined): number | null {
  const imageSensorValue = readSlot(metadata, IMAGE_SENSOR_SLOT) ?? NaN;
  const convertToCelsius =
    CELSIUS_CONVERTERS.get(metadata.data.temp_display) ??
    [...CELSIUS_CONVERTERS.values()].find(
      (converter) =>
        Math.abs(converter(imageSensorValue) - (metadata.temp ?? NaN)) < UNIT_MATCH_TOLERANCE_C,
    );
  const value = readSlot(metadata, slot);
  return convertToCelsius && value !== null ? convertToCelsius(value) : null;
}

export function readSensorValues(metadata: SyncMetadata, slots?: SensorSlots): SensorValues {
  const { tempC, humidityPct } = sensorValuesSchema.shape;
  const humidityValue = readSlot(metadata, slots?.humiditySlot);
  // A sensor that has not been read yet leaves 0 in all its slots.
  const isUnread = humidityValue === 0;
  return {
    tempC: isUnread
      ? null
      : tempC.catch(null).parse(readTemperatureC(metadata, slots?.temperatureSlot)),
    humidityPct: isUnread ? null : humidityPct.catch(null).parse(humidityValue),
    meterSkyBrightness: meterBrightnessSchema.parse(readSlot(metadata, SKY_METER_SLOT)),
  };
}

export function readStationStatus(metadata: SyncMetadata): StationStatus {
  const heaterLevel = readSlot(metadata, DEW_HEATER_SLOT);
  return {
    cpuTempC: readTemperatureC(metadata, CPU_TEMPERATURE_SLOT) || null,
    uptimeS: readSlot(metadata, 'uptime'),
    dewHeaterOn: heaterLevel === null ? null : heaterLevel > 0,
  };
}
