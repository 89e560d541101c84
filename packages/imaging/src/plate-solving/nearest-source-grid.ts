import type { Source } from '../stars/detect-sources.ts';
import type { SourceField } from './source-field.ts';

const CELLS_ON_LONG_SIDE = 384;
const MAX_SOURCE_COUNT = 400;
const NO_SOURCE_RANK = MAX_SOURCE_COUNT;
/** A source claims a circle in which chance puts this many sources of its brightness. */
const CLAIM_PROBABILITY = 0.15;

/** A raster of the most significant source near each position, for lookups in constant time. */
export class NearestSourceGrid {
  readonly field: SourceField<Source>;
  /** x and y of each rank, flat for speed. Those of `NO_SOURCE_RANK` are infinite. */
  readonly positions = new Float64Array(2 * (NO_SOURCE_RANK + 1)).fill(Infinity);
  private readonly cellsPerPx: number;
  private readonly ranks = new Int16Array(CELLS_ON_LONG_SIDE ** 2).fill(NO_SOURCE_RANK);

  constructor(field: SourceField<Source>) {
    this.field = field;
    this.cellsPerPx = CELLS_ON_LONG_SIDE / Math.max(field.size.width, field.size.height);
    const probabilities = new Float32Array(this.ranks.length).fill(CLAIM_PROBABILITY);
    field.points.slice(0, MAX_SOURCE_COUNT).forEach((point, rank) => {
      this.positions.set([point.x, point.y], 2 * rank);
      const probabilityPerSquare = (Math.PI * field.densities[rank]) / this.cellsPerPx ** 2;
      const radius = Math.sqrt(CLAIM_PROBABILITY / probabilityPerSquare);
      const x = point.x * this.cellsPerPx - 0.5;
      const y = point.y * this.cellsPerPx - 0.5;
      const right = Math.min(x + radius, CELLS_ON_LONG_SIDE - 1);
      const bottom = Math.min(y + radius, CELLS_ON_LONG_SIDE - 1);
      for (let row = Math.max(0, Math.ceil(y - radius)); row <= bottom; row++) {
        for (let column = Math.max(0, Math.ceil(x - radius)); column <= right; column++) {
          const probability = probabilityPerSquare * ((column - x) ** 2 + (row - y) ** 2);
          const index = row * CELLS_ON_LONG_SIDE + column;
          if (probability >= probabilities[index]) continue;
          probabilities[index] = probability;
          this.ranks[index] = rank;
        }
      }
    });
  }

  /** `NO_SOURCE_RANK` where no source is near. */
  getRank(x: number, y: number): number {
    const column = x * this.cellsPerPx;
    const row = y * this.cellsPerPx;
    if (column < 0 || row < 0 || column >= CELLS_ON_LONG_SIDE || row >= CELLS_ON_LONG_SIDE)
      return NO_SOURCE_RANK;
    return this.ranks[(row | 0) * CELLS_ON_LONG_SIDE + (column | 0)];
  }
}
