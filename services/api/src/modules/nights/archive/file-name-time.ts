/** Allsky writes `image-YYYYMMDDHHMMSS.jpg`, and indi-allsky `ccd1_YYYYMMDD_HHMMSS.jpg`. */
const FILE_NAME_PATTERN = /(?<!\d)(\d{4})(\d\d)(\d\d)(_?)(\d\d)(\d\d)(\d\d)\.\w+$/;

export interface FileNameTime {
  /** The camera's local time, expressed as if it were UTC. */
  wallClockMs: number;
  /** Allsky names the start of the exposure, and indi-allsky the end of its readout. */
  isStampedAtEnd: boolean;
}

export function parseFileNameTime(fileName: string): FileNameTime | null {
  const match = FILE_NAME_PATTERN.exec(fileName);
  if (!match) return null;
  const [, year, month, day, separator, hours, minutes, seconds] = match;
  const text = `${year}-${month}-${day}T${hours}:${minutes}:${seconds}.000Z`;
  const date = new Date(text);
  // The round trip refuses dates such as 30 February, which the parser would carry into March.
  if (date.toJSON() !== text) return null;
  return { wallClockMs: date.getTime(), isStampedAtEnd: separator === '_' };
}
