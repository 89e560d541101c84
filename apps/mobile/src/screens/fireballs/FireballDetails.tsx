import type { PublicFireball } from '@nightdome/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/Group.tsx';
import { Notice } from '../../components/Notice.tsx';
import { Stack } from '../../components/Stack.tsx';
import { useIsDesktop } from '../../hooks/useIsDesktop.ts';
import { ContributorRow } from './ContributorRow.tsx';
import { FallCard } from './FallCard.tsx';
import { FireballMapCard } from './FireballMapCard.tsx';
import { FireballPills } from './FireballPills.tsx';
import { FlightCard } from './FlightCard.tsx';
import { HeightProfileCard } from './HeightProfileCard.tsx';
import { OrbitCard } from './OrbitCard.tsx';

export function FireballDetails({ fireball }: { fireball: PublicFireball }): ReactNode {
  const { t } = useTranslation();
  const isDesktop = useIsDesktop();
  const { status, reason, track, fallArea, orbit, uncertainty, contributors } = fireball;
  return (
    <>
      <FireballPills fireball={fireball} />
      <Stack
        direction={isDesktop ? 'row' : undefined}
        align={isDesktop ? 'flex-start' : undefined}
        gap="lg"
      >
        <Stack gap="lg" isFlexible={isDesktop}>
          {status === 'solved' ? (
            <>
              <FireballMapCard fireball={fireball} />
              <FlightCard fireball={fireball} />
              <HeightProfileCard track={track} />
              {fallArea && <FallCard fireball={fireball} />}
            </>
          ) : (
            <Notice
              icon="fire"
              tone="warning"
              title={t(`fireballs.unsolved.${status}`)}
              message={t(`fireballs.unsolved.${reason ?? 'singleCamera'}`)}
            />
          )}
        </Stack>
        <Stack gap="lg" isFlexible={isDesktop}>
          {orbit && uncertainty?.orbit && <OrbitCard orbit={orbit} sigmas={uncertainty.orbit} />}
          <Group title={t('fireballs.contributors.title')}>
            {contributors.map((contributor, index) => (
              <ContributorRow key={contributor.camera?.id ?? index} contributor={contributor} />
            ))}
          </Group>
        </Stack>
      </Stack>
    </>
  );
}
