import { MINUTE_MS } from '@nightdome/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.tsx';
import { IconTile } from '../../components/IconTile.tsx';
import { Pill } from '../../components/Pill.tsx';
import { Skeleton } from '../../components/Skeleton.tsx';
import { Stack } from '../../components/Stack.tsx';
import { Text } from '../../components/Text.tsx';
import { formatNumber } from '../../format/quantities.ts';
import { formatNightDate } from '../../format/time.ts';
import { useApiQuery } from '../../hooks/useApiQuery.ts';
import { EVENT_ICONS } from './event-appearance.ts';

/** Reserved while loading, so that the filters below do not move under the user's finger. */
const CARD_HEIGHT = 122;

export function MeteorCountCard({ cameraId }: { cameraId: string }): ReactNode {
  const { t } = useTranslation();
  const { data, isPending } = useApiQuery(
    'getEventSummary',
    { params: { id: cameraId } },
    { pollIntervalMs: MINUTE_MS },
  );
  if (isPending) return <Skeleton height={CARD_HEIGHT} />;
  if (!data?.latestNight) return null;
  const { date, counts } = data.latestNight;
  const overflightCount = counts.satellite + counts.aircraft;
  return (
    <Card>
      <Stack direction="row">
        <Stack gap="xxs" isFlexible>
          <Text variant="caption">{formatNightDate(date)}</Text>
          <Text variant="pageTitle">{t('events.meteorCount', { count: counts.meteor })}</Text>
        </Stack>
        <IconTile icon={EVENT_ICONS.meteor} size={54} />
      </Stack>
      <Stack direction="row" gap="sm" isWrapping>
        <Pill
          tone="accent"
          label={t('events.totalMeteors', { total: formatNumber(data.total.meteor) })}
        />
        {overflightCount > 0 && <Pill label={t('events.notCounted', { count: overflightCount })} />}
      </Stack>
    </Card>
  );
}
