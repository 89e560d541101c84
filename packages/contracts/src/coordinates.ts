export type CoordinateAxis = 'lat' | 'lon';

export type CoordinateFailure =
  'empty' | 'malformed' | 'conflictingSign' | 'wrongHemisphere' | 'outOfRange';

export type CoordinateResult =
  { isValid: true; degrees: number } | { isValid: false; failure: CoordinateFailure };

const AXES = {
  lat: { positiveLetter: 'N', negativeLetter: 'S', limitDeg: 90 },
  lon: { positiveLetter: 'E', negativeLetter: 'W', limitDeg: 180 },
};
const MAX_TEXT_LENGTH = 64;
const NUMBER = String.raw`(\d+(?:\.\d*)?|\.\d+)`;
const COORDINATE_PATTERN = new RegExp(
  `^([NSEW])? ?([+-])? ?${NUMBER}(?:[° :]+${NUMBER}(?:[' :]+${NUMBER})?)?[°'" ]*([NSEW])?$`,
);

/** Maps the typographic signs that keyboards and web pages produce to ASCII. */
function normalizeCoordinateText(text: string): string {
  return text
    .replace(/[º˚]/g, '°')
    .replace(/[′‘’´`]/g, "'")
    .replace(/[″“”]/g, '"')
    .normalize('NFKC')
    .replace(/[\u200B-\u200F\u202A-\u202E]/g, '')
    .replace(/[−‐‑‒–—]/g, '-')
    .replace(/,/g, '.')
    .replace(/\s+/g, ' ')
    .trim()
    .toUpperCase();
}

/**
 * Parses a typed latitude or longitude: decimal degrees with a point or a comma, or degrees,
 * minutes and seconds, with either a sign or a hemisphere letter.
 */
export function parseCoordinate(text: string, axis: CoordinateAxis): CoordinateResult {
  const normalizedText = normalizeCoordinateText(text);
  if (normalizedText === '') return { isValid: false, failure: 'empty' };
  const match = normalizedText.length <= MAX_TEXT_LENGTH && COORDINATE_PATTERN.exec(normalizedText);
  if (!match) return { isValid: false, failure: 'malformed' };

  const [, prefix, sign, degreesText, minutesText, secondsText, suffix] = match;
  const parts = [degreesText, minutesText, secondsText].filter(Boolean);
  const hasValidParts = parts.every(
    (part, index) =>
      (index === 0 || Number(part) < 60) && (index === parts.length - 1 || !part.includes('.')),
  );
  if (!hasValidParts || (prefix && suffix)) return { isValid: false, failure: 'malformed' };

  const { positiveLetter, negativeLetter, limitDeg } = AXES[axis];
  const letter = prefix ?? suffix;
  if (letter && letter !== positiveLetter && letter !== negativeLetter) {
    return { isValid: false, failure: 'wrongHemisphere' };
  }
  if ((letter && sign === '-') || (letter === negativeLetter && sign === '+')) {
    return { isValid: false, failure: 'conflictingSign' };
  }

  const magnitudeDeg = parts.reduce((sum, part, index) => sum + Number(part) / 60 ** index, 0);
  if (magnitudeDeg > limitDeg) return { isValid: false, failure: 'outOfRange' };
  const isNegative = magnitudeDeg > 0 && (sign === '-' || letter === negativeLetter);
  return { isValid: true, degrees: isNegative ? -magnitudeDeg : magnitudeDeg };
}
