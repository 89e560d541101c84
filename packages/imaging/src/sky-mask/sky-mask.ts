import type { PixelPoint } from '@nightdome/contracts';

/** Square cells over the full frame, in row order: 1 for sky, 0 for border, ground or text. */
export interface SkyMask {
  /** Edge of a cell in full-frame pixels. */
  cellSizePx: number;
  columnCount: number;
  rowCount: number;
  cells: Uint8Array;
}

export type MaskLayout = Omit<SkyMask, 'cells'>;

/** Unlike an object spread, gives every mask one hidden class, so its readers stay optimized. */
export function createSkyMask(
  { cellSizePx, columnCount, rowCount }: MaskLayout,
  cells: Uint8Array,
): SkyMask {
  return { cellSizePx, columnCount, rowCount, cells };
}

/** Index of the cell that holds the full-frame pixel (`x`, `y`); -1 outside the mask. */
export function getCellIndex(mask: SkyMask, x: number, y: number): number {
  const column = Math.floor(x / mask.cellSizePx);
  const row = Math.floor(y / mask.cellSizePx);
  const isInside = column >= 0 && column < mask.columnCount && row >= 0 && row < mask.rowCount;
  return isInside ? row * mask.columnCount + column : -1;
}

export function getCellCenter({ cellSizePx, columnCount }: SkyMask, index: number): PixelPoint {
  return {
    x: ((index % columnCount) + 0.5) * cellSizePx,
    y: (Math.floor(index / columnCount) + 0.5) * cellSizePx,
  };
}

/** Whether the full-frame pixel (`x`, `y`) shows sky. False outside the frame. */
export function isSkyPixel(mask: SkyMask, x: number, y: number): boolean {
  const index = getCellIndex(mask, x, y);
  return index >= 0 && mask.cells[index] === 1;
}
