import { MINUTE_MS } from '@nightdome/contracts';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState.tsx';
import { ListScreen } from '../../components/ListScreen.tsx';
import { SegmentedControl } from '../../components/SegmentedControl.tsx';
import { useApiPages } from '../../hooks/useApiPages.ts';
import { FireballRow } from './FireballRow.tsx';

export function FireballsScreen(): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<'all' | 'solved'>('solved');
  const query = useApiPages(
    'listFireballs',
    { query: filter === 'all' ? {} : { status: filter } },
    { pollIntervalMs: MINUTE_MS },
  );
  return (
    <ListScreen
      title={t('fireballs.title')}
      subtitle={t('fireballs.subtitle')}
      query={query}
      header={
        <SegmentedControl
          label={t('fireballs.list.filter')}
          options={[
            { value: 'solved', label: t('fireballs.status.solved') },
            { value: 'all', label: t('fireballs.list.all') },
          ]}
          value={filter}
          onChange={setFilter}
        />
      }
      getItemKey={({ id }) => id}
      renderItem={(fireball) => <FireballRow fireball={fireball} />}
      empty={
        <EmptyState
          icon="fire"
          title={t('fireballs.list.emptyTitle')}
          message={t('fireballs.list.emptyMessage')}
        />
      }
    />
  );
}
