import type { PixelPoint } from '@nightdome/contracts';
import { deviation } from 'd3-array';
import KDBush from 'kdbush';

const AREA_SAMPLE_COUNT = 100;
const DENSITY_CELL_COUNT = 60;
/** Brightness orders sources only roughly, so each one competes with some fainter ones too. */
const RANK_SPREAD_FACTOR = 1.5;
const RANK_SPREAD = 10;
const MIN_AREA_SHARE = 0.02;

export interface FrameSize {
  width: number;
  height: number;
}

export function getSquaredDistance(a: PixelPoint, b: PixelPoint): number {
  const x = a.x - b.x;
  const y = a.y - b.y;
  return x * x + y * y;
}

export function isInsideFrame({ width, height }: FrameSize, { x, y }: PixelPoint): boolean {
  return x >= 0 && y >= 0 && x < width && y < height;
}

function estimateDensities(
  points: readonly PixelPoint[],
  { width, height }: FrameSize,
): Float64Array {
  // A uniformly filled disc has a standard deviation of half its radius on each axis.
  const sample = points.slice(0, AREA_SAMPLE_COUNT);
  const spread = (deviation(sample, ({ x }) => x) ?? 0) * (deviation(sample, ({ y }) => y) ?? 0);
  const areaPx = Math.max(4 * Math.PI * spread, MIN_AREA_SHARE * width * height);
  const cellSizePx = Math.sqrt(areaPx / DENSITY_CELL_COUNT);
  const columnCount = Math.ceil(width / cellSizePx);
  const cellCounts = new Int32Array(columnCount * Math.ceil(height / cellSizePx));
  return new Float64Array(points.length).map((_density, rank) => {
    const { x, y } = points[rank];
    const rankInCell = cellCounts[
      Math.floor(y / cellSizePx) * columnCount + Math.floor(x / cellSizePx)
    ]++;
    const localRank = Math.max(rank, (rankInCell - 1) * DENSITY_CELL_COUNT);
    return (RANK_SPREAD_FACTOR * localRank + RANK_SPREAD) / areaPx;
  });
}

/** The sources of a frame with a spatial index. A source's rank is its index in `points`. */
export class SourceField<Point extends PixelPoint = PixelPoint> {
  /** Most likely bright stars first. */
  readonly points: readonly Point[];
  readonly size: FrameSize;
  /**
   * For each source, the sources per px² around it that are about as bright or brighter. It is
   * high in text and foliage, where a match therefore proves little.
   */
  readonly densities: Float64Array;
  private readonly index: KDBush;

  constructor(points: readonly Point[], { width, height }: FrameSize) {
    this.points = points;
    this.size = { width, height };
    this.densities = estimateDensities(points, this.size);
    this.index = new KDBush(points.length);
    for (const { x, y } of points) this.index.add(x, y);
    this.index.finish();
  }

  findRanksNear({ x, y }: PixelPoint, radiusPx: number): number[] {
    return this.index.within(x, y, radiusPx);
  }
}
