import { type Camera, MINUTE_MS } from '@nightdome/contracts';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CameraGuard } from '../../components/CameraGuard.tsx';
import { CameraSwitcher } from '../../components/CameraSwitcher.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { ListScreen } from '../../components/ListScreen.tsx';
import { useApiPages } from '../../hooks/useApiPages.ts';
import { useIsDesktop } from '../../hooks/useIsDesktop.ts';
import type { ApiInput } from '../../services/api-client.ts';
import { EVENT_ICONS } from './event-appearance.ts';
import { type EventFilter, EventFilterBar } from './EventFilterBar.tsx';
import { EventRow } from './EventRow.tsx';
import { MeteorCountCard } from './MeteorCountCard.tsx';

function convertFilterToQuery(filter: EventFilter): ApiInput<'listEvents'>['query'] {
  if (filter === 'all') return {};
  return filter === 'dismissed' ? { state: filter } : { type: filter };
}

function NoEventsState({ camera, filter }: { camera: Camera; filter: EventFilter }): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'events.empty' });
  if (filter === 'all')
    return <EmptyState icon={EVENT_ICONS.meteor} title={t('title')} message={t('message')} />;
  if (filter === 'dismissed') {
    return (
      <EmptyState
        icon="eye-off-outline"
        tone="neutral"
        title={t('dismissedTitle')}
        message={t('dismissedMessage')}
      />
    );
  }
  const needsNetwork = filter === 'fireball' && !camera.inNetwork;
  return (
    <EmptyState
      icon={EVENT_ICONS[filter]}
      tone="neutral"
      title={t('filteredTitle')}
      message={t(needsNetwork ? 'networkMessage' : 'filteredMessage')}
    />
  );
}

function EventList({ camera }: { camera: Camera }): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<EventFilter>('all');
  const query = useApiPages(
    'listEvents',
    { query: { cameraId: camera.id, ...convertFilterToQuery(filter) } },
    { pollIntervalMs: MINUTE_MS },
  );
  return (
    <ListScreen
      title={t('events.title')}
      subtitle={<CameraSwitcher />}
      isWide
      columnCount={useIsDesktop() ? 2 : 1}
      query={query}
      getItemKey={({ id }) => id}
      renderItem={(event) => <EventRow event={event} rules={camera} />}
      header={
        <>
          <MeteorCountCard cameraId={camera.id} />
          <EventFilterBar value={filter} onChange={setFilter} />
        </>
      }
      empty={<NoEventsState camera={camera} filter={filter} />}
    />
  );
}

export function EventsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <CameraGuard title={t('events.title')}>{(camera) => <EventList camera={camera} />}</CameraGuard>
  );
}
