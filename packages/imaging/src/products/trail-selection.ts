/**
 * Chooses the frames of the star trails. Limits are relative to the whole night, which is unknown
 * while frames arrive. So each frame is stacked into a layer of similar frames, and a build
 * selects whole layers.
 */
import type { TrailExclusionReason } from '@nightdome/contracts';
import { least, median, quantile } from 'd3-array';
import type { FrameRecord } from './frame-log.ts';

export const FLASH_NEIGHBOR_COUNT = 5;
/** A flash raises at least `MIN_FLASH_TILE_COUNT` tiles by both this ratio and these levels. */
const MIN_FLASH_RATIO = 1.3;
const MIN_FLASH_LEVELS = 16;
const MIN_FLASH_TILE_COUNT = 2;

/** Above this count, fewer stars mean moonlight or haze, which still give trails. */
const STAR_COUNT_CEILING = 400;
/** The clearest frames of the night, ignoring outliers. */
const CLEAR_SKY_QUANTILE = 0.95;
const MIN_SHARE_OF_CLEAR_SKY_STARS = 0.3;

/** At least this share of the starry frames is used, however bright the sky is. */
const BRIGHTNESS_QUANTILE = 0.6;
const BRIGHTNESS_BAND_RATIO = 1.25;
/** Keeps dark frames, whose differences are invisible, in few bands. */
const BRIGHTNESS_BAND_OFFSET = 24;

/** Each unstacked frame costs a decode in every build. */
const MAX_UNSTACKED_FRAME_COUNT = 8;

export interface TrailSelection {
  records: FrameRecord[];
  /** Reasons by frame id. */
  exclusions: Map<string, TrailExclusionReason>;
}

function getStarBand(starCount: number): number {
  return Math.floor(Math.log2(1 + Math.min(starCount, STAR_COUNT_CEILING)));
}

function getBrightnessBand(skyLevel: number): number {
  return Math.floor(Math.log(skyLevel + BRIGHTNESS_BAND_OFFSET) / Math.log(BRIGHTNESS_BAND_RATIO));
}

export function getLayerName(record: FrameRecord): string {
  const { width, height, channelCount, starCount, skyLevel } = record;
  return [width, height, channelCount, getStarBand(starCount), getBrightnessBand(skyLevel)].join(
    '-',
  );
}

/** Whether part of the frame is much brighter than in most `neighbors`; true without any. */
export function isBrighterThanNeighbors(tileLevels: number[], neighbors: FrameRecord[]): boolean {
  const brightTiles = tileLevels.filter((level, tile) => {
    const usualLevel = median(neighbors, (neighbor) => neighbor.tileLevels[tile]) ?? -Infinity;
    return level > Math.max(usualLevel * MIN_FLASH_RATIO, usualLevel + MIN_FLASH_LEVELS);
  });
  return brightTiles.length >= MIN_FLASH_TILE_COUNT;
}

/** A lasting change, such as an exposure step, is brighter than the preceding frames only. */
function isFlash(record: FrameRecord, index: number, records: FrameRecord[]): boolean {
  const sides = [
    records.slice(Math.max(0, index - FLASH_NEIGHBOR_COUNT), index),
    records.slice(index + 1, index + 1 + FLASH_NEIGHBOR_COUNT),
  ];
  return (
    !record.isStacked && sides.every((side) => isBrighterThanNeighbors(record.tileLevels, side))
  );
}

/** Selects from the time-ordered, non-empty `allRecords`. At least the darkest frame is used. */
export function selectTrailFrames(allRecords: FrameRecord[]): TrailSelection {
  const exclusions = new Map<string, TrailExclusionReason>();
  let records = allRecords;
  const excludeFrames = (reason: TrailExclusionReason, excluded: FrameRecord[]): void => {
    for (const { id } of excluded) exclusions.set(id, reason);
    records = records.filter(({ id }) => !exclusions.has(id));
  };

  excludeFrames(
    'twilight',
    records.filter(({ isTwilight }) => isTwilight),
  );
  excludeFrames('flash', records.filter(isFlash));

  const clearSkyStarCount = Math.min(
    STAR_COUNT_CEILING,
    quantile(records, CLEAR_SKY_QUANTILE, ({ starCount }) => starCount) ?? 0,
  );
  const minStarBand = getStarBand(Math.round(clearSkyStarCount * MIN_SHARE_OF_CLEAR_SKY_STARS));
  excludeFrames(
    'noStars',
    records.filter(({ starCount }) => getStarBand(starCount) < minStarBand),
  );

  const usualLevel = quantile(records, BRIGHTNESS_QUANTILE, ({ skyLevel }) => skyLevel) ?? 0;
  const maxBand = getBrightnessBand(usualLevel) + 1;
  excludeFrames(
    'brightSky',
    records.filter(({ skyLevel }) => getBrightnessBand(skyLevel) > maxBand),
  );
  excludeFrames(
    'brightSky',
    records.filter(({ isStacked }) => !isStacked).slice(MAX_UNSTACKED_FRAME_COUNT),
  );

  if (records.length > 0) return { records, exclusions };
  const darkest = least(allRecords, ({ skyLevel }) => skyLevel) ?? allRecords[0];
  exclusions.delete(darkest.id);
  return { records: [darkest], exclusions };
}
