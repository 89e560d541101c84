import {
  convertDiagonalFieldOfView,
  DEFAULT_PREVIEW_GEOMETRY,
  type PreviewGeometry,
} from '@nightdome/astronomy';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  Camera,
  type CameraDeviceFormat,
  type Orientation,
  useCameraFormat,
} from 'react-native-vision-camera';
import type { CameraPreview, CameraPreviewProps } from '../camera-preview.ts';
import { useRearCamera } from './useRearCamera.ts';

const SCREEN_ROTATIONS_DEG: Record<Orientation, number> = {
  portrait: 0,
  'landscape-right': 90,
  'portrait-upside-down': 180,
  'landscape-left': 270,
};

/** Android reports the sensor's diagonal field of view, or 0; iOS that of the longer side. */
function getFormatGeometry(format: CameraDeviceFormat | undefined): Partial<PreviewGeometry> {
  if (!format?.fieldOfView) return {};
  const { fieldOfView, videoWidth, videoHeight } = format;
  return {
    fieldOfViewDeg: Platform.OS === 'ios' ? fieldOfView : convertDiagonalFieldOfView(fieldOfView),
    aspectRatio: Math.max(videoWidth / videoHeight, videoHeight / videoWidth),
  };
}

function NativeCameraPreview({ onGeometry, onFailure }: CameraPreviewProps): ReactNode {
  const device = useRearCamera(onFailure);
  const format = useCameraFormat(device, [
    { videoAspectRatio: DEFAULT_PREVIEW_GEOMETRY.aspectRatio },
    { videoResolution: { width: 1440, height: 1080 } },
  ]);
  const [orientation, setOrientation] = useState<Orientation>('portrait');
  const reportGeometry = useEffectEvent(onGeometry);
  useEffect(() => {
    reportGeometry({
      ...getFormatGeometry(format),
      screenRotationDeg: SCREEN_ROTATIONS_DEG[orientation],
    });
  }, [format, orientation]);

  if (!device) return null;
  return (
    <Camera
      isActive
      device={device}
      format={format}
      resizeMode="cover"
      // Red-light blending cannot reach the default SurfaceView.
      androidPreviewViewType="texture-view"
      onPreviewOrientationChanged={setOrientation}
      onError={() => onFailure('unavailable')}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const nativeCameraPreview: CameraPreview = NativeCameraPreview;
