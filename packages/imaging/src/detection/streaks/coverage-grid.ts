import type { PixelPoint } from '@nightdome/contracts';
import { type Curve, getCurvePoint, listCurvePoints } from './curve.ts';
import type { Streak } from './measure-streak.ts';
import type { RidgeMap } from './ridge-map.ts';

const CELL_SIZE_PX = 4;
const SAMPLE_COUNT = 16;

/** The cells of a coarse grid that traced curves cover, so that no ridge is traced twice. */
export class CoverageGrid {
  private readonly columnCount: number;
  private readonly cells: Uint8Array;

  constructor({ width, height }: RidgeMap) {
    this.columnCount = Math.ceil(width / CELL_SIZE_PX);
    this.cells = new Uint8Array(this.columnCount * Math.ceil(height / CELL_SIZE_PX));
  }

  hasPoint(point: PixelPoint): boolean {
    return this.cells[this.getCellIndex(point)] === 1;
  }

  /** The share of `curve` that lies in covered cells. */
  getCoverage(curve: Curve): number {
    const points = listCurvePoints(curve, SAMPLE_COUNT);
    return points.filter((point) => this.hasPoint(point)).length / SAMPLE_COUNT;
  }

  addCurve(curve: Curve): void {
    for (
      let positionPx = curve.startPx;
      positionPx <= curve.endPx;
      positionPx += CELL_SIZE_PX / 2
    ) {
      this.addCrossSection(curve, positionPx, 1);
    }
  }

  addStreak({ curve, sections }: Streak): void {
    for (const { positionPx, apertureRadiusPx } of sections)
      this.addCrossSection(curve, positionPx, apertureRadiusPx);
  }

  private addCrossSection(curve: Curve, positionPx: number, radiusPx: number): void {
    for (let offsetPx = -radiusPx; offsetPx <= radiusPx; offsetPx += CELL_SIZE_PX / 2) {
      this.cells[this.getCellIndex(getCurvePoint(curve, positionPx, offsetPx))] = 1;
    }
  }

  private getCellIndex({ x, y }: PixelPoint): number {
    return Math.floor(y / CELL_SIZE_PX) * this.columnCount + Math.floor(x / CELL_SIZE_PX);
  }
}
