import { DEFAULT_SETTING_VALUES, MINUTE_MS } from '@nightdome/contracts';
import { pairs } from 'd3-array';
import { pino } from 'pino';
import { describe, expect, it } from 'vitest';
import { CaptureLoop } from '../capture-loop.ts';
import { ExposureController } from '../exposure-controller.ts';

const SIZE_PX = 16;
const SENSOR_MIN_EXPOSURE_MS = 0.114;

function encodeSrgb(signal) {
  return Math.min(1, signal > 0.0031308 ? 1.055 * signal ** (1 / 2.4) - 0.055 : 12.92 * signal);
}

/** Runs the loop on a uniform sky. `getRadiance` gives the signal per millisecond at unit gain. */
async function captureSky(
  durationMs,
  getRadiance,
  getSettings = (_timeMs) => DEFAULT_SETTING_VALUES,
) {
  const controller = new AbortController();
  const stacks = [];
  const requests = [];
  let timeMs = 0;
  const frameSource = {
    isExposureAdjustable: true,
    async *streamSubframes(requested) {
      requests.push({ timeMs, product: requested.exposureMs * requested.gain });
      const exposureMs = Math.max(requested.exposureMs, SENSOR_MIN_EXPOSURE_MS);
      while (timeMs < durationMs) {
        const startMs = timeMs;
        const level = 255 * encodeSrgb(getRadiance(startMs) * exposureMs * requested.gain);
        const samples = new Uint8Array(1.5 * SIZE_PX ** 2)
          .fill(128)
          .fill(Math.round(level), 0, SIZE_PX ** 2);
        timeMs += Math.max(exposureMs, 1000);
        const image = { width: SIZE_PX, height: SIZE_PX, samples };
        yield {
          image,
          startMs,
          endMs: startMs + exposureMs,
          exposure: { ...requested, exposureMs },
        };
      }
      controller.abort();
    },
  };
  const loop = new CaptureLoop({
    frameSource,
    clock: { getTimeMs: () => timeMs },
    logger: pino({ enabled: false }),
    getSettings: () => getSettings(timeMs),
    onStack: (stack) => stacks.push({ ...stack, ...loop.getStatus() }),
  });
  await loop.runUntilAborted(controller.signal);
  return { stacks, requests };
}

describe('automatic exposure', () => {
  it.each([1, 1e-2, 1e-5])('exposes the first stack well at a radiance of %s', async (radiance) => {
    const { stacks, requests } = await captureSky(5 * MINUTE_MS, () => radiance);
    expect(stacks[0].mean.pixels[0]).toBeGreaterThan(40);
    expect(stacks[0].mean.pixels[0]).toBeLessThan(140);
    expect(requests.at(-1).timeMs).toBeLessThanOrEqual(5000);
  });

  it('ignores one bright subframe, then follows dusk to the night limit without reversing', async () => {
    const duskMs = 10 * MINUTE_MS;
    const { stacks, requests } = await captureSky(50 * MINUTE_MS, (timeMs) => {
      if (timeMs < duskMs) return timeMs > MINUTE_MS && timeMs % 29_000 === 0 ? 1 : 2e-3;
      return 2e-3 * 1000 ** -Math.min(1, (timeMs - duskMs) / (35 * MINUTE_MS));
    });

    const changes = requests.filter(({ timeMs }) => timeMs > 5000);
    expect(changes[0].timeMs).toBeGreaterThan(duskMs);
    expect(Math.min(...pairs(changes, (a, b) => b.product / a.product))).toBeGreaterThan(1);
    expect(stacks.at(-1).exposure).toEqual({ exposureMs: 1000, gain: 16 });
    expect(pairs(stacks).filter(([a, b]) => a.isNightMode !== b.isNightMode)).toHaveLength(1);
  });

  it('stays still when the shortest exposure of the sensor is too long', async () => {
    const { requests } = await captureSky(5 * MINUTE_MS, () => 20);
    expect(requests.at(-1).timeMs).toBeLessThanOrEqual(5000);
  });

  it('applies lowered limits between two stacks and loses no subframe', async () => {
    const lowered = { ...DEFAULT_SETTING_VALUES, maxExposureMs: 5000, gain: 2 };
    const getSettings = (timeMs) =>
      timeMs < 100_000 ? { ...lowered, maxExposureMs: 10_000 } : lowered;
    const { stacks } = await captureSky(4 * MINUTE_MS, () => 1e-7, getSettings);

    expect(stacks[0].exposure).toEqual({ exposureMs: 10_000, gain: 2 });
    expect(stacks.at(-1).exposure).toEqual({ exposureMs: 5000, gain: 2 });
    expect(
      Math.max(...pairs(stacks, (a, b) => b.window.startMs - a.window.endMs)),
    ).toBeLessThanOrEqual(0);
  });
});

describe('day and night', () => {
  it('switches only beyond the hysteresis around the threshold', () => {
    const controller = new ExposureController();
    const modes = [10, 2.5, 3.5, 1.9, 3.5, 4.4, 4.6, 2.5].map((illuminanceLux) => {
      controller.clearHistory();
      controller.recordLevel(encodeSrgb(0.018 * illuminanceLux), { exposureMs: 1000, gain: 1 });
      controller.updateExposure(DEFAULT_SETTING_VALUES);
      return controller.isNight ? 'night' : 'day';
    });
    expect(modes).toEqual(['day', 'day', 'day', 'night', 'night', 'night', 'day', 'day']);
  });
});
