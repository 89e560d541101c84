import type { PairingLabel } from '@nightdome/contracts';
import type { RequestHandler } from 'express';
import type { UserRow } from '../services/api/src/modules/accounts/tables.ts';
import type { CameraRow } from '../services/api/src/modules/cameras/tables.ts';
import type { Server } from '../services/api/src/server.ts';
import type { BackgroundThread } from './background-thread.ts';
import type { Scene } from './scenes/scenes.ts';

/** What the development entry hands to the seeds and stand-ins. */
export interface DevContext {
  server: Server;
  serverUrl: string;
  /** Persists across restarts. */
  dataDirectory: string;
  /** The demo account. */
  user: UserRow;
  thread: BackgroundThread;
  /** Aborted when shutdown starts. */
  signal: AbortSignal;
}

export interface SeededCamera {
  scene: Scene;
  row: CameraRow;
}

export interface DevFakeCamera {
  label: PairingLabel;
  /** Further values that pairing needs, by caption: for example the Wi-Fi name and password. */
  details: Record<string, string>;
  /** Mounted at `/dev/fake-camera`, on the app's origin. */
  handler?: RequestHandler;
  close(): Promise<void>;
}
