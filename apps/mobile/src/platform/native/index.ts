import type { PlatformServices } from '../platform-services.ts';
import { nativeCameraPreview } from './camera-preview.tsx';
import { nativeClipboard } from './clipboard.ts';
import { nativeCodeScanner } from './code-scanner.tsx';
import { nativeHotspotConnector } from './hotspot-connector.ts';
import { nativeLocalNotifier } from './local-notifier.ts';
import { nativeLocationProvider } from './location-provider.ts';
import { nativeMapView } from './map-view.tsx';
import { nativeMediaCache } from './media-cache.ts';
import { nativeOrientationSensor } from './orientation-sensor.ts';
import { nativePushGateway } from './push-gateway.ts';
import { nativeShareSheet } from './share-sheet.ts';
import { nativeWakeLock } from './wake-lock.ts';

export const nativePlatform: PlatformServices = {
  defaultServerUrl: '',
  CameraPreview: nativeCameraPreview,
  clipboard: nativeClipboard,
  CodeScanner: nativeCodeScanner,
  hotspotConnector: nativeHotspotConnector,
  localNotifier: nativeLocalNotifier,
  locationProvider: nativeLocationProvider,
  MapView: nativeMapView,
  mediaCache: nativeMediaCache,
  orientationSensor: nativeOrientationSensor,
  pushGateway: nativePushGateway,
  shareSheet: nativeShareSheet,
  wakeLock: nativeWakeLock,
};
