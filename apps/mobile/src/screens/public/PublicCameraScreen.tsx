import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { QueryView } from '../../components/QueryView.tsx';
import { Screen } from '../../components/Screen.tsx';
import { ShareLinkButton } from '../../components/ShareLinkButton.tsx';
import { Skeleton } from '../../components/Skeleton.tsx';
import { formatCoordinates } from '../../format/quantities.ts';
import { useApiQuery } from '../../hooks/useApiQuery.ts';
import { CAMERA_POLL_INTERVAL_MS } from '../../hooks/useCameras.ts';
import type { RootScreenProps } from '../../navigation/types.ts';
import { hasErrorCode } from '../../services/request-error.ts';
import { PublicPage } from './PublicPage.tsx';

export function PublicCameraScreen({ route }: RootScreenProps<'PublicCamera'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useApiQuery(
    'getPublicCamera',
    { params: { slug: route.params.slug } },
    { pollIntervalMs: CAMERA_POLL_INTERVAL_MS },
  );
  const camera = hasErrorCode(query.error, 'NOT_FOUND') ? undefined : query.data;

  return (
    <Screen
      title={camera?.name ?? t('publicPages.pageTitle')}
      subtitle={camera && t('publicPages.near', { coordinates: formatCoordinates(camera, 1) })}
      actions={
        camera && <ShareLinkButton path={`/app/public/${route.params.slug}`} title={camera.name} />
      }
      onRefresh={query.refetch}
    >
      {camera ? (
        <PublicPage camera={camera} error={query.error} onRetry={query.refetch} />
      ) : (
        <QueryView
          query={query}
          skeleton={<Skeleton height={360} />}
          notFound={
            <EmptyState
              icon="eye-off-outline"
              tone="neutral"
              title={t('publicPages.notFoundTitle')}
              message={t('publicPages.notFoundMessage')}
            />
          }
        >
          {() => null}
        </QueryView>
      )}
      <Button
        variant="quiet"
        label={t('publicPages.browse')}
        onPress={() => navigation.navigate('PublicCameras', undefined, { pop: true })}
      />
    </Screen>
  );
}
