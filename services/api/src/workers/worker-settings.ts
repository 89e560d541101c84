import { Piscina } from 'piscina';
import type { WorkerSettings } from './worker-pool.ts';

/** Available only inside a worker thread. */
export function getWorkerSettings(): WorkerSettings {
  return Piscina.workerData;
}
