import type { FrameReport, SensorValues } from '@nightdome/contracts';
import type { CameraRow } from './modules/cameras/tables.ts';
import type { EventRow } from './modules/events/tables.ts';
import type { ImageRow } from './modules/images/tables.ts';

export interface ProcessedFrame {
  camera: CameraRow;
  image: ImageRow;
  /** Null when the analysis failed. */
  report: FrameReport | null;
  sensorValues: SensorValues | null;
}

/**
 * Notifications between modules. Listeners run synchronously inside the emitter's transaction, so
 * they only write rows or enqueue jobs, and their writes commit or roll back with the cause.
 */
export interface ServerEvents {
  jobEnqueued: [];
  notificationCreated: [{ userId: string }];
  /** Once for each image. Backlogs and imports arrive out of time order. */
  frameProcessed: [ProcessedFrame];
  frameSkipped: [{ camera: CameraRow; image: ImageRow }];
  cameraCreated: [{ camera: CameraRow }];
  cameraUpdated: [{ camera: CameraRow; previous: CameraRow }];
  /** The camera's rows still exist; a job removes them afterwards. */
  cameraDeleting: [{ camera: CameraRow }];
  /** The camera's long poll has a new settings request or setup request to deliver. */
  deviceConfigurationChanged: [{ cameraId: string }];
  eventRecorded: [{ camera: CameraRow; event: EventRow }];
  /** The owner corrected the event's type or dismissed it. */
  eventChanged: [{ camera: CameraRow; event: EventRow }];
  /** `cameraIds` have newly become part of a solved fireball. */
  fireballSolved: [{ fireballId: string; atMs: number; cameraIds: string[] }];
}
