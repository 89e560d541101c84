import type { ComponentType } from 'react';

export type ScannerFailure = 'denied' | 'unavailable';

export interface CodeScannerProps {
  /** Called repeatedly while a QR code is in view. */
  onCode: (text: string) => void;
  onFailure: (failure: ScannerFailure) => void;
}

/** Asks for the camera permission and fills its parent with the rear camera's picture. */
export type CodeScanner = ComponentType<CodeScannerProps>;
