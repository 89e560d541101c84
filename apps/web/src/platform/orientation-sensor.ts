import {
  convertBrowserOrientation,
  createSafariConverter,
  type DeviceOrientation,
} from '@nightdome/astronomy';
import type { OrientationSensor } from '@nightdome/mobile/platform/orientation-sensor.ts';

interface CompassEvent extends DeviceOrientationEvent {
  webkitCompassHeading?: number;
  /** Negative while the heading is invalid. */
  webkitCompassAccuracy?: number;
}

const EVENT_TYPE =
  'ondeviceorientationabsolute' in globalThis ? 'deviceorientationabsolute' : 'deviceorientation';
/** Undefined outside a secure context. */
const eventClass = globalThis.DeviceOrientationEvent as
  { requestPermission?: () => Promise<PermissionState> } | undefined;
const requestConsent = eventClass?.requestPermission?.bind(eventClass);
/** Only Safari on phones and tablets withholds readings until asked. */
const needsConsent = EVENT_TYPE === 'deviceorientation' && navigator.maxTouchPoints > 0;
const convertSafariOrientation = createSafariConverter();

/** Null for an event without a compass reference. */
function readOrientation(event: CompassEvent): DeviceOrientation | null {
  const { alpha, beta, gamma, webkitCompassHeading, webkitCompassAccuracy = 0 } = event;
  if (alpha === null || beta === null || gamma === null) return null;
  if (event.absolute) return convertBrowserOrientation({ alpha, beta, gamma });
  if (webkitCompassHeading === undefined || webkitCompassAccuracy < 0) return null;
  return convertSafariOrientation({ alpha, beta, gamma }, webkitCompassHeading);
}

export const browserOrientationSensor: OrientationSensor = {
  subscribe(listener) {
    const handleEvent = (event: CompassEvent): void => {
      const orientation = readOrientation(event);
      if (orientation) listener(orientation);
    };
    window.addEventListener(EVENT_TYPE, handleEvent);
    return () => window.removeEventListener(EVENT_TYPE, handleEvent);
  },
  requestPermission:
    needsConsent && requestConsent
      ? () =>
          requestConsent().then(
            (state) => state === 'granted',
            () => false,
          )
      : undefined,
};
