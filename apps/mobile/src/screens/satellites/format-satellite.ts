import { formatNumber } from '../../format/quantities.ts';
import { t } from '../../i18n/index.ts';

export function formatMagnitude(mag: number | null): string | null {
  return mag === null ? null : t('satellites.magnitude', { value: formatNumber(mag, 1) });
}

export function joinDetails(...details: (string | null | false)[]): string {
  return details.filter(Boolean).join(' · ');
}
