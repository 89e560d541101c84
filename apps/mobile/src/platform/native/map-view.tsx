import { Platform } from 'react-native';
import { createLazyComponent } from '../../navigation/create-lazy-component.tsx';
import type { MapView, MapViewProps } from '../map-view.ts';

/** On Android react-native-maps needs a Google key, so it is neither linked nor imported there. */
export const nativeMapView: MapView = createLazyComponent<MapViewProps>(async () =>
  Platform.OS === 'ios'
    ? (await import('../map/AppleMapView.tsx')).AppleMapView
    : (await import('../map/SvgMapView.tsx')).SvgMapView,
);
