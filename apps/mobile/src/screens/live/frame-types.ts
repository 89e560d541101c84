import type { Camera, Image, LocalTimeRules } from '@nightdome/contracts';
import type { ElementSize } from '../../hooks/useElementSize.ts';

/** The fields that an owner's image and a public one share. */
export type FrameImage = Pick<
  Image,
  'url' | 'width' | 'height' | 'takenAt' | 'exposureMs' | 'gain'
>;

/** The fields that an owner's camera and a public one share. */
export interface FrameCamera
  extends LocalTimeRules, Pick<Camera, 'name' | 'status' | 'lastSeenAt'> {
  latestImage: Pick<Image, 'windowEndAt'> | null;
}

export interface OverlayViewport extends ElementSize {
  scale: number;
}
