import {
  addVectors,
  convertEnuToHorizontal,
  convertHorizontalToEnu,
  getSeparationDeg,
} from '@nightdome/astronomy';
import { type LocalTimeRules, SECOND_MS, type SkyEvent } from '@nightdome/contracts';
import type { Figure } from '../../components/Figures.tsx';
import { formatAzimuth, formatDegrees, formatPercent } from '../../format/quantities.ts';
import { formatDuration, formatTime, formatTimeWithSeconds } from '../../format/time.ts';
import { t } from '../../i18n/index.ts';
import { formatEventMagnitude, getEventSpanMs } from './event-appearance.ts';

function listTimeFigures(event: SkyEvent, rules: LocalTimeRules): Figure[] {
  const spanMs = getEventSpanMs(event);
  const time = { label: t('events.time'), value: formatTimeWithSeconds(event.at, rules) };
  if (event.type === 'aurora') {
    const caption = t('events.until', { time: formatTime(event.endAt, rules) });
    return [time, { label: t('events.duration'), value: formatDuration(spanMs), caption }];
  }
  const duration = formatDuration(Math.max(spanMs / 2, SECOND_MS));
  return [{ ...time, caption: t('events.timeUncertainty', { duration }) }];
}

function listTrackFigures({ track }: SkyEvent): Figure[] {
  if (track.length < 2) return [];
  const [startEnu, endEnu] = [track[0], track[track.length - 1]].map(convertHorizontalToEnu);
  const { azimuthDeg, altitudeDeg } = convertEnuToHorizontal(addVectors(startEnu, endEnu));
  return [
    {
      label: t('events.direction'),
      value: formatAzimuth(azimuthDeg),
      caption: t('events.altitude', { angle: formatDegrees(altitudeDeg) }),
    },
    { label: t('events.length'), value: formatDegrees(getSeparationDeg(startEnu, endEnu), 1) },
  ];
}

function listMeteorFigures({ type, magnitude, track, showerName }: SkyEvent): Figure[] {
  if (type !== 'meteor' || track.length < 2) return [];
  const shower = { label: t('events.shower'), value: showerName ?? t('events.sporadic') };
  if (magnitude === null) return [shower];
  return [
    {
      label: t('events.brightness'),
      value: formatEventMagnitude(magnitude),
      caption: t('events.estimated'),
    },
    shower,
  ];
}

export function listEventFigures(event: SkyEvent, rules: LocalTimeRules): Figure[] {
  return [
    ...listTimeFigures(event, rules),
    { label: t('events.confidence'), value: formatPercent(event.confidence * 100) },
    ...listTrackFigures(event),
    ...listMeteorFigures(event),
  ];
}
