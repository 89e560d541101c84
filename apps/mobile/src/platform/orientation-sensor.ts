import type { DeviceOrientation } from '@nightdome/astronomy';

export interface OrientationSensor {
  /** Returns the unsubscribe function. A device without a compass never calls `listener`. */
  subscribe(listener: (orientation: DeviceOrientation) => void): () => void;
  /** Present where readings need consent. Call it during a user gesture. Never rejects. */
  requestPermission?: () => Promise<boolean>;
}
