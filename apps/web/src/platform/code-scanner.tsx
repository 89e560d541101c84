import type { CodeScanner, CodeScannerProps } from '@nightdome/mobile/platform/code-scanner.ts';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';

const SCAN_INTERVAL_MS = 150;
const VIDEO_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;

function readVideoFrame(video: HTMLVideoElement, canvas: OffscreenCanvas): ImageData {
  canvas.width = video.videoWidth;
  canvas.height = video.videoHeight;
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  context.drawImage(video, 0, 0);
  return context.getImageData(0, 0, canvas.width, canvas.height);
}

/** Shows the rear camera in `video` and decodes it until `signal` aborts. */
async function scanCodes(
  video: HTMLVideoElement,
  onCode: (text: string) => void,
  signal: AbortSignal,
): Promise<void> {
  const { decodeQR } = await import('qr/decode.js');
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment' },
  });
  const canvas = new OffscreenCanvas(0, 0);
  if (!signal.aborted) video.srcObject = stream;
  while (!signal.aborted) {
    try {
      onCode(decodeQR(readVideoFrame(video, canvas)));
    } catch {
      // Thrown before the first frame, and for each frame without a readable code.
    }
    await new Promise((resolve) => setTimeout(resolve, SCAN_INTERVAL_MS));
  }
  stream.getTracks().forEach((track) => track.stop());
}

function BrowserCodeScanner({ onCode, onFailure }: CodeScannerProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportCode = useEffectEvent(onCode);
  const reportFailure = useEffectEvent(onFailure);

  useEffect(() => {
    const controller = new AbortController();
    scanCodes(videoRef.current!, (text) => reportCode(text), controller.signal).catch(
      (error: Error) => reportFailure(error.name === 'NotAllowedError' ? 'denied' : 'unavailable'),
    );
    return () => controller.abort();
  }, []);

  return <video ref={videoRef} aria-hidden autoPlay muted playsInline style={VIDEO_STYLE} />;
}

export const browserCodeScanner: CodeScanner = BrowserCodeScanner;
