import type { LinkingOptions, PathConfigMap } from '@react-navigation/native';
import type { RootStackParamList } from './types.ts';

const SCREEN_PATHS: Required<PathConfigMap<RootStackParamList>> = {
  SignIn: 'sign-in',
  Tabs: { screens: { Cameras: 'cameras', Live: 'live', Nights: 'nights', Events: 'events' } },
  AddCamera: 'cameras/add',
  PairCamera: 'cameras/pair',
  AppSettings: 'settings',
  CameraSettings: 'camera-settings',
  Health: 'health',
  SkyNow: 'sky-now',
  SkyView: 'sky-view',
  Satellites: 'satellites',
  Weather: 'weather',
  Readings: 'readings',
  Gallery: 'gallery',
  NightDetail: 'nights/:nightId',
  EventDetail: 'events/:eventId',
  Fireballs: 'fireballs',
  FireballDetail: 'fireballs/:fireballId',
  PublicCameras: 'public',
  PublicCamera: 'public/:slug',
};

/** Routes under /app/. `initialRouteName` gives a directly linked screen one to go back to. */
export function createLinking(isSignedIn: boolean): LinkingOptions<RootStackParamList> {
  return {
    prefixes: ['nightdome://'],
    config: {
      path: 'app',
      initialRouteName: isSignedIn ? 'Tabs' : 'SignIn',
      screens: SCREEN_PATHS,
    },
  };
}
