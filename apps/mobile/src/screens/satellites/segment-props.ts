import type { Camera, SatelliteOverview } from '@nightdome/contracts';

export interface SegmentProps {
  camera: Camera;
  overview: SatelliteOverview;
}
