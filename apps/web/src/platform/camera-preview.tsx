import type {
  CameraPreview,
  CameraPreviewProps,
} from '@nightdome/mobile/platform/camera-preview.ts';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { RearCameraVideo } from './RearCameraVideo.tsx';

/** Browsers do not expose the camera's field of view, so none is reported. */
function BrowserCameraPreview({ onGeometry, onFailure }: CameraPreviewProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportGeometry = useEffectEvent(onGeometry);

  useEffect(() => {
    const video = videoRef.current!;
    const measureVideo = (): void => {
      const { videoWidth: width, videoHeight: height } = video;
      reportGeometry({
        screenRotationDeg: screen.orientation.angle,
        ...(width > 0 && { aspectRatio: Math.max(width / height, height / width) }),
      });
    };
    const controller = new AbortController();
    video.addEventListener('resize', measureVideo, { signal: controller.signal });
    screen.orientation.addEventListener('change', measureVideo, { signal: controller.signal });
    measureVideo();
    return () => controller.abort();
  }, []);

  return <RearCameraVideo videoRef={videoRef} onFailure={onFailure} />;
}

export const browserCameraPreview: CameraPreview = BrowserCameraPreview;
