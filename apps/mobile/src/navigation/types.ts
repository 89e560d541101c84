import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

export type TabParamList = {
  Cameras: undefined;
  Live: undefined;
  Nights: undefined;
  Events: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AddCamera: undefined;
  /** With `cameraId`, resumes the pairing of that camera or changes its Wi-Fi. */
  PairCamera: { cameraId?: string } | undefined;
  AppSettings: undefined;
  CameraSettings: undefined;
  UploadSettings: undefined;
  Health: undefined;
  SkyNow: undefined;
  SkyView: undefined;
  Satellites: undefined;
  Weather: undefined;
  Readings: undefined;
  Gallery: undefined;
  NightDetail: { nightId: string };
  EventDetail: { eventId: string };
  Fireballs: undefined;
  FireballDetail: { fireballId: string };
  PublicCameras: undefined;
  PublicCamera: { slug: string };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's augmentation point.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
    interface RootParamList extends RootStackParamList {}
  }
}
