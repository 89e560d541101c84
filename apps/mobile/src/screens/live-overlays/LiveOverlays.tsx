import type { ReactNode } from 'react';
import type { LiveOverlaysProps } from '../live/slot-props.ts';

export function LiveOverlays(_props: LiveOverlaysProps): ReactNode {
  return null;
}
