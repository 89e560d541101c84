import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView.tsx';
import { Screen } from '../../components/Screen.tsx';
import { Skeleton } from '../../components/Skeleton.tsx';
import { formatDate, formatFileStem, UTC_RULES } from '../../format/time.ts';
import { useApiQuery } from '../../hooks/useApiQuery.ts';
import { useCameras } from '../../hooks/useCameras.ts';
import type { RootScreenProps } from '../../navigation/types.ts';
import { ShareButton } from '../gallery/ShareButton.tsx';
import { getEventKind } from './event-appearance.ts';
import { EventDetails } from './EventDetails.tsx';

export function EventDetailScreen({ route }: RootScreenProps<'EventDetail'>): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery('getEvent', { params: { id: route.params.eventId } });
  const event = query.data;
  const camera = useCameras().data?.items.find(({ id }) => id === event?.cameraId);
  const rules = camera ?? UTC_RULES;
  const title = t(event ? `events.types.${getEventKind(event)}` : 'events.detailTitle');
  return (
    <Screen
      title={event?.isDismissed ? t('events.dismissedTitle', { title }) : title}
      subtitle={event && camera && `${camera.name} · ${formatDate(event.at, camera)}`}
      actions={
        event && (
          <ShareButton
            url={event.imageUrl}
            fileStem={formatFileStem(event.type, event.at, rules)}
            label={t('common.share')}
          />
        )
      }
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<Skeleton height={360} />}>
        {(detail) => <EventDetails event={detail} rules={rules} />}
      </QueryView>
    </Screen>
  );
}
