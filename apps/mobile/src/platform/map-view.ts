import type { GroundPoint } from '@nightdome/contracts';
import type { ComponentType } from 'react';

export interface MapMarker extends GroundPoint {
  kind: 'trackStart' | 'trackEnd' | 'camera' | 'impact' | 'town';
  label: string;
}

export interface MapViewProps {
  /** Accessible description. */
  label: string;
  width: number;
  height: number;
  /** The map is fitted to these points. It has no gestures, so that the page scrolls over it. */
  focusPoints: GroundPoint[];
  track: GroundPoint[];
  /** Outline of a shaded area; empty for none. */
  area: GroundPoint[];
  /** In order of importance: a later label is omitted where it would cover an earlier one. */
  markers: MapMarker[];
}

export type MapView = ComponentType<MapViewProps>;
