import type { FireballStatus, PublicFireball } from '@nightdome/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill, type PillProps } from '../../components/Pill.tsx';
import { Stack } from '../../components/Stack.tsx';

const STATUS_APPEARANCES: Record<FireballStatus, Pick<PillProps, 'tone' | 'icon'>> = {
  solved: { tone: 'good', icon: 'check' },
  pending: { tone: 'warning', icon: 'timer-sand' },
  insufficient: { tone: 'neutral', icon: 'minus-circle-outline' },
};

export function FireballPills({ fireball }: { fireball: PublicFireball }): ReactNode {
  const { t } = useTranslation();
  const { status, contributors, fallArea } = fireball;
  return (
    <Stack direction="row" gap="xs" isWrapping>
      <Pill label={t(`fireballs.status.${status}`)} {...STATUS_APPEARANCES[status]} />
      <Pill label={t('fireballs.row.cameraCount', { count: contributors.length })} />
      {fallArea && <Pill label={t('fireballs.row.possibleFall')} tone="violet" />}
    </Stack>
  );
}
