import {
  ASTRONOMICAL_TWILIGHT_ALTITUDE_DEG,
  CIVIL_TWILIGHT_ALTITUDE_DEG,
  getBodyDirection,
} from '@nightdome/astronomy';
import type { CalibrationDiagnosis, HealthIssue, Site, SkyNow } from '@nightdome/contracts';
import { formatDegrees } from '../../format/quantities.ts';
import { t } from '../../i18n/index.ts';
import { MAX_CLEAR_CLOUD_PCT } from './sky-grades.ts';

/** Why a value that needs stars is missing. */
export function explainMissingValue({ sunAltitudeDeg }: SkyNow): string {
  const isDaylight = sunAltitudeDeg !== null && sunAltitudeDeg > CIVIL_TWILIGHT_ALTITUDE_DEG;
  return t(isDaylight ? 'skyNow.missing.daylight' : 'skyNow.missing.noStars');
}

/** What changes the measured brightness besides light pollution, which alone defines the class. */
export function findBrightnessInfluence(
  { measuredAt, sunAltitudeDeg, cloudPct }: SkyNow,
  site: Site,
): 'twilight' | 'moon' | 'cloud' | null {
  if (measuredAt === null || sunAltitudeDeg === null) return null;
  if (sunAltitudeDeg > ASTRONOMICAL_TWILIGHT_ALTITUDE_DEG) return 'twilight';
  if (getBodyDirection('Moon', site, Date.parse(measuredAt)).altitudeDeg > 0) return 'moon';
  return cloudPct !== null && cloudPct > MAX_CLEAR_CLOUD_PCT ? 'cloud' : null;
}

export function describeDiagnosis(diagnosis: CalibrationDiagnosis): HealthIssue {
  switch (diagnosis.code) {
    case 'longitudeFlipped':
      return { code: 'LONGITUDE_FLIPPED', hint: t('skyNow.diagnosis.longitudeFlipped') };
    case 'latitudeFlipped':
      return { code: 'LATITUDE_FLIPPED', hint: t('skyNow.diagnosis.latitudeFlipped') };
    case 'clockOffset': {
      const key = diagnosis.offsetHours > 0 ? 'clockAhead' : 'clockBehind';
      const hours = Math.abs(diagnosis.offsetHours);
      return { code: 'CLOCK_HOURS_OFFSET', hint: t(`skyNow.diagnosis.${key}`, { hours }) };
    }
    case 'cameraMoved': {
      const angle = formatDegrees(diagnosis.shiftDeg, 1);
      return { code: 'CAMERA_MOVED', hint: t('skyNow.diagnosis.cameraMoved', { angle }) };
    }
  }
}
