/** Square cells over the full frame, in row order: 1 for sky, 0 for border, ground or text. */
export interface SkyMask {
  /** Edge of a cell in full-frame pixels. */
  cellSizePx: number;
  columnCount: number;
  rowCount: number;
  cells: Uint8Array;
}

/** Whether the full-frame pixel (`x`, `y`) shows sky. False outside the frame. */
export function isSkyPixel(mask: SkyMask, x: number, y: number): boolean {
  const column = Math.floor(x / mask.cellSizePx);
  if (column < 0 || column >= mask.columnCount) return false;
  return mask.cells[Math.floor(y / mask.cellSizePx) * mask.columnCount + column] === 1;
}
