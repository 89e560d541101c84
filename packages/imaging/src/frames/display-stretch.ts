import type { Frame } from './frame.ts';

const SAMPLE_GRID_SIZE = 64;
/** The central square with this share of the shorter side is sky in any all-sky image. */
const SKY_REGION_SHARE = 0.5;
/** Display level of the median sky, from 0 to 1. */
const TARGET_SKY_LEVEL = 0.2;
/** Black lies at most this many interquartile ranges below the sky, which removes town glow. */
const MAX_BLACK_DISTANCE_IQR = 4;
const MAX_SAMPLE_VALUE = 65_535;

/** Sorted samples of all channels from a centred region of `regionWidth` by `regionHeight`. */
function sampleRegion(frame: Frame, regionWidth: number, regionHeight: number): Uint16Array {
  const { width, height, channelCount, pixels } = frame;
  const samples = new Uint16Array(SAMPLE_GRID_SIZE ** 2);
  for (let index = 0; index < samples.length; index++) {
    const columnShare = (index % SAMPLE_GRID_SIZE) / SAMPLE_GRID_SIZE;
    const rowShare = Math.floor(index / SAMPLE_GRID_SIZE) / SAMPLE_GRID_SIZE;
    const x = Math.floor((width - regionWidth) / 2 + columnShare * regionWidth);
    const y = Math.floor((height - regionHeight) / 2 + rowShare * regionHeight);
    samples[index] = pixels[(y * width + x) * channelCount + (index % channelCount)];
  }
  return samples.sort();
}

function getQuantile(sortedSamples: Uint16Array, fraction: number): number {
  return sortedSamples[Math.round((sortedSamples.length - 1) * fraction)];
}

/**
 * Lookup table from 16-bit samples to display levels. A midtones transfer function lifts a dark
 * sky to `TARGET_SKY_LEVEL` and compresses the highlights, so that the Moon does not clip.
 */
export function createStretchTable(frame: Frame): Uint8Array {
  const skySizePx = Math.min(frame.width, frame.height) * SKY_REGION_SHARE;
  const skySamples = sampleRegion(frame, skySizePx, skySizePx);
  const skyValue = getQuantile(skySamples, 0.5);
  const skySpread = Math.max(1, getQuantile(skySamples, 0.75) - getQuantile(skySamples, 0.25));
  const backgroundValue = Math.max(
    getQuantile(sampleRegion(frame, frame.width, frame.height), 0.01) - skySpread,
    skyValue - MAX_BLACK_DISTANCE_IQR * skySpread,
    0,
  );
  // The stretch fades out as the sky brightens, so a well-exposed frame keeps its tones.
  const skyLevel = skyValue / MAX_SAMPLE_VALUE;
  const strength = Math.min(1, Math.max(0, 2 - skyLevel / TARGET_SKY_LEVEL));
  const blackValue = Math.round(backgroundValue * strength);
  const skyOdds = Math.max(1, skyValue - blackValue) / (MAX_SAMPLE_VALUE - skyValue);
  const slope = Math.max(1, TARGET_SKY_LEVEL / (1 - TARGET_SKY_LEVEL) / skyOdds);

  const table = new Uint8Array(MAX_SAMPLE_VALUE + 1);
  for (let value = blackValue; value <= MAX_SAMPLE_VALUE; value++) {
    const lifted = slope * (value - blackValue);
    table[value] = (255 * lifted) / (lifted + MAX_SAMPLE_VALUE - value) + 0.5;
  }
  return table;
}
