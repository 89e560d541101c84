import type { ReactNode } from 'react';
import { Circle } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme.ts';
import type { LabelBox } from '../label-box.ts';
import { layOutLabels } from './label-layout.ts';
import { BodyLayer } from './layers/BodyLayer.tsx';
import { ConstellationLayer } from './layers/ConstellationLayer.tsx';
import { GridLayer } from './layers/GridLayer.tsx';
import { MeteorLayer } from './layers/MeteorLayer.tsx';
import { OverflightLayer } from './layers/OverflightLayer.tsx';
import { StarLayer } from './layers/StarLayer.tsx';
import { getSymbolRadius, SELECTION_GAP_PT } from './sky-detail.ts';
import type { SkyProjection } from './sky-projection.ts';
import type { SkyObject, SkyScene } from './sky-scene.ts';
import { SkyLabel } from './SkyLabel.tsx';

interface SkyLayersProps {
  scene: SkyScene;
  projection: SkyProjection;
  /** Marks the objects of a photograph instead of depicting them. */
  isAnnotation?: boolean;
  selected?: SkyObject;
  /** Controls over the viewport, which labels avoid. */
  obstacles?: LabelBox[];
}

function SelectionRing({
  object,
  projection,
}: {
  object: SkyObject;
  projection: SkyProjection;
}): ReactNode {
  const { sky } = useTheme().colors;
  const point = projection.projectDirection(object.direction);
  if (!point || object.kind === 'constellation') return null;
  const radius = getSymbolRadius(object, projection) + SELECTION_GAP_PT;
  return (
    <Circle cx={point.x} cy={point.y} r={radius} fill="none" stroke={sky.star} strokeWidth={1.5} />
  );
}

/** Draws `scene` through `projection`, inside an `Svg` of the projection's size. */
export function SkyLayers({
  scene,
  projection,
  isAnnotation,
  selected,
  obstacles,
}: SkyLayersProps): ReactNode {
  const { stars, constellations, bodies, overflights, meteors, hasGrid, hasCompass } = scene;
  const layerProps = { projection, isAnnotation };
  return (
    <>
      {(hasGrid || hasCompass) && <GridLayer projection={projection} isHorizonOnly={!hasGrid} />}
      {constellations && (
        <ConstellationLayer objects={constellations} selectedId={selected?.id} {...layerProps} />
      )}
      {stars && <StarLayer objects={stars} {...layerProps} />}
      {bodies && <BodyLayer objects={bodies} {...layerProps} />}
      {meteors && <MeteorLayer objects={meteors} {...layerProps} />}
      {overflights && <OverflightLayer objects={overflights} {...layerProps} />}
      {selected && <SelectionRing object={selected} projection={projection} />}
      {layOutLabels(scene, projection, selected?.id, obstacles).map((label) => (
        <SkyLabel key={label.id} {...label} />
      ))}
    </>
  );
}
