import type { FrameContext } from '../analysis/frame-context.ts';
import { isSkyPixel } from '../sky-mask/sky-mask.ts';
import { type ColorGrid, getCellCenter } from './color-grid.ts';
import type { SkyGeometry } from './sky-geometry.ts';

/** The coarse image that is searched for aurora and lightning. */
export interface DiffuseScene {
  context: FrameContext;
  geometry: SkyGeometry;
  grid: ColorGrid;
  skyCells: number[];
}

export function createDiffuseScene(
  context: FrameContext,
  geometry: SkyGeometry,
  grid: ColorGrid,
): DiffuseScene {
  const skyCells: number[] = [];
  for (let cell = 0; cell < grid.green.length; cell++) {
    const { x, y } = getCellCenter(grid, cell);
    if (isSkyPixel(context.skyMask, x, y)) skyCells.push(cell);
  }
  return { context, geometry, grid, skyCells };
}
