import type { Camera } from '@nightdome/contracts';
import { spacing } from '@nightdome/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card.tsx';
import { ErrorNotice } from '../../components/ErrorNotice.tsx';
import { LoadMoreButton } from '../../components/LoadMoreButton.tsx';
import { Skeleton } from '../../components/Skeleton.tsx';
import { Stack } from '../../components/Stack.tsx';
import { Text } from '../../components/Text.tsx';
import { useApiPages } from '../../hooks/useApiPages.ts';
import { EventRow } from '../events/EventRow.tsx';

const PAGE_SIZE = 10;

export function NightEvents({ nightId, camera }: { nightId: string; camera: Camera }): ReactNode {
  const { t } = useTranslation();
  const query = useApiPages('listEvents', {
    query: { cameraId: camera.id, nightId, limit: PAGE_SIZE },
  });
  const events = query.data?.items;
  return (
    <Stack gap="sm">
      <Text variant="label" color="textSecondary" isHeading style={styles.heading}>
        {t('nights.events.title')}
      </Text>
      {query.isPending && <Skeleton />}
      {!events && <ErrorNotice error={query.error} onRetry={query.refetch} />}
      {events?.length === 0 && (
        <Card>
          <Text color="textSecondary">{t('nights.events.none')}</Text>
        </Card>
      )}
      {events?.map((event) => (
        <EventRow key={event.id} event={event} rules={camera} />
      ))}
      {query.hasNextPage && <LoadMoreButton query={query} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: spacing.xs } });
