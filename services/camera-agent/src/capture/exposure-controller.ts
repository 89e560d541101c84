import { SECOND_MS, type SettingValues } from '@nightdome/contracts';
import { median } from 'd3-array';
import type { Exposure } from '../hardware.ts';

/** Sky levels to reach, as linear fractions of full scale. At night the stars need the headroom. */
const DAY_TARGET_SIGNAL = 0.18;
const NIGHT_TARGET_SIGNAL = 0.035;
/** Shorter than any supported sensor can expose; the sensor clamps it. */
const MIN_EXPOSURE_MS = 0.01;
const INITIAL_EXPOSURE: Exposure = { exposureMs: 10, gain: 1 };
/** A change restarts the sensor's stream, so an error below this factor is tolerated. */
const DEADBAND_FACTOR = 1.3;
/** Night begins this factor below the threshold, and day this factor above it. */
const HYSTERESIS_FACTOR = 1.5;
/** The median over this many subframes ignores lightning and passing headlights. */
const HISTORY_LENGTH = 5;
const SATURATED_LEVEL = 0.98;
/** A saturated subframe gives only a lower bound; the scene is assumed this much brighter. */
const SATURATION_FACTOR = 4;
/** Light-meter equation for f/2 and ISO 100: 10 lx·s at unit gain give an 18 % signal. */
const LUX_SECONDS_AT_FULL_SCALE = 10 / 0.18;

type ExposureLimits = Pick<SettingValues, 'maxExposureMs' | 'gain' | 'dayNightThresholdLux'>;

/** Inverts the sRGB transfer function. Black counts as half an 8-bit step. */
function convertLevelToSignal(level: number): number {
  if (level >= SATURATED_LEVEL) return SATURATION_FACTOR;
  return level > 0.04045 ? ((level + 0.055) / 1.055) ** 2.4 : Math.max(level, 0.5 / 255) / 12.92;
}

/** Falls gradually below the day/night threshold, so that a timelapse shows no step at dusk. */
function getNightTargetSignal(thresholdFraction: number): number {
  const twilightSignal = DAY_TARGET_SIGNAL * Math.sqrt(Math.min(thresholdFraction, 1));
  return Math.max(twilightSignal, NIGHT_TARGET_SIGNAL);
}

/**
 * Chooses exposure and gain from the scene's radiance, which is independent of the exposure that
 * measured it, so the loop has no feedback through which it could oscillate.
 */
export class ExposureController {
  requestedExposure = INITIAL_EXPOSURE;
  /** Null until a subframe with a known exposure was metered. */
  isNight: boolean | null = null;
  /** Signal per millisecond at unit gain. */
  private recentRadiances: number[] = [];

  /** `level` is the metered sky level from 0 to 1; `exposure` is what the sensor really used. */
  recordLevel(level: number, { exposureMs, gain }: Exposure): void {
    const radiance = convertLevelToSignal(level) / (exposureMs * gain);
    this.recentRadiances = [...this.recentRadiances, radiance].slice(-HISTORY_LENGTH);
  }

  clearHistory(): void {
    this.recentRadiances = [];
  }

  /** Updates `isNight` and `requestedExposure`. Returns whether the exposure changed. */
  updateExposure(limits: ExposureLimits): boolean {
    const radiance = median(this.recentRadiances);
    if (radiance === undefined) return false;
    const illuminanceLux = radiance * SECOND_MS * LUX_SECONDS_AT_FULL_SCALE;
    const hysteresis = this.isNight === null ? 1 : HYSTERESIS_FACTOR ** (this.isNight ? 1 : -1);
    this.isNight = illuminanceLux < limits.dayNightThresholdLux * hysteresis;

    const targetSignal = this.isNight
      ? getNightTargetSignal(illuminanceLux / limits.dayNightThresholdLux)
      : DAY_TARGET_SIGNAL;
    const unitGainExposureMs = targetSignal / radiance;
    const exposureMs = Math.min(
      Math.max(unitGainExposureMs, MIN_EXPOSURE_MS),
      limits.maxExposureMs,
    );
    const gain = Math.min(Math.max(unitGainExposureMs / exposureMs, 1), limits.gain);
    if (!this.needsChange({ exposureMs, gain }, limits)) return false;
    this.requestedExposure = { exposureMs, gain };
    return true;
  }

  private needsChange(ideal: Exposure, limits: ExposureLimits): boolean {
    const { exposureMs, gain } = this.requestedExposure;
    if (exposureMs > limits.maxExposureMs || gain > limits.gain) return true;
    const isIdealAtLimit = ideal.exposureMs === limits.maxExposureMs && ideal.gain === limits.gain;
    const logError =
      Math.abs(Math.log(ideal.exposureMs / exposureMs)) + Math.abs(Math.log(ideal.gain / gain));
    return logError > (isIdealAtLimit ? 0 : Math.log(DEADBAND_FACTOR));
  }
}
