import type { LocalTimeRules, Night } from '@nightdome/contracts';
import type { IconName } from '../../components/Icon.tsx';
import { formatTime } from '../../format/time.ts';
import { t } from '../../i18n/index.ts';

/** Why `night` has no products. */
export function describeMissingProducts(
  night: Night,
  rules: LocalTimeRules,
  nowMs: number,
): { icon: IconName; title: string } {
  const { twilightKind, isInProgress, isUpdating, duskAt } = night;
  if (twilightKind === 'alwaysAbove') {
    return {
      icon: 'weather-sunny',
      title: t(`nights.withoutProducts.${isInProgress ? 'polarDayTonight' : 'polarDay'}`),
    };
  }
  if (isUpdating) return { icon: 'timer-sand', title: t('nights.withoutProducts.building') };
  if (duskAt && nowMs < Date.parse(duskAt)) {
    return {
      icon: 'weather-sunset-down',
      title: t('nights.withoutProducts.beforeDusk', { time: formatTime(duskAt, rules) }),
    };
  }
  return {
    icon: 'image-off-outline',
    title: t(`nights.withoutProducts.${isInProgress ? 'waiting' : 'noFrames'}`),
  };
}
