import type { CameraPreview } from './camera-preview.ts';
import type { Clipboard } from './clipboard.ts';
import type { CodeScanner } from './code-scanner.ts';
import type { HotspotConnector } from './hotspot-connector.ts';
import type { LocalNotifier } from './local-notifier.ts';
import type { LocationProvider } from './location-provider.ts';
import type { MapView } from './map-view.ts';
import type { MediaCache } from './media-cache.ts';
import type { OrientationSensor } from './orientation-sensor.ts';
import type { PushGateway } from './push-gateway.ts';
import type { ShareSheet } from './share-sheet.ts';
import type { WakeLock } from './wake-lock.ts';

/** The adapters that an entry point hands to `App`. */
export interface PlatformServices {
  /** Server address offered at sign-in; empty where the user must enter one. */
  defaultServerUrl: string;
  CameraPreview: CameraPreview;
  clipboard: Clipboard;
  CodeScanner: CodeScanner;
  hotspotConnector: HotspotConnector;
  localNotifier: LocalNotifier;
  locationProvider: LocationProvider;
  MapView: MapView;
  mediaCache: MediaCache;
  orientationSensor: OrientationSensor;
  pushGateway: PushGateway;
  shareSheet: ShareSheet;
  wakeLock: WakeLock;
}
