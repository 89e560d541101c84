import type { FrameDetection } from '../../analysis/types.ts';
import { releasePixels } from '../../frames/release-pixels.ts';
import { observeStreaks, type StreakObservation } from './observe-streaks.ts';
import { isStaticRidge } from './ridge-map.ts';
import { isFixedToStars, type TimedRidges } from './sky-drift.ts';
import { extendPass, isContinuation, startPass, type StreakPass } from './streak-passes.ts';
import type { StreakScene } from './streak-scene.ts';

/** Bounds the crops that one frame encodes and that the state holds. */
const MAX_OBSERVATION_COUNT = 16;
const MAX_PASS_FRAME_COUNT = 20;

export interface StreakState extends TimedRidges {
  /** The sources in the last frame, which the next frame may continue or expose as static. */
  openPasses: StreakPass[];
}

export interface StreakUpdate {
  state: StreakState;
  observations: StreakObservation[];
  finalDetections: FrameDetection[];
}

function isComplete({ latest, report, frameCount }: StreakPass): boolean {
  return (
    frameCount >= MAX_PASS_FRAME_COUNT ||
    (report.detection.type === 'meteor' && !latest.isOpenAtEnd)
  );
}

/** Finds the streaks of `scene` and links them to those of `previous`, whose ridge map it releases. */
export async function trackStreaks(
  scene: StreakScene,
  previous: StreakState | null,
): Promise<StreakUpdate> {
  const { input } = scene.context;
  const current: TimedRidges = { ridges: scene.ridges, takenAtMs: input.takenAtMs };
  const observations = observeStreaks(scene, previous?.ridges ?? null)
    .filter(
      ({ planePoints }) => !previous || !isFixedToStars(scene, planePoints, current, previous),
    )
    .sort((a, b) => b.totalSigma - a.totalSigma)
    .slice(0, MAX_OBSERVATION_COUNT);
  const endedPasses = new Set(
    previous?.openPasses.filter(
      ({ latest, frameCount }) =>
        // A fireball may leave a glowing train where it passed.
        frameCount > 1 ||
        (latest.isCertainMeteor && latest.isTapered) ||
        !(
          isStaticRidge(latest.planePoints, previous.ridges, scene.ridges) ||
          isFixedToStars(scene, latest.planePoints, previous, current)
        ),
    ),
  );
  const passes: StreakPass[] = [];
  for (const observation of input.toggles.detectMeteors ? observations : []) {
    const pass = [...endedPasses].find(({ latest }) => isContinuation(latest, observation));
    if (pass) endedPasses.delete(pass);
    passes.push(
      await (pass ? extendPass(input, pass, observation) : startPass(input, observation)),
    );
  }
  if (previous) releasePixels(previous.ridges.strengths);
  return {
    state: { ...current, openPasses: passes.filter((pass) => !isComplete(pass)) },
    observations,
    finalDetections: [...endedPasses, ...passes.filter(isComplete)].map(({ report }) => report),
  };
}
