/** A decoded image: interleaved grey or RGB samples in row order, 8 or 16 bits each. */
export interface Frame {
  width: number;
  height: number;
  channelCount: 1 | 3;
  pixels: Uint8Array | Uint16Array;
}

/** Per-pixel maximum over the subframes whose mean is the published frame. */
export interface PeakStack {
  /** Same size as the mean frame. */
  maximum: Frame;
  /** For each pixel, the index of the subframe with the highest luminance. */
  subframeIndices: Uint16Array;
  /** Start of each subframe's exposure, in Unix milliseconds. */
  subframeStartsMs: number[];
  subframeExposureMs: number;
}
