import type { PlatformServices } from '@nightdome/mobile/platform/platform-services.ts';
import { browserCameraPreview } from './camera-preview.tsx';
import { browserClipboard } from './clipboard.ts';
import { browserCodeScanner } from './code-scanner.tsx';
import { browserHotspotConnector } from './hotspot-connector.ts';
import { browserLocalNotifier } from './local-notifier.ts';
import { browserLocationProvider } from './location-provider.ts';
import { browserMapView } from './map-view.tsx';
import { browserMediaCache } from './media-cache.ts';
import { browserOrientationSensor } from './orientation-sensor.ts';
import { browserPushGateway } from './push-gateway.ts';
import { browserShareSheet } from './share-sheet.ts';
import { browserWakeLock } from './wake-lock.ts';

export const browserPlatform: PlatformServices = {
  defaultServerUrl: window.location.origin,
  CameraPreview: browserCameraPreview,
  clipboard: browserClipboard,
  CodeScanner: browserCodeScanner,
  hotspotConnector: browserHotspotConnector,
  localNotifier: browserLocalNotifier,
  locationProvider: browserLocationProvider,
  MapView: browserMapView,
  mediaCache: browserMediaCache,
  orientationSensor: browserOrientationSensor,
  pushGateway: browserPushGateway,
  shareSheet: browserShareSheet,
  wakeLock: browserWakeLock,
};
