import { fireballTasks } from '../modules/fireballs/worker-tasks.ts';
import { imageTasks } from '../modules/images/worker-tasks.ts';
import { nightTasks } from '../modules/nights/worker-tasks.ts';
import { satelliteTasks } from '../modules/satellites/worker-tasks.ts';
import { weatherTasks } from '../modules/weather/worker-tasks.ts';
import { deleteStates, saveCachedStates } from './state-cache.ts';

const workerTasks = {
  deleteStates,
  saveCachedStates,
  ...fireballTasks,
  ...imageTasks,
  ...nightTasks,
  ...satelliteTasks,
  ...weatherTasks,
};

export type WorkerTasks = typeof workerTasks;

export default function runTask({
  name,
  input,
}: {
  name: keyof WorkerTasks;
  input: never;
}): unknown {
  return workerTasks[name](input);
}
