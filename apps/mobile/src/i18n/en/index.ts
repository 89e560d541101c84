import { addCamera } from './add-camera.ts';
import { appSettings } from './app-settings.ts';
import { cameraSettings } from './camera-settings.ts';
import { cameras } from './cameras.ts';
import { common } from './common.ts';
import { errors } from './errors.ts';
import { events } from './events.ts';
import { fireballs } from './fireballs.ts';
import { gallery } from './gallery.ts';
import { health } from './health.ts';
import { live } from './live.ts';
import { liveOverlays } from './live-overlays.ts';
import { location } from './location.ts';
import { nights } from './nights.ts';
import { notifications } from './notifications.ts';
import { pairing } from './pairing.ts';
import { publicPages } from './public-pages.ts';
import { readings } from './readings.ts';
import { satellites } from './satellites.ts';
import { signIn } from './sign-in.ts';
import { skyNow } from './sky-now.ts';
import { skyView } from './sky-view.ts';
import { weather } from './weather.ts';

export const en = {
  addCamera,
  appSettings,
  cameraSettings,
  cameras,
  common,
  errors,
  events,
  fireballs,
  gallery,
  health,
  live,
  liveOverlays,
  location,
  nights,
  notifications,
  pairing,
  publicPages,
  readings,
  satellites,
  signIn,
  skyNow,
  skyView,
  weather,
};
