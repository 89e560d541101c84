import { useEffect, useMemo, useState } from 'react';
import type { MapViewProps } from '../map-view.ts';
import { type BaseMap, loadBaseMap } from './base-map.ts';
import { fitViewport, type MapViewport } from './map-viewport.ts';
import { type PlacedMarker, placeMarkers } from './marker-layout.ts';

export interface MapContent {
  viewport: MapViewport;
  /** Null until the tiles have loaded. */
  baseMap: BaseMap | null;
  placedMarkers: PlacedMarker[];
}

/** The geometry that every `MapView` adapter draws. */
export function useMapContent({
  focusPoints,
  width,
  height,
  track,
  markers,
}: MapViewProps): MapContent {
  const viewport = useMemo(
    () => fitViewport(focusPoints, width, height),
    [focusPoints, width, height],
  );
  const [baseMap, setBaseMap] = useState<BaseMap | null>(null);

  useEffect(() => {
    let isCurrent = true;
    // An offline browser may lack a tile pack; the track is then drawn on a plain ground.
    loadBaseMap(viewport.bounds)
      .catch(() => null)
      .then((loaded) => isCurrent && setBaseMap(loaded));
    return () => {
      isCurrent = false;
    };
  }, [viewport]);

  const placedMarkers = useMemo(
    () => placeMarkers(viewport, track.map(viewport.projectPoint), markers, baseMap?.towns ?? []),
    [viewport, track, markers, baseMap],
  );
  return { viewport, baseMap, placedMarkers };
}
