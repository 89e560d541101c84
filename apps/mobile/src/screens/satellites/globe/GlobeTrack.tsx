import {
  EARTH_EQUATORIAL_RADIUS_KM,
  interpolatePath,
  normalizeVector,
  scaleVector,
} from '@nightdome/astronomy';
import { type GroundTrack, MINUTE_MS, type PathPoint } from '@nightdome/contracts';
import type { ReactNode } from 'react';
import { Circle, Line, Path } from 'react-native-svg';
import { SkyLabel } from '../../../components/sky/SkyLabel.tsx';
import { buildLinePath, type GlobeView, projectPoint } from './globe-projection.ts';
import { useGlobeColors } from './useGlobeColors.ts';

/** Unselected tracks reach only this far from the satellite, which keeps the globe legible. */
const SHORT_TRACK_MS = 12 * MINUTE_MS;
const LABEL_GAP_PT = 11;

interface GlobeTrackProps {
  track: GroundTrack;
  view: GlobeView;
  /** The present, on the time axis of `track.points`. */
  offsetMs: number;
  isSelected: boolean;
}

/** A ground track, dotted behind the satellite and solid ahead, with the satellite at its height. */
export function GlobeTrack({ track, view, offsetMs, isSelected }: GlobeTrackProps): ReactNode {
  const colors = useGlobeColors();
  const current = interpolatePath(track.points, offsetMs);
  if (!current) return null;

  const points = track.points.filter(
    (point) => isSelected || Math.abs(point.offsetMs - offsetMs) < SHORT_TRACK_MS,
  );
  const buildTrackPath = (pathPoints: PathPoint[]): string =>
    buildLinePath(
      pathPoints.map(({ positionEcefKm }) => normalizeVector(positionEcefKm)),
      view,
    );
  const pastPath = buildTrackPath([
    ...points.filter((point) => point.offsetMs < offsetMs),
    current,
  ]);
  const futurePath = buildTrackPath([
    current,
    ...points.filter((point) => point.offsetMs > offsetMs),
  ]);
  const marker = projectPoint(
    scaleVector(current.positionEcefKm, 1 / EARTH_EQUATORIAL_RADIUS_KM),
    view,
  );
  const subpoint = projectPoint(normalizeVector(current.positionEcefKm), view);
  const isLabelOnLeft = marker !== null && marker.x > view.size * 0.55;
  const color = isSelected ? colors.selectedTrack : colors.track;
  const strokeProps = {
    fill: 'none',
    stroke: color,
    strokeWidth: isSelected ? 2 : 1.2,
    strokeLinecap: 'round',
  } as const;

  return (
    <>
      <Path d={pastPath} {...strokeProps} strokeDasharray="0.5 4" />
      <Path d={futurePath} {...strokeProps} />
      {marker && subpoint && (
        <Line x1={subpoint.x} y1={subpoint.y} x2={marker.x} y2={marker.y} stroke={color} />
      )}
      {marker && (
        <Circle
          cx={marker.x}
          cy={marker.y}
          r={isSelected ? 6 : 4}
          fill={color}
          stroke={colors.night}
          strokeWidth={1.5}
        />
      )}
      {marker && isSelected && (
        <SkyLabel
          x={marker.x + (isLabelOnLeft ? -LABEL_GAP_PT : LABEL_GAP_PT)}
          anchor={isLabelOnLeft ? 'end' : 'start'}
          y={marker.y}
          text={track.satName}
          colorRole="star"
        />
      )}
    </>
  );
}
