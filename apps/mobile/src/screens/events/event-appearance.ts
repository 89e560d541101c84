import type { EventType, SkyEvent } from '@nightdome/contracts';
import type { Tone } from '@nightdome/design-tokens';
import type { IconName } from '../../components/Icon.tsx';
import { formatNumber } from '../../format/quantities.ts';
import { formatDuration } from '../../format/time.ts';
import { t } from '../../i18n/index.ts';

export type EventKind = EventType | 'fireball';

export const EVENT_ICONS = {
  meteor: 'star-shooting-outline',
  fireball: 'fire',
  aurora: 'aurora',
  lightning: 'lightning-bolt-outline',
  satellite: 'satellite-variant',
  aircraft: 'airplane',
} as const satisfies Record<EventKind, IconName>;

export const EVENT_TONES: Record<EventKind, Tone> = {
  meteor: 'accent',
  fireball: 'warning',
  aurora: 'good',
  lightning: 'violet',
  satellite: 'neutral',
  aircraft: 'neutral',
};

export function getEventKind({ type, fireballId }: SkyEvent): EventKind {
  return fireballId === null ? type : 'fireball';
}

export function getEventSpanMs({ startAt, endAt }: SkyEvent): number {
  return Date.parse(endAt) - Date.parse(startAt);
}

export function formatEventMagnitude(magnitude: number): string {
  return t('events.magnitude', { value: formatNumber(magnitude, 1) });
}

/** The one fact that sets the event apart from others of its type; empty when there is none. */
export function summarizeEvent(event: SkyEvent): string {
  const { type, objectName, magnitude, showerName } = event;
  if (type === 'satellite' || type === 'aircraft') {
    return objectName ? t('events.identified', { name: objectName }) : t('events.notIdentified');
  }
  if (type === 'aurora') return formatDuration(getEventSpanMs(event));
  if (type === 'lightning') return '';
  return [showerName, magnitude !== null && formatEventMagnitude(magnitude)]
    .filter(Boolean)
    .join(' · ');
}
