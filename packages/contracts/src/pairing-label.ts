/** Crockford's base 32, which omits I, L, O and U. */
export const LABEL_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** Characters per field. The pairing code's 60 bits resist an offline WPA2 search. */
export const LABEL_FIELD_LENGTHS = { deviceId: 8, pairingCode: 12 } as const;
export type LabelField = keyof typeof LABEL_FIELD_LENGTHS;

/**
 * The values printed on a camera, in hyphenated groups of four characters. `pairingCode`, with its
 * hyphens, is also the WPA2 passphrase of the setup hotspot.
 */
export type PairingLabel = Record<LabelField, string>;

export type LabelFieldFailure = 'empty' | 'invalidCharacter' | 'wrongLength';

export type LabelFieldResult =
  { isValid: true; value: string } | { isValid: false; failure: LabelFieldFailure };

/** All characters of a payload are in the alphanumeric mode of QR, which gives larger modules. */
const PAYLOAD_PREFIX = 'NIGHTDOME:1:';
const SEPARATOR_PATTERN = /[\s._\-\u00AD\u200B-\u2015\u2212]/g;

export function formatLabelField(characters: string): string {
  return characters.replace(/(.{4})(?=.)/g, '$1-');
}

/** Parses a typed field in any case, with any separators, reading O as 0 and I or L as 1. */
export function parseLabelField(text: string, field: LabelField): LabelFieldResult {
  const characters = text
    .normalize('NFKC')
    .replace(SEPARATOR_PATTERN, '')
    .replace(/[a-z]/g, (letter) => letter.toUpperCase())
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  if (characters === '') return { isValid: false, failure: 'empty' };
  if ([...characters].some((character) => !LABEL_ALPHABET.includes(character))) {
    return { isValid: false, failure: 'invalidCharacter' };
  }
  return characters.length === LABEL_FIELD_LENGTHS[field]
    ? { isValid: true, value: formatLabelField(characters) }
    : { isValid: false, failure: 'wrongLength' };
}

/** The text of the label's QR code. */
export function formatLabelPayload({ deviceId, pairingCode }: PairingLabel): string {
  return `${PAYLOAD_PREFIX}${deviceId}:${pairingCode}`;
}

/** Returns null when `payload` is not the text of a camera label. */
export function parseLabelPayload(payload: string): PairingLabel | null {
  const text = payload.trim();
  if (text.slice(0, PAYLOAD_PREFIX.length).toUpperCase() !== PAYLOAD_PREFIX) return null;
  const fields = text.slice(PAYLOAD_PREFIX.length).split(':');
  if (fields.length !== 2) return null;
  const deviceId = parseLabelField(fields[0], 'deviceId');
  const pairingCode = parseLabelField(fields[1], 'pairingCode');
  return deviceId.isValid && pairingCode.isValid
    ? { deviceId: deviceId.value, pairingCode: pairingCode.value }
    : null;
}

export function formatHotspotSsid(deviceId: string): string {
  return `Nightdome-${deviceId}`;
}
