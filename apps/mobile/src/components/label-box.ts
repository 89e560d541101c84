import type { PixelPoint } from '@nightdome/contracts';
import type { ElementSize } from '../hooks/useElementSize.ts';

/** A rectangle, given by its centre. */
export interface LabelBox extends PixelPoint, ElementSize {}

export function isOverlapping(a: LabelBox, b: LabelBox, clearancePt = 0): boolean {
  return (
    Math.abs(a.x - b.x) < (a.width + b.width) / 2 + clearancePt &&
    Math.abs(a.y - b.y) < (a.height + b.height) / 2 + clearancePt
  );
}
