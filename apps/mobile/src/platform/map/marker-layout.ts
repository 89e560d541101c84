import type { PixelPoint } from '@nightdome/contracts';
import { isOverlapping, type LabelBox } from '../../components/label-box.ts';
import type { MapMarker } from '../map-view.ts';
import type { MapViewport } from './map-viewport.ts';

export const LABEL_FONT_SIZE = 11;
/** The strip along the bottom that holds the scale bar. */
const FOOTER_HEIGHT_PT = 28;
const CHARACTER_WIDTH_PT = 6.4;
const LABEL_HEIGHT_PT = 14;
const SYMBOL_SIZE_PT = 14;
/** Free space around a town's name, which keeps the map calm. */
const TOWN_CLEARANCE_PT = 12;
const AREA_PER_TOWN_PT2 = 10_000;

export interface PlacedMarker extends MapMarker, PixelPoint {
  /** Where the label lies from the symbol, as −1, 0 or 1 on each axis; null where none fits. */
  labelSide: PixelPoint | null;
}

const LABEL_SIDES: PixelPoint[] = [
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  { x: 0, y: -1 },
  { x: 0, y: 1 },
];

function getSymbolBox({ x, y }: PixelPoint): LabelBox {
  return { x, y, width: SYMBOL_SIZE_PT, height: SYMBOL_SIZE_PT };
}

function getLabelBox({ x, y }: PixelPoint, label: string, side: PixelPoint): LabelBox {
  const width = label.length * CHARACTER_WIDTH_PT;
  return {
    x: x + (side.x * (SYMBOL_SIZE_PT + width + 1)) / 2,
    y: y + (side.y * (SYMBOL_SIZE_PT + LABEL_HEIGHT_PT + 1)) / 2,
    width,
    height: LABEL_HEIGHT_PT,
  };
}

/** Points along the straight line from the first to the last point of `track`. */
function getTrackBoxes(track: PixelPoint[]): LabelBox[] {
  const [start, end] = [track[0], track[track.length - 1]];
  const count = track.length && Math.ceil(Math.hypot(end.x - start.x, end.y - start.y) / 4);
  return Array.from({ length: count }, (_value, index) => ({
    x: start.x + ((end.x - start.x) * index) / count,
    y: start.y + ((end.y - start.y) * index) / count,
    width: 2,
    height: 2,
  }));
}

/** Places the visible `markers`, then as many `towns` as fit, so that no label covers anything. */
export function placeMarkers(
  { width, height, projectPoint }: MapViewport,
  track: PixelPoint[],
  markers: MapMarker[],
  towns: MapMarker[],
): PlacedMarker[] {
  const isInside = (box: LabelBox): boolean =>
    Math.min(box.x, width - box.x) >= box.width / 2 + 2 &&
    Math.min(box.y, height - FOOTER_HEIGHT_PT - box.y) >= box.height / 2 + 2;
  const occupied = [...getTrackBoxes(track), ...markers.map(projectPoint).map(getSymbolBox)];
  const isFree = (box: LabelBox, clearancePt: number): boolean =>
    isInside(box) && !occupied.some((other) => isOverlapping(box, other, clearancePt));

  const placed: PlacedMarker[] = [];
  const maxCount = markers.length + (width * height) / AREA_PER_TOWN_PT2;
  for (const marker of [...markers, ...towns]) {
    if (placed.length >= maxCount) break;
    const point = projectPoint(marker);
    const isTown = marker.kind === 'town';
    if (!(isTown ? isFree(getSymbolBox(point), 0) : isInside(getSymbolBox(point)))) continue;
    const labelSide = LABEL_SIDES.find((side) =>
      isFree(getLabelBox(point, marker.label, side), isTown ? TOWN_CLEARANCE_PT : 0),
    );
    if (labelSide) occupied.push(getSymbolBox(point), getLabelBox(point, marker.label, labelSide));
    if (labelSide || !isTown) placed.push({ ...marker, ...point, labelSide: labelSide ?? null });
  }
  return placed;
}
