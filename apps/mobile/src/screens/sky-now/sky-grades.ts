import { scaleThreshold } from 'd3-scale';

/** Photometry cannot tell the two city classes apart. */
export const BORTLE_CLASSES = ['1', '2', '3', '4', '5', '6', '7', '8–9'] as const;
export type BortleClass = (typeof BORTLE_CLASSES)[number];
const CLOUD_GRADES = ['clear', 'mostlyClear', 'partlyCloudy', 'mostlyCloudy', 'overcast'] as const;
const SHARPNESS_GRADES = ['sharp', 'soft', 'blurred'] as const;

/** Above this cover, cloud changes the brightness near the zenith. */
export const MAX_CLEAR_CLOUD_PCT = 25;

/** By zenith brightness in mag/arcsec², with the customary sky quality meter limits. */
export const getBortleClass = scaleThreshold<number, BortleClass>(
  [18, 18.5, 19.25, 20.3, 21.3, 21.6, 21.76],
  [...BORTLE_CLASSES].reverse(),
);

/** By cloud cover in percent. The middle limits are those of the weather verdict. */
export const getCloudGrade = scaleThreshold<number, (typeof CLOUD_GRADES)[number]>(
  [10, MAX_CLEAR_CLOUD_PCT, 60, 90],
  CLOUD_GRADES,
);

/** By FWHM in pixels. A focused all-sky lens gives 2 to 3. */
export const getSharpnessGrade = scaleThreshold<number, (typeof SHARPNESS_GRADES)[number]>(
  [3.5, 5.5],
  SHARPNESS_GRADES,
);
