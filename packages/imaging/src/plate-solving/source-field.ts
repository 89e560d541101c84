import type { PixelPoint } from '@nightdome/contracts';
import { deviation } from 'd3-array';
import KDBush from 'kdbush';

const AREA_SAMPLE_COUNT = 100;
/** Local density is counted in a circle that holds this many sources on average. */
const DENSITY_NEIGHBOR_COUNT = 3;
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

/** The sources of a frame with a spatial index. A source's rank is its index in `points`. */
export class SourceField<Point extends PixelPoint = PixelPoint> {
  /** Most likely bright stars first. */
  readonly points: readonly Point[];
  readonly size: FrameSize;
  private readonly index: KDBush;
  private readonly areaPx: number;
  private readonly densities: Float64Array;

  constructor(points: readonly Point[], { width, height }: FrameSize) {
    this.points = points;
    this.size = { width, height };
    this.densities = new Float64Array(points.length);
    this.index = new KDBush(points.length, 16);
    for (const { x, y } of points) this.index.add(x, y);
    this.index.finish();

    // A uniformly filled disc has a standard deviation of half its radius on each axis.
    const sample = points.slice(0, AREA_SAMPLE_COUNT);
    const spread = (deviation(sample, ({ x }) => x) ?? 0) * (deviation(sample, ({ y }) => y) ?? 0);
    this.areaPx = Math.max(4 * Math.PI * spread, MIN_AREA_SHARE * width * height);
  }

  findRanksNear({ x, y }: PixelPoint, radiusPx: number): number[] {
    return this.index.within(x, y, radiusPx);
  }

  /**
   * Sources per px² around the source of `rank` that are about as bright or brighter. It is high
   * in text and foliage, where a match therefore proves little.
   */
  getDensity(rank: number): number {
    if (this.densities[rank] === 0) {
      const depth = Math.floor(1.5 * rank) + 10;
      const circleAreaPx = (DENSITY_NEIGHBOR_COUNT * this.areaPx) / depth;
      const squaredRadius = circleAreaPx / Math.PI;
      let count = 0;
      for (let other = Math.min(depth, this.points.length) - 1; other >= 0; other--) {
        if (getSquaredDistance(this.points[rank], this.points[other]) < squaredRadius) count++;
      }
      this.densities[rank] = Math.max(count - 1, DENSITY_NEIGHBOR_COUNT) / circleAreaPx;
    }
    return this.densities[rank];
  }
}
