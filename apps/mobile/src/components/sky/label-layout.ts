import { convertHorizontalToEnu } from '@nightdome/astronomy';
import type { PixelPoint } from '@nightdome/contracts';
import type { Palette } from '@nightdome/design-tokens';
import { range } from 'd3-array';
import type { TextAnchor } from 'react-native-svg';
import { formatCompassPoint, formatDegrees } from '../../format/quantities.ts';
import type { ElementSize } from '../../hooks/useElementSize.ts';
import { isOverlapping, type LabelBox } from '../label-box.ts';
import {
  getNamingMagnitude,
  getNamingRank,
  getSymbolRadius,
  SELECTION_GAP_PT,
} from './sky-detail.ts';
import { GRID_ALTITUDES_DEG } from './sky-grid.ts';
import { isInViewport, projectObjects, type SkyProjection } from './sky-projection.ts';
import { isAboveHorizon, listNamedObjects, type SkyObject, type SkyScene } from './sky-scene.ts';

export const SKY_FONT_SIZE = 11;
const LINE_HEIGHT_PT = 14;
/** Mean advance widths of Geist Medium at `SKY_FONT_SIZE`, rounded up. */
const LOWERCASE_WIDTH_PT = 5.9;
const UPPERCASE_WIDTH_PT = 7.6;
const PADDING_PT = 3;
const COMPASS_INSET_PT = 10;
const SATELLITE_LABELS_PER_RANK = 3;
/** Midway between two grid lines, and clear of the compass points. */
const ALTITUDE_LABEL_AZIMUTH_DEG = 22.5;
/** Unit offsets of a label from its symbol, in order of preference. */
const SYMBOL_SIDES = [
  [1, 0],
  [-1, 0],
  [0, 1],
  [0, -1],
];
const AREA_SIDES = [
  [0, 0],
  [0, 2],
  [0, -2],
];

interface LabelRequest extends PixelPoint {
  id: string;
  text: string;
  colorRole: keyof Palette['sky'];
  /** The label lies beside a symbol of this radius; with 0, on the point itself. */
  symbolRadius: number;
}

export interface PlacedLabel extends LabelRequest {
  /** The part of the text that lies at `x`. */
  anchor: TextAnchor;
  box: LabelBox;
}

function estimateLabelWidth(text: string): number {
  const wideCount = text.match(/[A-Z0-9mw]/g)?.length ?? 0;
  return (
    wideCount * UPPERCASE_WIDTH_PT + (text.length - wideCount) * LOWERCASE_WIDTH_PT + 2 * PADDING_PT
  );
}

/** Gives each request, in order, the first free position in `viewport`, or drops it. */
function placeLabels(
  requests: LabelRequest[],
  viewport: ElementSize,
  obstacles: LabelBox[],
): PlacedLabel[] {
  const occupied = [...obstacles];
  for (const { x, y, symbolRadius } of requests) {
    if (symbolRadius > 0) occupied.push({ x, y, width: symbolRadius, height: symbolRadius });
  }
  const isFree = (box: LabelBox): boolean =>
    Math.min(box.x, viewport.width - box.x) >= box.width / 2 - PADDING_PT &&
    Math.min(box.y, viewport.height - box.y) >= box.height / 2 &&
    !occupied.some((other) => isOverlapping(box, other));

  return requests.flatMap((request) => {
    const { x, y, text, symbolRadius } = request;
    const width = estimateLabelWidth(text);
    const box = (symbolRadius > 0 ? SYMBOL_SIDES : AREA_SIDES)
      .map(([sideX, sideY]) => ({
        x: x + sideX * (symbolRadius + width / 2),
        y: y + sideY * (symbolRadius + LINE_HEIGHT_PT / 2),
        width,
        height: LINE_HEIGHT_PT,
      }))
      .find(isFree);
    if (!box) return [];
    occupied.push(box);
    const sideX = Math.sign(box.x - x);
    const anchor = (['end', 'middle', 'start'] as const)[sideX + 1];
    return { ...request, x: x + sideX * (symbolRadius + PADDING_PT), y: box.y, anchor, box };
  });
}

function listScaleLabels(
  { hasCompass, hasGrid }: SkyScene,
  projection: SkyProjection,
): LabelRequest[] {
  const requests: LabelRequest[] = [];
  const addLabel = (
    text: string,
    colorRole: LabelRequest['colorRole'],
    azimuthDeg: number,
    altitudesDeg: number[],
  ): void => {
    const point = altitudesDeg
      .map((altitudeDeg) =>
        projection.projectDirection(convertHorizontalToEnu({ azimuthDeg, altitudeDeg })),
      )
      .find((candidate) => candidate && isInViewport(candidate, projection, COMPASS_INSET_PT));
    if (point) requests.push({ ...point, id: text, text, colorRole, symbolRadius: 0 });
  };
  const { pointsPerDeg, compassAltitudesDeg } = projection;
  const compassStepDeg = pointsPerDeg > 1.5 ? 45 : pointsPerDeg > 0.6 ? 90 : 360;
  for (const azimuthDeg of hasCompass ? range(0, 360, compassStepDeg) : []) {
    addLabel(formatCompassPoint(azimuthDeg), 'cardinal', azimuthDeg, compassAltitudesDeg);
  }
  for (const altitudeDeg of hasGrid && pointsPerDeg > 1 ? GRID_ALTITUDES_DEG : []) {
    addLabel(formatDegrees(altitudeDeg), 'label', ALTITUDE_LABEL_AZIMUTH_DEG, [altitudeDeg]);
  }
  return requests;
}

function listObjectLabels(
  scene: SkyScene,
  projection: SkyProjection,
  selectedId?: string,
): LabelRequest[] {
  const namingMagnitude = getNamingMagnitude(projection);
  const namingRank = getNamingRank(projection);
  let satelliteCount = 0;
  const isProminent = (object: SkyObject): boolean => {
    switch (object.kind) {
      case 'star':
        return object.magnitude <= namingMagnitude;
      case 'constellation':
        return object.rank <= namingRank && isAboveHorizon(object.direction);
      case 'satellite':
        return !object.isEclipsed && satelliteCount++ < namingRank * SATELLITE_LABELS_PER_RANK;
      default:
        return object.kind !== 'meteor';
    }
  };
  return projectObjects(listNamedObjects(scene), projection)
    .filter(({ object }) => isProminent(object) || object.id === selectedId)
    .map(({ x, y, object }) => ({
      x,
      y,
      id: object.id,
      text: object.name,
      colorRole: object.kind === 'star' ? 'label' : object.kind,
      symbolRadius:
        getSymbolRadius(object, projection) +
        (object.id === selectedId && object.kind !== 'constellation' ? SELECTION_GAP_PT : 0),
    }));
}

/** The labels of `scene` that fit without covering each other, a named symbol or `obstacles`. */
export function layOutLabels(
  scene: SkyScene,
  projection: SkyProjection,
  selectedId?: string,
  obstacles: LabelBox[] = [],
): PlacedLabel[] {
  const requests = [
    ...listScaleLabels(scene, projection),
    ...listObjectLabels(scene, projection, selectedId),
  ];
  return placeLabels(requests, projection, obstacles);
}
