import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import { describe, expect, it, onTestFinished } from 'vitest';
import {
  createTestDirectory,
  installStubProgram,
  waitUntil,
} from '../../__tests__/test-environment.ts';
import { GpioDewHeater } from '../gpio-dew-heater.ts';
import { createSysfsSensorReader } from '../sysfs-sensor-reader.ts';

const BOARD_FILES = {
  'class/thermal/thermal_zone0/temp': '51608\n',
  'class/hwmon/hwmon0/name': 'cpu_thermal\n',
  'class/hwmon/hwmon0/temp1_input': '51608\n',
  'class/hwmon/hwmon1/name': 'rpi_volt\n',
  'class/hwmon/hwmon1/in0_lcrit_alarm': '1\n',
};

function createReader(files) {
  const root = createTestDirectory();
  for (const [name, content] of Object.entries(files)) {
    mkdirSync(path.dirname(path.join(root, name)), { recursive: true });
    writeFileSync(path.join(root, name), content);
  }
  return createSysfsSensorReader(root);
}

function createDs18b20Files(checksumResult, value) {
  const scratchpad = '72 01 4b 46 7f ff 0e 10 57';
  return {
    'bus/w1/devices/28-0316/name': '28-0316\n',
    'bus/w1/devices/28-0316/w1_slave': `${scratchpad} : crc=57 ${checksumResult}\n${scratchpad} t=${value}\n`,
  };
}

describe('sysfs sensors', () => {
  it('reads the board, and does not take the CPU for the air', async () => {
    const reader = createReader(BOARD_FILES);
    expect(await reader.readBoardStatus()).toMatchObject({
      cpuTempC: 51.608,
      isUndervoltage: true,
    });
    expect(await reader.readAir()).toEqual({ tempC: null, humidityPct: null, hasFault: false });
    expect(await createReader({}).readBoardStatus()).toMatchObject({
      cpuTempC: null,
      isUndervoltage: null,
    });
  });

  it.each([
    [
      'an SHT31',
      {
        'class/hwmon/hwmon2/name': 'sht3x\n',
        'class/hwmon/hwmon2/temp1_input': '0\n',
        'class/hwmon/hwmon2/humidity1_input': '81250\n',
      },
      [0, 81.25, false],
    ],
    [
      'a BME280',
      {
        'bus/iio/devices/iio:device0/in_temp_input': '-2310\n',
        'bus/iio/devices/iio:device0/in_humidityrelative_input': '64500\n',
      },
      [-2.31, 64.5, false],
    ],
    [
      'a DHT22 that does not answer',
      { 'bus/iio/devices/iio:device0/in_temp_input': '' },
      [null, null, true],
    ],
    ['a DS18B20', createDs18b20Files('YES', -10125), [-10.125, null, false]],
    ['a DS18B20 with a bad checksum', createDs18b20Files('NO', 23125), [null, null, true]],
    ['a DS18B20 after a reset', createDs18b20Files('YES', 85000), [null, null, true]],
    ['a DS18B20 without power', createDs18b20Files('YES', 127937), [null, null, true]],
  ])('reads %s', async (_name, files, [tempC, humidityPct, hasFault]) => {
    expect(await createReader({ ...BOARD_FILES, ...files }).readAir()).toEqual({
      tempC,
      humidityPct,
      hasFault,
    });
  });

  it('gives a plausible temperature or a fault for any garbled value', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.string({ unit: fc.constantFrom(...'0123456789-.e x\n'), maxLength: 7 }),
        async (value) => {
          const { tempC, hasFault } = await createReader(
            createDs18b20Files('YES', value),
          ).readAir();
          expect(hasFault).toBe(tempC === null);
          expect(Math.abs(tempC ?? 0)).toBeLessThanOrEqual(100);
        },
      ),
      { seed: 4, numRuns: 40 },
    );
  });
});

describe('GpioDewHeater', () => {
  it.each([
    ['v1.6.3', '--active-low --mode=signal gpiochip0'],
    ['v2.2.1', '--active-low --chip gpiochip0'],
  ])('holds the line in both states with gpioset %s', async (version, expectedOptions) => {
    const directory = installStubProgram(
      'gpioset',
      `[ "$1" = --version ] && echo 'gpioset (libgpiod) ${version}' && exit
      echo "$$ $*" > "$STUB_DIRECTORY/holder"; exec sleep 600`,
    );
    const heater = new GpioDewHeater({ chip: 'gpiochip0', line: 17, isActiveLow: true });
    const switchHeater = async (isOn) => {
      await heater.setPower(isOn);
      const readHolder = () => readFileSync(path.join(directory, 'holder'), 'utf8');
      await waitUntil(() =>
        expect(readHolder()).toContain(`${expectedOptions} 17=${Number(isOn)}`),
      );
      return parseInt(readHolder());
    };

    const onProcessId = await switchHeater(true);
    expect(await switchHeater(true)).toBe(onProcessId);
    const offProcessId = await switchHeater(false);
    onTestFinished(() => void process.kill(offProcessId));

    expect(() => process.kill(onProcessId, 0)).toThrow('ESRCH');
    expect(process.kill(offProcessId, 0)).toBe(true);
  });
});
