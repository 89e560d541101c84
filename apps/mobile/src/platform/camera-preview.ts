import type { PreviewGeometry } from '@nightdome/astronomy';
import type { ComponentType } from 'react';
import type { CodeScannerProps } from './code-scanner.ts';

export interface CameraPreviewProps extends Pick<CodeScannerProps, 'onFailure'> {
  /** Reports the values that the platform knows, initially and after each change. */
  onGeometry: (geometry: Partial<PreviewGeometry>) => void;
}

/** Asks for the camera permission and covers its parent with the rear camera's picture. */
export type CameraPreview = ComponentType<CameraPreviewProps>;
