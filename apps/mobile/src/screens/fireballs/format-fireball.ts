import type { LocalTimeRules } from '@nightdome/contracts';
import { formatNumber } from '../../format/quantities.ts';
import { formatDate, formatTimeWithSeconds, formatUtcOffset } from '../../format/time.ts';
import { t } from '../../i18n/index.ts';

/** Names the zone, because the cameras of one fireball may be in different ones. */
export function formatFireballTime(at: string, rules: LocalTimeRules): string {
  return `${formatDate(at, rules)}, ${formatTimeWithSeconds(at, rules)} ${formatUtcOffset(at, rules)}`;
}

/** Rounds `value` at the first digit of `sigma`, which is never shown as zero. */
export function formatWithSigma(value: number, sigma: number, maxDigitCount: number): string {
  const roundedSigma = Number(Math.max(sigma, 10 ** -maxDigitCount).toPrecision(1));
  const digitCount = Math.max(0, -Math.floor(Math.log10(roundedSigma)));
  return `${formatNumber(value, digitCount)} ± ${formatNumber(roundedSigma, digitCount)}`;
}

export function formatMass(massKg: number): string {
  return massKg < 1
    ? t('fireballs.fall.grams', { mass: formatNumber(massKg * 1000) })
    : t('fireballs.fall.kilograms', { mass: formatNumber(massKg) });
}
