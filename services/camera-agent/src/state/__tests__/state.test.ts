import { statSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { DEFAULT_SETTING_VALUES, parseLabelPayload } from '@nightdome/contracts';
import { execa } from 'execa';
import { decodeQR } from 'qr/decode.js';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createTestDirectory } from '../../__tests__/test-environment.ts';
import { formatLabelSvg } from '../../commands/print-label.ts';
import { parseSettingChange } from '../../commands/set-setting.ts';
import { parseBoardConfig } from '../../config.ts';
import { loadOrCreateIdentity } from '../identity.ts';
import { SettingsStore } from '../settings-store.ts';

describe('identity', () => {
  it('is private, survives one corrupt copy, and is never replaced', () => {
    const directory = createTestDirectory();
    const filePath = path.join(directory, 'identity.json');
    const label = loadOrCreateIdentity(directory);
    expect(statSync(filePath).mode & 0o777).toBe(0o600);
    expect(loadOrCreateIdentity(createTestDirectory())).not.toEqual(label);

    truncateSync(filePath, 0);
    expect(loadOrCreateIdentity(directory)).toEqual(label);
    truncateSync(`${filePath}.backup`, 20);
    expect(() => loadOrCreateIdentity(directory)).toThrow('corrupt');
  });

  it('can be scanned from the printed label', async () => {
    const label = loadOrCreateIdentity(createTestDirectory());
    const { data, info } = await sharp(Buffer.from(formatLabelSvg(label)), { density: 150 })
      .raw()
      .toBuffer({ resolveWithObject: true });
    expect(parseLabelPayload(decodeQR({ width: info.width, height: info.height, data }))).toEqual(
      label,
    );
  });
});

describe('SettingsStore', () => {
  it('keeps the meaning of a file from another release', () => {
    const directory = createTestDirectory();
    const values = { maxExposureMs: 8000, detectAurora: false, retiredSetting: 1 };
    const text = JSON.stringify({ version: 7, values, isLocalChange: false }, null, 2);
    writeFileSync(path.join(directory, 'settings.json'), `\uFEFF${text.replaceAll('\n', '\r\n')}`);

    expect(new SettingsStore(directory).readSettings()).toEqual({
      version: 7,
      values: { ...DEFAULT_SETTING_VALUES, maxExposureMs: 8000, detectAurora: false },
      isLocalChange: false,
    });
  });

  it('uses the last good copy of a half-written file', () => {
    const directory = createTestDirectory();
    const store = new SettingsStore(directory);
    store.applyLocalChange({ gain: 5 });
    truncateSync(path.join(directory, 'settings.json'), 60);
    expect(store.readSettings()).toMatchObject({ version: 2, values: { gain: 5 } });
  });

  it('rejects a request that is based on another version', () => {
    const store = new SettingsStore(createTestDirectory());
    store.adoptServerSettings({ version: 5, values: DEFAULT_SETTING_VALUES });
    store.handleRequest({
      version: 2,
      baseVersion: 1,
      values: { ...DEFAULT_SETTING_VALUES, gain: 1 },
    });
    expect(store.readSettings()).toEqual({
      version: 5,
      values: DEFAULT_SETTING_VALUES,
      isLocalChange: true,
    });
  });
});

describe('set-setting', () => {
  it('stores a local change', async () => {
    const directory = createTestDirectory();
    const mainFile = path.join(import.meta.dirname, '../../main.ts');
    const { stdout } = await execa({
      env: { STATE_DIRECTORY: directory },
    })`node --import tsx ${mainFile} set-setting gain 2.5`;

    expect(JSON.parse(stdout)).toMatchObject({ gain: 2.5, version: 2 });
    expect(new SettingsStore(directory).readSettings().isLocalChange).toBe(true);
  });

  it.each([
    ['gain', ' 1,5', 1.5],
    ['dayNightThresholdLux', '0.125', 0.125],
    ['detectAurora', 'Off', false],
  ])('reads %s %j', (name, text, expected) => {
    expect(parseSettingChange(name, text)).toEqual({ [name]: expected });
  });

  it.each([
    ['maxExposureMs', '20,000'],
    ['maxExposureMs', '20.000'],
    ['gain', '0'],
    ['dayNightThresholdLux', ''],
    ['detectAurora', 'maybe'],
  ])('refuses %s %j by name', (name, text) => {
    expect(() => parseSettingChange(name, text)).toThrow(name);
  });
});

describe('parseBoardConfig', () => {
  it('treats an empty variable as unset, never as GPIO 0', () => {
    expect(parseBoardConfig({ HEATER_GPIO_LINE: ' ' }).HEATER_GPIO_LINE).toBeUndefined();
  });

  it('refuses a width whose rows rpicam would pad', () => {
    expect(() => parseBoardConfig({ FRAME_WIDTH: '1014' })).toThrow('FRAME_WIDTH');
    expect(parseBoardConfig({ FRAME_WIDTH: '1014', CAMERA_INPUT: 'sky.mp4' }).FRAME_WIDTH).toBe(
      1014,
    );
  });
});
