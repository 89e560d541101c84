import { SECOND_MS } from '@nightdome/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { QueryView } from '../../components/QueryView.tsx';
import { Screen } from '../../components/Screen.tsx';
import { ShareLinkButton } from '../../components/ShareLinkButton.tsx';
import { Skeleton } from '../../components/Skeleton.tsx';
import { UTC_RULES } from '../../format/time.ts';
import { useApiQuery } from '../../hooks/useApiQuery.ts';
import { useCameras } from '../../hooks/useCameras.ts';
import type { RootScreenProps } from '../../navigation/types.ts';
import { useSessionStore } from '../../stores/session-store.ts';
import { FireballDetails } from './FireballDetails.tsx';
import { formatFireballTime } from './format-fireball.ts';

/** A late camera may solve or refine the fireball while it is on screen. */
const POLL_INTERVAL_MS = 30 * SECOND_MS;

export function FireballDetailScreen({
  route,
  navigation,
}: RootScreenProps<'FireballDetail'>): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useSessionStore((session) => session.token !== null);
  const query = useApiQuery(
    isSignedIn ? 'getAccountFireball' : 'getFireball',
    { params: { id: route.params.fireballId } },
    { pollIntervalMs: POLL_INTERVAL_MS },
  );
  const ownCamera = useCameras({ isEnabled: isSignedIn }).data?.items.find(({ id }) =>
    query.data?.cameraIds.includes(id),
  );

  return (
    <Screen
      title={t('fireballs.detailTitle')}
      subtitle={query.data && formatFireballTime(query.data.at, ownCamera ?? UTC_RULES)}
      actions={
        query.data?.status === 'solved' && (
          <ShareLinkButton
            path={`/app/fireballs/${query.data.id}`}
            title={t('fireballs.detailTitle')}
          />
        )
      }
      onRefresh={query.refetch}
      isWide
    >
      <QueryView
        query={query}
        skeleton={<Skeleton height={320} rowCount={2} />}
        notFound={
          <EmptyState
            icon="fire"
            tone="neutral"
            title={t('fireballs.missing.title')}
            message={t('fireballs.missing.message')}
          >
            <Button
              label={t('fireballs.missing.action')}
              onPress={() => navigation.popTo('Fireballs')}
            />
          </EmptyState>
        }
      >
        {(fireball) => <FireballDetails fireball={fireball} />}
      </QueryView>
    </Screen>
  );
}
