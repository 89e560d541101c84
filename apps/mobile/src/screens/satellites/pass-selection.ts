import type { VisiblePass } from '@nightdome/contracts';

/** As bright as the stars of the Plough, and so easy to see from a town. */
const BRIGHT_PASS_MAG = 2;

export function isBrightPass({ mag }: VisiblePass): boolean {
  return mag !== null && mag <= BRIGHT_PASS_MAG;
}

export function hasPassEnded({ visibleEndAt }: VisiblePass, nowMs: number): boolean {
  return Date.parse(visibleEndAt) < nowMs;
}

/** The next bright pass, or else the next pass of any brightness. */
export function findFeaturedPass(passes: VisiblePass[], nowMs: number): VisiblePass | undefined {
  const remainingPasses = passes.filter((pass) => !hasPassEnded(pass, nowMs));
  return remainingPasses.find(isBrightPass) ?? remainingPasses[0];
}
