import type { CodeScannerProps } from '@nightdome/mobile/platform/code-scanner.ts';
import { type ReactNode, type RefObject, useEffect, useEffectEvent } from 'react';

const VIDEO_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;

interface RearCameraVideoProps extends Pick<CodeScannerProps, 'onFailure'> {
  videoRef: RefObject<HTMLVideoElement | null>;
}

async function playRearCamera(video: HTMLVideoElement, signal: AbortSignal): Promise<void> {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment' },
  });
  const stopStream = (): void => stream.getTracks().forEach((track) => track.stop());
  if (signal.aborted) return stopStream();
  signal.addEventListener('abort', stopStream);
  video.srcObject = stream;
}

/** Requests the camera permission and covers its parent with the rear camera's picture. */
export function RearCameraVideo({ videoRef, onFailure }: RearCameraVideoProps): ReactNode {
  const reportFailure = useEffectEvent(onFailure);
  useEffect(() => {
    const controller = new AbortController();
    playRearCamera(videoRef.current!, controller.signal).catch((error: Error) =>
      reportFailure(error.name === 'NotAllowedError' ? 'denied' : 'unavailable'),
    );
    return () => controller.abort();
  }, [videoRef]);

  return <video ref={videoRef} aria-hidden autoPlay muted playsInline style={VIDEO_STYLE} />;
}
