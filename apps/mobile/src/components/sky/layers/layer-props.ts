import type { SkyProjection } from '../sky-projection.ts';

export interface LayerProps<Item> {
  objects: Item[];
  projection: SkyProjection;
  /** The picture below shows the objects itself, so symbols surround them instead of covering them. */
  isAnnotation?: boolean;
}
