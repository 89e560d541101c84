import { HOUR_MS, MINUTE_MS, type VisiblePass } from '@nightdome/contracts';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { Stack } from '../../components/Stack.tsx';
import { Text } from '../../components/Text.tsx';
import { formatDuration, formatTime } from '../../format/time.ts';
import { useNowMs } from '../../hooks/useNowMs.ts';
import { hasPassEnded, isBrightPass } from './pass-selection.ts';
import { PassCard } from './PassCard.tsx';
import type { SegmentProps } from './segment-props.ts';

interface PassSectionProps extends Pick<SegmentProps, 'camera'> {
  title: string;
  passes: VisiblePass[];
  nowMs: number;
}

function PassSection({ title, passes, camera, nowMs }: PassSectionProps): ReactNode {
  const { t } = useTranslation();
  if (passes.length === 0) return null;

  const formatCountdown = (pass: VisiblePass): string | undefined => {
    const delayMs = Math.ceil((Date.parse(pass.visibleStartAt) - nowMs) / MINUTE_MS) * MINUTE_MS;
    if (delayMs > HOUR_MS || hasPassEnded(pass, nowMs)) return undefined;
    return delayMs > 0
      ? t('satellites.passes.startsIn', { duration: formatDuration(delayMs) })
      : t('satellites.passes.visibleNow');
  };
  return (
    <Stack>
      <Text variant="label" color="textSecondary" isHeading>
        {title}
      </Text>
      {passes.map((pass) => (
        <PassCard
          key={`${pass.noradId} ${pass.startAt}`}
          camera={camera}
          pass={pass}
          countdown={formatCountdown(pass)}
        />
      ))}
    </Stack>
  );
}

export function PassesSegment({ camera, overview }: SegmentProps): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const [isBrightOnly, setIsBrightOnly] = useState(false);
  const { passes, duskAt, dawnAt, twilightKind } = overview;

  if (twilightKind === 'alwaysAbove') {
    return (
      <EmptyState
        icon="white-balance-sunny"
        tone="warning"
        title={t('satellites.passes.polarDayTitle')}
        message={t('satellites.passes.polarDayMessage')}
      />
    );
  }
  if (passes.length === 0) {
    return (
      <EmptyState
        icon="weather-night"
        title={t('satellites.passes.emptyTitle')}
        message={t('satellites.passes.emptyMessage')}
      />
    );
  }

  const brightPasses = passes.filter(isBrightPass);
  const hasFilter = brightPasses.length > 0 && brightPasses.length < passes.length;
  const shownPasses = hasFilter && isBrightOnly ? brightPasses : passes;
  return (
    <>
      {hasFilter && (
        <Stack
          direction="row"
          gap="sm"
          role="radiogroup"
          aria-label={t('satellites.passes.filterLabel')}
        >
          <Chip
            role="radio"
            label={t('satellites.passes.allFilter', { total: passes.length })}
            isSelected={!isBrightOnly}
            onPress={() => setIsBrightOnly(false)}
          />
          <Chip
            role="radio"
            icon="star-four-points"
            label={t('satellites.passes.brightFilter', { total: brightPasses.length })}
            isSelected={isBrightOnly}
            onPress={() => setIsBrightOnly(true)}
          />
        </Stack>
      )}
      <PassSection
        title={t('satellites.passes.upcoming')}
        passes={shownPasses.filter((pass) => !hasPassEnded(pass, nowMs))}
        camera={camera}
        nowMs={nowMs}
      />
      <PassSection
        title={t('satellites.passes.earlier')}
        passes={shownPasses.filter((pass) => hasPassEnded(pass, nowMs))}
        camera={camera}
        nowMs={nowMs}
      />
      <Text variant="caption" isCentered>
        {duskAt &&
          dawnAt &&
          `${t('satellites.passes.darkness', { dusk: formatTime(duskAt, camera), dawn: formatTime(dawnAt, camera) })} `}
        {t('satellites.passes.footer')}
      </Text>
    </>
  );
}
