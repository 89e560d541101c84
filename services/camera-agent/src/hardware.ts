import type { RequestListener } from 'node:http';
import type {
  BoardStatus,
  CaptureFailure,
  SetupFailure,
  WifiCredentials,
} from '@nightdome/contracts';
import type { YuvImage } from '@nightdome/imaging';

export interface Exposure {
  exposureMs: number;
  /** Linear factor. */
  gain: number;
}

export interface Subframe {
  /** Valid until the next subframe is requested; a source may reuse the buffer. */
  image: YuvImage;
  startMs: number;
  endMs: number;
  /** The values that the sensor really used; null when the source does not report them. */
  exposure: Exposure | null;
}

export interface FrameSource {
  /** False when the camera meters by itself and ignores the requested exposure. */
  readonly isExposureAdjustable: boolean;
  /** Yields consecutive exposures until `signal` aborts. Throws `CaptureError` on failure. */
  streamSubframes(exposure: Exposure, signal: AbortSignal): AsyncIterable<Subframe>;
}

export class CaptureError extends Error {
  override readonly name = 'CaptureError';
  readonly failure: CaptureFailure;

  constructor(failure: CaptureFailure, message: string) {
    super(message);
    this.failure = failure;
  }
}

/** One radio, which is either a hotspot or a client. */
export interface WifiManager {
  /** Strongest first, without duplicates or hidden networks. */
  scanSsids(): Promise<string[]>;
  /** `handleRequest` serves HTTP to the hotspot's clients, and to no other network. */
  openHotspot(credentials: WifiCredentials, handleRequest: RequestListener): Promise<void>;
  closeHotspot(): Promise<void>;
  /** Returns null on success. The saved network is replaced only then. */
  joinNetwork(network: WifiCredentials & { isHidden: boolean }): Promise<SetupFailure | null>;
  rejoinSavedNetwork(): Promise<void>;
  isConnected(): Promise<boolean>;
}

/** A value is null when its sensor is absent or its read failed. */
export interface AirReading {
  tempC: number | null;
  humidityPct: number | null;
  /** A sensor is present but gave no valid value. */
  hasFault: boolean;
}

export interface DiskSpace {
  freeBytes: number;
  totalBytes: number;
}

export interface SensorReader {
  readAir(): Promise<AirReading>;
  readBoardStatus(): Promise<BoardStatus>;
  readDiskSpace(directory: string): Promise<DiskSpace>;
}

export interface DewHeater {
  /** Idempotent. Rejects when the heater cannot be switched. */
  setPower(isOn: boolean): Promise<void>;
}

export interface Hardware {
  frameSource: FrameSource;
  wifiManager: WifiManager;
  sensorReader: SensorReader;
  dewHeater: DewHeater | null;
}
