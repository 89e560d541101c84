import {
  type Health,
  HEALTH_ISSUE_CHECKS,
  type HealthCheck,
  SECOND_MS,
  type Units,
} from '@nightdome/contracts';
import type { IconName } from '../../components/Icon.tsx';
import type { RowProps } from '../../components/Row.tsx';
import { formatNumber, formatTemperature } from '../../format/quantities.ts';
import { formatAge, formatDuration } from '../../format/time.ts';
import { t } from '../../i18n/index.ts';

/** A smaller offset is below the resolution of the display. */
const MIN_DISPLAYED_OFFSET_MS = 100;
const MEGABYTES_PER_GIGABYTE = 1024;

/** In display order. */
const CHECK_ICONS: Record<HealthCheck | 'uptime', IconName> = {
  connection: 'access-point-network',
  upload: 'cloud-upload-outline',
  capture: 'camera-iris',
  cpu: 'thermometer',
  disk: 'micro-sd',
  uptime: 'timer-outline',
  heater: 'heat-wave',
  power: 'power-plug-outline',
  sensor: 'water-percent',
  clock: 'clock-outline',
  alignment: 'star-four-points-outline',
};
type CheckName = keyof typeof CHECK_ICONS;

function formatClockOffset(offsetMs: number): string {
  if (Math.abs(offsetMs) < MIN_DISPLAYED_OFFSET_MS) return t('health.values.clockExact');
  const duration = formatDuration(Math.abs(offsetMs));
  return t(offsetMs > 0 ? 'health.values.clockFast' : 'health.values.clockSlow', { duration });
}

/** A value that the camera does not report is false. */
function formatBoardValues(
  health: Health,
  units: Units,
): Partial<Record<CheckName, string | false>> {
  const { diskFreeMb, uptimeS, dewHeaterOn, isNightMode, isUndervoltage, clockOffsetMs } = health;
  const heaterState = dewHeaterOn ? 'heaterOn' : 'heaterOff';
  return {
    capture: isNightMode !== null && t(`health.values.${isNightMode ? 'nightMode' : 'dayMode'}`),
    cpu: health.cpuTempC !== null && formatTemperature(health.cpuTempC, units),
    disk:
      diskFreeMb !== null &&
      t('health.values.gigabytes', { size: formatNumber(diskFreeMb / MEGABYTES_PER_GIGABYTE, 1) }),
    uptime: uptimeS !== null && formatDuration(uptimeS * SECOND_MS),
    heater:
      uptimeS !== null && t(`health.values.${dewHeaterOn === null ? 'heaterAbsent' : heaterState}`),
    power:
      isUndervoltage !== null && t(`health.values.${isUndervoltage ? 'powerLow' : 'powerGood'}`),
    clock: clockOffsetMs !== null && formatClockOffset(clockOffsetMs),
  };
}

/** One row for each check that has a value or fails. */
export function listCheckRows(health: Health, units: Units, nowMs: number): RowProps[] {
  const { lastSeenAt } = health;
  const failingChecks = new Set<CheckName>(
    health.issues.map(({ code }) => HEALTH_ISSUE_CHECKS[code]),
  );
  const values = {
    ...formatBoardValues(health, units),
    connection: lastSeenAt
      ? t('health.values.seen', { age: formatAge(lastSeenAt, nowMs) })
      : t('health.values.never'),
    upload: health.lastUploadAt ? formatAge(health.lastUploadAt, nowMs) : t('health.values.never'),
    alignment: t(`health.values.${health.isCalibrated ? 'calibrated' : 'notCalibrated'}`),
    ...(failingChecks.has('capture') && { capture: t('health.values.stopped') }),
    ...(failingChecks.has('sensor') && { sensor: t('health.values.noReading') }),
  };
  return (Object.keys(CHECK_ICONS) as CheckName[])
    .filter((name) => values[name] || failingChecks.has(name))
    .map((name) => ({
      title: t(`health.checks.${name}`),
      icon: CHECK_ICONS[name],
      value: values[name] || undefined,
      ...(failingChecks.has(name) && { tone: 'warning', caption: t('health.needsAttention') }),
    }));
}
