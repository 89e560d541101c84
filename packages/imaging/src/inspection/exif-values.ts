import readExif from 'exif-reader';

export interface ExifTime {
  /** The camera's wall-clock reading, expressed as if it were UTC. */
  wallClockMs: number;
  /** Minutes east of UTC; null when the file does not state its zone. */
  utcOffsetMinutes: number | null;
}

export interface ExifValues {
  exifTime: ExifTime | null;
  exposureMs: number | null;
}

function parseUtcOffsetMinutes(text: unknown): number | null {
  const match = /^([+-])(\d\d):(\d\d)/.exec(String(text));
  return match && (match[1] === '-' ? -1 : 1) * (Number(match[2]) * 60 + Number(match[3]));
}

/** Capture programs write these tags to either directory. A damaged block has no tags. */
function readTags(exif: Buffer): Record<string, unknown> {
  try {
    const { Image, Photo } = readExif(exif);
    return { ...Image, ...Photo };
  } catch {
    return {};
  }
}

export function readExifValues(exif: Buffer | undefined): ExifValues {
  const { DateTimeOriginal, OffsetTimeOriginal, ExposureTime } = exif ? readTags(exif) : {};
  const wallClockMs = DateTimeOriginal instanceof Date ? DateTimeOriginal.getTime() : NaN;
  const exposureMs = Number(ExposureTime) * 1000;
  return {
    exifTime:
      wallClockMs > 0
        ? { wallClockMs, utcOffsetMinutes: parseUtcOffsetMinutes(OffsetTimeOriginal) }
        : null,
    exposureMs: Number.isFinite(exposureMs) && exposureMs > 0 ? exposureMs : null,
  };
}
