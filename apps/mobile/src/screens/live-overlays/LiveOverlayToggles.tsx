import type { ReactNode } from 'react';
import type { LiveOverlayTogglesProps } from '../live/slot-props.ts';

export function LiveOverlayToggles(_props: LiveOverlayTogglesProps): ReactNode {
  return null;
}
