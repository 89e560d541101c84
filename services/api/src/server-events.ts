import type { FrameReport, SensorValues } from '@nightdome/contracts';
import type { CameraRow } from './modules/cameras/tables.ts';
import type { EventRow } from './modules/events/tables.ts';
import type { ImageRow } from './modules/images/tables.ts';
import type { NightFrameResult } from './modules/nights/worker-tasks.ts';

export interface ProcessedFrame {
  camera: CameraRow;
  image: ImageRow;
  /** Null when the analysis failed. */
  report: FrameReport | null;
  sensorValues: SensorValues | null;
  /** Null for a daytime frame, or when adding the frame to the night's products failed. */
  nightResult: NightFrameResult | null;
}

/**
 * Notifications between modules. Listeners run synchronously inside the emitter's transaction, so
 * they only write rows or enqueue jobs, and their writes commit or roll back with the cause.
 */
export interface ServerEvents {
  jobEnqueued: [];
  /** Once for each image. Backlogs and imports arrive out of time order. */
  frameProcessed: [ProcessedFrame];
  frameSkipped: [{ camera: CameraRow; image: ImageRow }];
  cameraCreated: [{ camera: CameraRow }];
  cameraUpdated: [{ camera: CameraRow; previous: CameraRow }];
  /** The camera's rows still exist; a job removes them afterwards. */
  cameraDeleting: [{ camera: CameraRow }];
  eventRecorded: [{ camera: CameraRow; event: EventRow }];
  /** The owner corrected the event's type or dismissed it. */
  eventChanged: [{ camera: CameraRow; event: EventRow }];
  /** The first solution of a fireball, not its refinements. */
  fireballSolved: [{ fireballId: string; atMs: number; cameraIds: string[] }];
}
