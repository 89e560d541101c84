import { existsSync } from 'node:fs';
import { readdir, readFile, statfs } from 'node:fs/promises';
import { uptime } from 'node:os';
import path from 'node:path';
import { sensorValuesSchema } from '@nightdome/contracts';
import type { AirReading, SensorReader } from '../hardware.ts';

/** A DHT22 often fails a read. */
const READ_ATTEMPT_COUNT = 3;
/** A DS18B20 holds this value after a reset, before its first conversion. */
const DS18B20_RESET_TEMP_C = 85;

type AirQuantity = 'tempC' | 'humidityPct';

/** Attribute files in order of preference. hwmon also lists the CPU, hence the name filter. */
const AIR_SENSOR_CLASSES: {
  directory: string;
  namePattern: RegExp;
  files: Partial<Record<AirQuantity, string>>;
}[] = [
  {
    directory: 'class/hwmon',
    namePattern: /^(sht|aht)/,
    files: { tempC: 'temp1_input', humidityPct: 'humidity1_input' },
  },
  {
    directory: 'bus/iio/devices',
    namePattern: /^/,
    files: { tempC: 'in_temp_input', humidityPct: 'in_humidityrelative_input' },
  },
  { directory: 'bus/w1/devices', namePattern: /^28-/, files: { tempC: 'w1_slave' } },
];

function readAttribute(filePath: string): Promise<string> {
  return readFile(filePath, 'utf8').then(
    (text) => text.trim(),
    () => '',
  );
}

/** Parses a value in thousandths: a bare integer, or a 1-wire record with a valid checksum. */
function parseThousandths(text: string): number | null {
  const match = /^(?:.* YES\n.* t=)?(-?\d+(?:\.\d+)?)$/.exec(text);
  return match && Number(match[1]) / 1000;
}

async function findDevices(directory: string, namePattern: RegExp): Promise<string[]> {
  const devices: string[] = [];
  for (const entry of await readdir(directory).catch(() => [])) {
    const device = path.join(directory, entry);
    if (namePattern.test(await readAttribute(path.join(device, 'name')))) devices.push(device);
  }
  return devices;
}

async function findAttributeFiles(sysfsRoot: string, quantity: AirQuantity): Promise<string[]> {
  const filePaths: string[] = [];
  for (const { directory, namePattern, files } of AIR_SENSOR_CLASSES) {
    const fileName = files[quantity];
    if (!fileName) continue;
    const devices = await findDevices(path.join(sysfsRoot, directory), namePattern);
    filePaths.push(...devices.map((device) => path.join(device, fileName)));
  }
  return filePaths.filter((filePath) => existsSync(filePath));
}

async function readQuantity(
  sysfsRoot: string,
  quantity: AirQuantity,
): Promise<{ value: number | null; hasFault: boolean }> {
  const filePaths = await findAttributeFiles(sysfsRoot, quantity);
  for (const filePath of filePaths) {
    for (let attempt = 0; attempt < READ_ATTEMPT_COUNT; attempt++) {
      const value = parseThousandths(await readAttribute(filePath));
      if (value === null || (quantity === 'tempC' && value === DS18B20_RESET_TEMP_C)) continue;
      if (sensorValuesSchema.shape[quantity].safeParse(value).success) {
        return { value, hasFault: false };
      }
    }
  }
  return { value: null, hasFault: filePaths.length > 0 };
}

/** Reads the sensors that the kernel's drivers expose under `sysfsRoot`, normally /sys. */
export function createSysfsSensorReader(sysfsRoot: string): SensorReader {
  return {
    async readAir(): Promise<AirReading> {
      const temperature = await readQuantity(sysfsRoot, 'tempC');
      const humidity = await readQuantity(sysfsRoot, 'humidityPct');
      const hasFault = temperature.hasFault || humidity.hasFault;
      return { tempC: temperature.value, humidityPct: humidity.value, hasFault };
    },
    async readBoardStatus() {
      const cpuTempFile = path.join(sysfsRoot, 'class/thermal/thermal_zone0/temp');
      const [voltageMonitor] = await findDevices(path.join(sysfsRoot, 'class/hwmon'), /^rpi_volt$/);
      const alarm =
        voltageMonitor && (await readAttribute(path.join(voltageMonitor, 'in0_lcrit_alarm')));
      return {
        cpuTempC: parseThousandths(await readAttribute(cpuTempFile)),
        uptimeS: Math.floor(uptime()),
        isUndervoltage: alarm ? alarm === '1' : null,
      };
    },
    async readDiskSpace(directory) {
      const { bavail, blocks, bsize } = await statfs(directory);
      return { freeBytes: bavail * bsize, totalBytes: blocks * bsize };
    },
  };
}
