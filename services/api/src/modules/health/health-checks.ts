import {
  type CalibrationDiagnosis,
  type CameraKind,
  type CameraStatus,
  type CaptureFailure,
  type ErrorCode,
  FIREBALL_PAIRING_WINDOW_MS,
  type HealthIssueCode,
  type Heartbeat,
  MINUTE_MS,
} from '@nightdome/contracts';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

/** A Raspberry Pi starts to throttle at this temperature. */
const MAX_CPU_TEMP_C = 80;
/** The agent begins to drop queued frames at up to this level. */
const MIN_DISK_FREE_MB = 1024;
/** Ten minutes of images. */
const MAX_QUEUED_UPLOAD_COUNT = 20;
const MIN_DEW_POINT_SPREAD_C = 1;
/** Capture programs publish at least every five minutes by day. */
const MAX_PICTURE_AGE_MS = 10 * MINUTE_MS;

/** A hint for the owner under the code of each failing check; a passing check is falsy. */
export type HealthHints = Partial<Record<HealthIssueCode, string | false | null>>;

export interface SourceStatus {
  errorCode: ErrorCode | null;
  /** Time since the picture at the address last changed. */
  pictureAgeMs: number;
  isPlacard: boolean;
}

const CAPTURE_FAILURE_HINTS: Record<CaptureFailure, string> = {
  cameraNotFound: 'The image sensor was not found. Switch the camera off and reseat its cable.',
  cameraBusy: 'Another program is using the image sensor. Stop any other capture software.',
  programMissing: 'The capture program is missing. Install rpicam-apps or ffmpeg on the camera.',
  streamFailed: 'The image sensor keeps failing. Check its cable and the power supply.',
};

const UPLOAD_REFUSAL_HINTS: Partial<Record<ErrorCode, string>> = {
  VALIDATION_FAILED:
    'The server does not understand what the camera sends. Update both to the same release.',
  PAYLOAD_TOO_LARGE:
    'The server refuses images of this size. Ask whoever runs it to raise the upload limit of its proxy.',
};

const FETCH_ERROR_HINTS: Partial<Record<ErrorCode, string>> = {
  SOURCE_UNREACHABLE:
    'The address does not answer. Check that the camera is on and reachable from the internet.',
  SOURCE_NOT_FOUND: 'There is no image at the address. Update it in Camera settings if it moved.',
  SOURCE_LOGIN_REQUIRED: 'The address asks for a login. Make the latest image public again.',
  NOT_AN_IMAGE: 'The address returns a web page instead of an image. Check it in Camera settings.',
  CERTIFICATE_UNTRUSTED:
    'The camera has a new security certificate. Check the address in Camera settings to confirm it.',
  ADDRESS_NOT_ALLOWED: 'The address leads to a private network, which the server may not contact.',
  IMAGE_TOO_LARGE: 'The image is too large. Reduce its size in your capture program.',
  IMAGE_TIME_INVALID: 'The image carries an impossible date. Set the clock of the camera.',
  STORAGE_FULL: 'The server has no room for new images. Ask whoever runs it to free some space.',
};

function formatDuration(durationMs: number): string {
  return formatDistanceStrict(0, durationMs, {
    unit: Math.abs(durationMs) < 2 * MINUTE_MS ? 'second' : undefined,
  });
}

export function checkConnection(kind: CameraKind, status: CameraStatus): HealthHints {
  const isOwn = kind === 'own';
  return {
    NEVER_CONNECTED:
      status === 'pairing' &&
      (isOwn
        ? 'The camera has not connected yet. Finish pairing and check the Wi-Fi password.'
        : 'No image has arrived yet. Check the upload address, user and key in your capture program.'),
    CAMERA_UNREACHABLE:
      (status === 'stale' || status === 'offline') &&
      (isOwn
        ? 'The camera is not reporting. Check its power and your router. After a router change, use Change Wi-Fi.'
        : 'Images have stopped arriving. Check that your capture program is running and still uploads.'),
  };
}

/** Own cameras report these values, and so does indi-allsky when it uploads. */
export function checkBoard(cpuTempC: number | null, clockOffsetMs: number | null): HealthHints {
  return {
    CPU_OVERHEATED:
      cpuTempC !== null &&
      cpuTempC >= MAX_CPU_TEMP_C &&
      'The processor is too hot and slows itself down. Shade the housing, or add a heat sink or a fan.',
    CLOCK_OFFSET:
      clockOffsetMs !== null &&
      Math.abs(clockOffsetMs) > FIREBALL_PAIRING_WINDOW_MS &&
      `The camera's clock is ${formatDuration(clockOffsetMs)} ${clockOffsetMs > 0 ? 'fast' : 'slow'}, so it cannot time fireballs. Let your router pass network time (NTP, UDP port 123).`,
  };
}

export function checkHeartbeat(heartbeat: Heartbeat): HealthHints {
  const { captureStall, queuedUploadCount, uploadErrorCode } = heartbeat;
  const isServerFull = uploadErrorCode === 'STORAGE_FULL';
  const refusalHint = uploadErrorCode && UPLOAD_REFUSAL_HINTS[uploadErrorCode];
  return {
    UNDERVOLTAGE:
      heartbeat.isUndervoltage &&
      'The supply voltage is too low. Use a stronger power supply or a shorter, thicker cable.',
    CAPTURE_STALLED:
      captureStall &&
      (captureStall.cause
        ? CAPTURE_FAILURE_HINTS[captureStall.cause]
        : `No image for ${formatDuration(captureStall.durationMs)}. Capture was restarted; if this continues, check the sensor's cable.`),
    SERVER_STORAGE_FULL: isServerFull && FETCH_ERROR_HINTS.STORAGE_FULL,
    UPLOAD_REFUSED: refusalHint,
    UPLOAD_DELAYED:
      !isServerFull &&
      !refusalHint &&
      queuedUploadCount > MAX_QUEUED_UPLOAD_COUNT &&
      `${queuedUploadCount} uploads are waiting on the camera. If the number keeps growing, improve its Wi-Fi signal.`,
    DISK_SPACE_LOW:
      heartbeat.diskFreeMb < MIN_DISK_FREE_MB &&
      'The memory card is almost full, so images can be lost during an outage. Free some space or use a larger card.',
    SENSOR_FAILED:
      heartbeat.hasSensorFault &&
      'The temperature or humidity sensor gives no reading. Check its wiring for moisture or a loose contact.',
    DEW_HEATER_FAILED:
      heartbeat.hasHeaterFault &&
      'The dew heater cannot be switched. Check its GPIO number, and that no other program uses that pin.',
    DEW_RISK:
      heartbeat.dewHeaterOn === null &&
      (heartbeat.dewPointSpreadC ?? Infinity) < MIN_DEW_POINT_SPREAD_C &&
      'The air is at its dew point, so the dome may fog up. A dew heater prevents this.',
  };
}

export function checkSource({ errorCode, pictureAgeMs, isPlacard }: SourceStatus): HealthHints {
  if (errorCode) {
    const fallbackHint = 'The image could not be read. Check the address in Camera settings.';
    return { FETCH_FAILED: FETCH_ERROR_HINTS[errorCode] ?? fallbackHint };
  }
  if (isPlacard) {
    return {
      PLACARD_SHOWN:
        'The camera shows a status message instead of the sky. This is normal while its capture is switched off.',
    };
  }
  return {
    IMAGE_FROZEN:
      pictureAgeMs > MAX_PICTURE_AGE_MS &&
      `The image has not changed for ${formatDuration(pictureAgeMs)}. Check that your capture program is running.`,
  };
}

export function checkCalibration(diagnosis: CalibrationDiagnosis | null): HealthHints {
  return {
    LONGITUDE_FLIPPED:
      diagnosis?.code === 'longitudeFlipped' &&
      'The stars only fit with east and west swapped. Change the sign of the longitude in Camera settings.',
    LATITUDE_FLIPPED:
      diagnosis?.code === 'latitudeFlipped' &&
      'The stars only fit with north and south swapped. Change the sign of the latitude in Camera settings.',
    CLOCK_HOURS_OFFSET:
      diagnosis?.code === 'clockOffset' &&
      `The stars show that image times are ${Math.abs(diagnosis.offsetHours)} h ${diagnosis.offsetHours > 0 ? 'ahead' : 'behind'}. Check the camera's time zone and daylight saving time.`,
    CAMERA_MOVED:
      diagnosis?.code === 'cameraMoved' &&
      `The camera moved by ${diagnosis.shiftDeg.toFixed(1)}° and has recalibrated itself. If you did not move it, tighten its mount.`,
  };
}
