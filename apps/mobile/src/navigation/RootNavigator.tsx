import { createStackNavigator } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import * as screens from './lazy-screens.ts';
import { renderScreenBoundary } from './ScreenBoundary.tsx';
import { TabNavigator } from './TabNavigator.tsx';
import type { RootStackParamList } from './types.ts';

const Stack = createStackNavigator<RootStackParamList>();

// Without `flex`, a card in the browser grows with its content and the whole document scrolls.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

export function RootNavigator({ isSignedIn }: { isSignedIn: boolean }): ReactNode {
  return (
    <Stack.Navigator
      screenOptions={SCREEN_OPTIONS}
      screenLayout={renderScreenBoundary}
      // Opens a private link after the sign-in that it required.
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
    >
      {isSignedIn ? (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="AddCamera" component={screens.AddCameraScreen} />
          <Stack.Screen name="PairCamera" component={screens.PairCameraScreen} />
          <Stack.Screen name="AppSettings" component={screens.AppSettingsScreen} />
          <Stack.Screen name="CameraSettings" component={screens.CameraSettingsScreen} />
          <Stack.Screen name="UploadSettings" component={screens.UploadSettingsScreen} />
          <Stack.Screen name="Health" component={screens.HealthScreen} />
          <Stack.Screen name="SkyNow" component={screens.SkyNowScreen} />
          <Stack.Screen name="SkyView" component={screens.SkyViewScreen} />
          <Stack.Screen name="Satellites" component={screens.SatellitesScreen} />
          <Stack.Screen name="Weather" component={screens.WeatherScreen} />
          <Stack.Screen name="Readings" component={screens.ReadingsScreen} />
          <Stack.Screen name="Gallery" component={screens.GalleryScreen} />
          <Stack.Screen name="NightDetail" component={screens.NightDetailScreen} />
          <Stack.Screen name="EventDetail" component={screens.EventDetailScreen} />
        </Stack.Group>
      ) : (
        <Stack.Screen name="SignIn" component={screens.SignInScreen} />
      )}
      <Stack.Group navigationKey={isSignedIn ? 'user' : 'visitor'}>
        <Stack.Screen name="Fireballs" component={screens.FireballsScreen} />
        <Stack.Screen name="FireballDetail" component={screens.FireballDetailScreen} />
        <Stack.Screen name="PublicCameras" component={screens.PublicCamerasScreen} />
        <Stack.Screen name="PublicCamera" component={screens.PublicCameraScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
