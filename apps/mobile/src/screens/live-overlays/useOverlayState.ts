import {
  type CalibrationDiagnosis,
  formatTimestamp,
  type LensModel,
  type OverflightSnapshot,
} from '@nightdome/contracts';
import type { UseQueryResult } from '@tanstack/react-query';
import { listOverflights } from '../../components/sky/scene-objects.ts';
import type { OverflightObject } from '../../components/sky/sky-scene.ts';
import { usePreference } from '../../hooks/usePreference.ts';
import type { LiveOverlayTogglesProps } from '../live/slot-props.ts';
import { useOverflights } from '../satellites/useOverflights.ts';
import { useSkyNow } from '../sky-now/useSkyNow.ts';

export const OVERLAY_LAYERS = [
  'constellations',
  'stars',
  'grid',
  'planets',
  'satellites',
  'balloons',
] as const;
type OverlayLayer = (typeof OVERLAY_LAYERS)[number];

export interface OverlayState {
  layers: OverlayLayer[];
  setLayers: (layers: OverlayLayer[]) => void;
  /** Undefined until known; null without a calibration for frames of the image's size. */
  lens: LensModel | null | undefined;
  diagnosis: CalibrationDiagnosis | null | undefined;
  /** The middle of the exposure, which is also the time that calibration assumes. */
  timeMs: number;
  overflightQuery: UseQueryResult<OverflightSnapshot>;
  /** The satellites and balloons of the enabled layers. */
  overflights: OverflightObject[];
}

export function useOverlayState({ camera, image }: LiveOverlayTogglesProps): OverlayState {
  const [layers, setLayers] = usePreference<OverlayLayer[]>('live.overlays', []);
  const { data: skyNow } = useSkyNow(camera.id);
  const lens = skyNow?.calibration?.lens;
  const timeMs = Math.round((Date.parse(image.windowStartAt) + Date.parse(image.windowEndAt)) / 2);

  const hasSatellites = layers.includes('satellites');
  const hasBalloons = layers.includes('balloons');
  const overflightQuery = useOverflights(
    hasSatellites || hasBalloons ? camera.id : undefined,
    formatTimestamp(timeMs),
  );
  const snapshot = overflightQuery.data;
  const overflights = snapshot
    ? listOverflights(snapshot.overflights, camera, timeMs - Date.parse(snapshot.at))
    : [];

  return {
    layers,
    setLayers,
    lens: skyNow && (lens?.width === image.width && lens.height === image.height ? lens : null),
    diagnosis: skyNow?.diagnosis,
    timeMs,
    overflightQuery,
    overflights: overflights.filter(
      ({ kind }) => (kind === 'satellite' && hasSatellites) || (kind === 'balloon' && hasBalloons),
    ),
  };
}
