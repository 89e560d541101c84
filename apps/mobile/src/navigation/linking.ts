import {
  getStateFromPath,
  type LinkingOptions,
  type PathConfigMap,
} from '@react-navigation/native';
import type { RootStackParamList } from './types.ts';

const SCREEN_PATHS: Required<PathConfigMap<RootStackParamList>> = {
  SignIn: 'sign-in',
  Tabs: { screens: { Cameras: 'cameras', Live: 'live', Nights: 'nights', Events: 'events' } },
  AddCamera: 'cameras/add',
  PairCamera: 'cameras/pair',
  AppSettings: 'settings',
  CameraSettings: 'camera-settings',
  UploadSettings: 'camera-settings/upload',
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

const PUBLIC_ROUTE_NAMES = ['Fireballs', 'FireballDetail', 'PublicCameras', 'PublicCamera'];

/** Without a session, a public screen goes back to Sign-in. A private link keeps its full state. */
const getVisitorStateFromPath: typeof getStateFromPath = (path, config) => {
  const state = getStateFromPath(path, config);
  const route = state?.routes.at(-1);
  return route && PUBLIC_ROUTE_NAMES.includes(route.name)
    ? { index: 1, routes: [{ name: 'SignIn' }, route] }
    : state;
};

/** Routes under /app/. `initialRouteName` gives a directly linked screen one to go back to. */
export function createLinking(isSignedIn: boolean): LinkingOptions<RootStackParamList> {
  return {
    prefixes: ['nightdome://'],
    config: { path: 'app', initialRouteName: 'Tabs', screens: SCREEN_PATHS },
    getStateFromPath: isSignedIn ? getStateFromPath : getVisitorStateFromPath,
  };
}
