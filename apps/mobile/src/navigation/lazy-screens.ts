import { createLazyComponent } from './create-lazy-component.tsx';

export const AddCameraScreen = createLazyComponent(
  async () => (await import('../screens/add-camera/AddCameraScreen.tsx')).AddCameraScreen,
);
export const AppSettingsScreen = createLazyComponent(
  async () => (await import('../screens/app-settings/AppSettingsScreen.tsx')).AppSettingsScreen,
);
export const CameraSettingsScreen = createLazyComponent(
  async () =>
    (await import('../screens/camera-settings/CameraSettingsScreen.tsx')).CameraSettingsScreen,
);
export const EventDetailScreen = createLazyComponent(
  async () => (await import('../screens/events/EventDetailScreen.tsx')).EventDetailScreen,
);
export const EventsScreen = createLazyComponent(
  async () => (await import('../screens/events/EventsScreen.tsx')).EventsScreen,
);
export const FireballDetailScreen = createLazyComponent(
  async () => (await import('../screens/fireballs/FireballDetailScreen.tsx')).FireballDetailScreen,
);
export const FireballsScreen = createLazyComponent(
  async () => (await import('../screens/fireballs/FireballsScreen.tsx')).FireballsScreen,
);
export const GalleryScreen = createLazyComponent(
  async () => (await import('../screens/gallery/GalleryScreen.tsx')).GalleryScreen,
);
export const HealthScreen = createLazyComponent(
  async () => (await import('../screens/health/HealthScreen.tsx')).HealthScreen,
);
export const NightDetailScreen = createLazyComponent(
  async () => (await import('../screens/nights/NightDetailScreen.tsx')).NightDetailScreen,
);
export const NightsScreen = createLazyComponent(
  async () => (await import('../screens/nights/NightsScreen.tsx')).NightsScreen,
);
export const PairCameraScreen = createLazyComponent(
  async () => (await import('../screens/pairing/PairCameraScreen.tsx')).PairCameraScreen,
);
export const PublicCameraScreen = createLazyComponent(
  async () => (await import('../screens/public/PublicCameraScreen.tsx')).PublicCameraScreen,
);
export const PublicCamerasScreen = createLazyComponent(
  async () => (await import('../screens/public/PublicCamerasScreen.tsx')).PublicCamerasScreen,
);
export const ReadingsScreen = createLazyComponent(
  async () => (await import('../screens/readings/ReadingsScreen.tsx')).ReadingsScreen,
);
export const SatellitesScreen = createLazyComponent(
  async () => (await import('../screens/satellites/SatellitesScreen.tsx')).SatellitesScreen,
);
export const SignInScreen = createLazyComponent(
  async () => (await import('../screens/sign-in/SignInScreen.tsx')).SignInScreen,
);
export const SkyNowScreen = createLazyComponent(
  async () => (await import('../screens/sky-now/SkyNowScreen.tsx')).SkyNowScreen,
);
export const SkyViewScreen = createLazyComponent(
  async () => (await import('../screens/sky-view/SkyViewScreen.tsx')).SkyViewScreen,
);
export const UploadSettingsScreen = createLazyComponent(
  async () =>
    (await import('../screens/camera-settings/UploadSettingsScreen.tsx')).UploadSettingsScreen,
);
export const WeatherScreen = createLazyComponent(
  async () => (await import('../screens/weather/WeatherScreen.tsx')).WeatherScreen,
);
