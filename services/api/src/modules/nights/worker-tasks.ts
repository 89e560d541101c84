import type { FrameReport } from '@nightdome/contracts';
import type { Frame } from '@nightdome/imaging';
import type { FrameTask } from '../images/worker-tasks.ts';

export type NightFrameResult = null;

/** Called in the camera's worker thread for each night frame, after its analysis. */
export async function addFrameToNight(
  _task: FrameTask,
  _frame: Frame,
  _displayFrame: Frame,
  _report: FrameReport | null,
): Promise<NightFrameResult> {
  return null;
}

export const nightTasks = {};
