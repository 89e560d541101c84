import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCameraPermission,
  useCodeScanner,
} from 'react-native-vision-camera';
import type { CodeScanner, CodeScannerProps } from '../code-scanner.ts';

function NativeCodeScanner({ onCode, onFailure }: CodeScannerProps): ReactNode {
  const { hasPermission, requestPermission } = useCameraPermission();
  const device = useCameraDevice('back');
  const codeScanner = useCodeScanner({
    codeTypes: ['qr'],
    onCodeScanned: (codes) => codes.forEach(({ value }) => value && onCode(value)),
  });
  const reportFailure = useEffectEvent(onFailure);

  useEffect(() => {
    if (!hasPermission) {
      void requestPermission().then((isGranted) => isGranted || reportFailure('denied'));
    } else if (!device) {
      reportFailure('unavailable');
    }
  }, [hasPermission, requestPermission, device]);

  if (!hasPermission || !device) return null;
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
