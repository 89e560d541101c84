import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  formatLabelField,
  formatLabelPayload,
  LABEL_ALPHABET,
  parseLabelField,
  parseLabelPayload,
  wifiCredentialsSchema,
} from '../pairing.ts';

function createFieldArbitrary(length: number) {
  return fc
    .string({ unit: fc.constantFrom(...LABEL_ALPHABET), minLength: length, maxLength: length })
    .map(formatLabelField);
}

const labelArbitrary = fc.record({
  deviceId: createFieldArbitrary(8),
  pairingCode: createFieldArbitrary(12),
});

describe('parseLabelField', () => {
  it.each([
    '7K10-9QXD',
    '7k109qxd',
    ' 7K10 9QXD\n',
    '7KlO–9QXD',
    '7Kio_9qxd.',
    '７Ｋ１０－９ＱＸＤ',
    '\uFEFF7K10\u200B9QXD\u00A0',
  ])('reads %j as typed or pasted', (text) =>
    expect(parseLabelField(text, 'deviceId')).toEqual({ isValid: true, value: '7K10-9QXD' }),
  );

  it.each([
    [' - ', 'empty'],
    ['7K10-9QXU', 'invalidCharacter'],
    ['7K10-9Qß', 'invalidCharacter'],
    ['7K10-9QX', 'wrongLength'],
    ['7K10-9QXD-0000', 'wrongLength'],
  ])('refuses %j as %s', (text, failure) => {
    expect(parseLabelField(text, 'deviceId')).toEqual({ isValid: false, failure });
  });
});

describe('parseLabelPayload', () => {
  it('inverts formatLabelPayload', () => {
    fc.assert(
      fc.property(labelArbitrary, (label) => {
        expect(parseLabelPayload(`${formatLabelPayload(label)}\r\n`)).toEqual(label);
      }),
      { seed: 1 },
    );
  });

  it.each([
    '',
    'https://example.com',
    'WIFI:S:Home;T:WPA;P:secret;;',
    'NIGHTDOME:2:7K10-9QXD:0000-0000-0000',
  ])('refuses the foreign code %j', (payload) => expect(parseLabelPayload(payload)).toBeNull());

  it('gives null or a canonical label for any mutation', () => {
    fc.assert(
      fc.property(
        labelArbitrary,
        fc.nat(36),
        fc.nat(2),
        fc.string({ unit: 'binary', maxLength: 2 }),
        (label, index, deletedCount, insertion) => {
          const payload = formatLabelPayload(label);
          const result = parseLabelPayload(
            payload.slice(0, index) + insertion + payload.slice(index + deletedCount),
          );
          expect(formatLabelPayload(result ?? label)).toMatch(
            /^NIGHTDOME:1:\w{4}-\w{4}:\w{4}-\w{4}-\w{4}$/,
          );
        },
      ),
      { seed: 2, numRuns: 500 },
    );
  });
});

describe('wifiCredentialsSchema', () => {
  it.each([
    [{ ssid: ' Café: 🌌 ', password: ' back\\slash ' }, true],
    [{ ssid: 'Open', password: '' }, true],
    [{ ssid: 'Raw key', password: 'aB'.repeat(32) }, true],
    [{ ssid: 'ü'.repeat(16), password: 'üüüü' }, true],
    [{ ssid: 'ü'.repeat(17), password: '' }, false],
    [{ ssid: '', password: '' }, false],
    [{ ssid: 'Home', password: 'seven77' }, false],
    [{ ssid: 'Home', password: 'z'.repeat(64) }, false],
    [{ ssid: 'Home', password: 'line\nbreak' }, false],
  ])('parses %j unchanged: %s', (credentials, isValid) => {
    expect(wifiCredentialsSchema.safeParse(credentials).data).toEqual(
      isValid ? credentials : undefined,
    );
  });
});
