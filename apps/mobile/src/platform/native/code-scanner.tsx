import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCodeScanner } from 'react-native-vision-camera';
import type { CodeScanner, CodeScannerProps } from '../code-scanner.ts';
import { useRearCamera } from './useRearCamera.ts';

function NativeCodeScanner({ onCode, onFailure }: CodeScannerProps): ReactNode {
  const device = useRearCamera(onFailure);
  const codeScanner = useCodeScanner({
    codeTypes: ['qr'],
    onCodeScanned: (codes) => codes.forEach(({ value }) => value && onCode(value)),
  });
  if (!device) return null;
  return (
    <Camera
      isActive
      device={device}
      codeScanner={codeScanner}
      // Red-light blending cannot reach the default SurfaceView.
      androidPreviewViewType="texture-view"
      onError={() => onFailure('unavailable')}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const nativeCodeScanner: CodeScanner = NativeCodeScanner;
