import type { Camera, Image } from '@nightdome/contracts';

export interface CameraCardProps {
  camera: Camera;
}

export interface LiveOverlayTogglesProps {
  camera: Camera;
  /** The image on screen. */
  image: Image;
}

/** The layer covers the image exactly and is transformed with it. */
export interface LiveOverlaysProps extends LiveOverlayTogglesProps {
  /** Displayed size of the image in points, before zoom. */
  width: number;
  height: number;
  /** Zoom factor after the last gesture; divide stroke widths and font sizes by it. */
  scale: number;
}
