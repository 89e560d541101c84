import { createLazyComponent } from '@nightdome/mobile/navigation/create-lazy-component.tsx';
import type { MapView, MapViewProps } from '@nightdome/mobile/platform/map-view.ts';

export const browserMapView: MapView = createLazyComponent<MapViewProps>(
  async () => (await import('@nightdome/mobile/platform/map/SvgMapView.tsx')).SvgMapView,
);
