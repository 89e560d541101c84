import type { TimeInterval } from '@nightdome/astronomy';
import { SECOND_MS } from '@nightdome/contracts';
import { SubframeStacker, type StackedFrames } from '@nightdome/imaging';
import type { Exposure, Subframe } from '../hardware.ts';

export const STACK_PERIOD_MS = 30 * SECOND_MS;
/** A sensor rounds an exposure down to whole rows, so a full stack ends slightly early. */
const PERIOD_TOLERANCE_MS = 5;
/** Subframes whose exposure and gain agree within this fraction share a stack. */
const EXPOSURE_TOLERANCE = 0.05;

export interface CapturedStack extends StackedFrames {
  /** From the start of the first subframe to the end of the last, in whole milliseconds. */
  window: TimeInterval;
  exposure: Exposure | null;
}

interface OpenStack {
  stacker: SubframeStacker;
  window: TimeInterval;
  exposure: Exposure | null;
  totalExposureMs: number;
}

function isSameExposure(first: Exposure | null, second: Exposure | null): boolean {
  if (!first || !second) return first === second;
  const ratios = [first.exposureMs / second.exposureMs, first.gain / second.gain];
  return ratios.every((ratio) => Math.abs(ratio - 1) <= EXPOSURE_TOLERANCE);
}

/** Groups consecutive subframes of one size and exposure into stacks of `STACK_PERIOD_MS`. */
export class StackBuilder {
  private reusableStacker: SubframeStacker | null = null;
  private openStack: OpenStack | null = null;

  get isComplete(): boolean {
    const window = this.openStack?.window;
    return !!window && window.endMs - window.startMs >= STACK_PERIOD_MS - PERIOD_TOLERANCE_MS;
  }

  /** False when the open stack must be finished before `subframe` is added. */
  canAddSubframe({ image, startMs, exposure }: Subframe): boolean {
    if (!this.openStack) return true;
    const { stacker, window } = this.openStack;
    return (
      startMs >= window.startMs &&
      startMs < window.startMs + STACK_PERIOD_MS &&
      image.width === stacker.width &&
      image.height === stacker.height &&
      isSameExposure(exposure, this.openStack.exposure)
    );
  }

  addSubframe({ image, startMs, endMs, exposure }: Subframe): void {
    this.openStack ??= {
      stacker: this.getStacker(image.width, image.height),
      window: { startMs, endMs },
      exposure,
      totalExposureMs: 0,
    };
    this.openStack.stacker.addSubframe(image, startMs);
    this.openStack.window.endMs = endMs;
    this.openStack.totalExposureMs += endMs - startMs;
  }

  /** Returns null when no stack is open. */
  finishStack(): CapturedStack | null {
    if (!this.openStack) return null;
    const { stacker, window, exposure, totalExposureMs } = this.openStack;
    this.openStack = null;
    return {
      ...stacker.finishStack(exposure?.exposureMs ?? totalExposureMs / stacker.subframeCount),
      window: { startMs: Math.floor(window.startMs), endMs: Math.ceil(window.endMs) },
      exposure,
    };
  }

  private getStacker(width: number, height: number): SubframeStacker {
    if (this.reusableStacker?.width !== width || this.reusableStacker.height !== height) {
      this.reusableStacker = new SubframeStacker(width, height);
    }
    return this.reusableStacker;
  }
}
