import type { PlatformServices } from '@nightdome/mobile/platform/platform-services.ts';
import { createFakeCodeScanner } from './fakes/code-scanner.tsx';
import { fakeHotspotConnector } from './fakes/hotspot-connector.ts';
import { createFakeOrientationSensor } from './fakes/orientation-sensor.ts';
import { createFakePushGateway } from './fakes/push-gateway.ts';

export function addFakes(platform: PlatformServices): PlatformServices {
  return {
    ...platform,
    CodeScanner: createFakeCodeScanner(platform.CodeScanner),
    hotspotConnector: fakeHotspotConnector,
    orientationSensor: createFakeOrientationSensor(platform.orientationSensor),
    pushGateway: createFakePushGateway(platform.pushGateway),
  };
}
