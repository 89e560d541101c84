import type { ElementSize } from '../../hooks/useElementSize.ts';

/** A scale about the view's centre, followed by a translation in points. */
export interface ZoomTransform {
  scale: number;
  x: number;
  y: number;
}

export interface ZoomBounds extends ElementSize {
  maxScale: number;
}

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 };

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Translates by (`deltaX`, `deltaY`) as far as the content still covers the view. */
export function applyPan(
  { scale, x, y }: ZoomTransform,
  deltaX: number,
  deltaY: number,
  size: ElementSize,
): ZoomTransform {
  'worklet';
  const maxX = (size.width * (scale - 1)) / 2;
  const maxY = (size.height * (scale - 1)) / 2;
  return { scale, x: clampValue(x + deltaX, -maxX, maxX), y: clampValue(y + deltaY, -maxY, maxY) };
}

/** Scales by `factor` about `focus`, which is measured from the view's top left. */
export function applyZoom(
  transform: ZoomTransform,
  factor: number,
  focus: { x: number; y: number },
  bounds: ZoomBounds,
): ZoomTransform {
  'worklet';
  const scale = clampValue(transform.scale * factor, 1, bounds.maxScale);
  const growth = scale / transform.scale - 1;
  const deltaX = (transform.x + bounds.width / 2 - focus.x) * growth;
  const deltaY = (transform.y + bounds.height / 2 - focus.y) * growth;
  return applyPan({ ...transform, scale }, deltaX, deltaY, bounds);
}
