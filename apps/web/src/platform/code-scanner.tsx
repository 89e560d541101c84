import type { CodeScanner, CodeScannerProps } from '@nightdome/mobile/platform/code-scanner.ts';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { RearCameraVideo } from './RearCameraVideo.tsx';

const SCAN_INTERVAL_MS = 150;

function readVideoFrame(video: HTMLVideoElement, canvas: OffscreenCanvas): ImageData {
  canvas.width = video.videoWidth;
  canvas.height = video.videoHeight;
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  context.drawImage(video, 0, 0);
  return context.getImageData(0, 0, canvas.width, canvas.height);
}

/** Decodes the frames of `video` until `signal` aborts. */
async function scanCodes(
  video: HTMLVideoElement,
  onCode: (text: string) => void,
  signal: AbortSignal,
): Promise<void> {
  const { decodeQR } = await import('qr/decode.js');
  const canvas = new OffscreenCanvas(0, 0);
  while (!signal.aborted) {
    try {
      onCode(decodeQR(readVideoFrame(video, canvas)));
    } catch {
      // Thrown before the first frame, and for each frame without a readable code.
    }
    await new Promise((resolve) => setTimeout(resolve, SCAN_INTERVAL_MS));
  }
}

function BrowserCodeScanner({ onCode, onFailure }: CodeScannerProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportCode = useEffectEvent(onCode);
  const reportFailure = useEffectEvent(onFailure);

  useEffect(() => {
    const controller = new AbortController();
    scanCodes(videoRef.current!, (text) => reportCode(text), controller.signal).catch(() =>
      reportFailure('unavailable'),
    );
    return () => controller.abort();
  }, []);

  return <RearCameraVideo videoRef={videoRef} onFailure={onFailure} />;
}

export const browserCodeScanner: CodeScanner = BrowserCodeScanner;
