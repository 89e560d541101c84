import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAge } from '../format/time.ts';
import { useIsOffline } from '../hooks/useIsOffline.ts';
import { useNowMs } from '../hooks/useNowMs.ts';
import { hasErrorCode, translateError } from '../services/request-error.ts';
import { EmptyState } from './EmptyState.tsx';
import { ErrorState } from './ErrorState.tsx';
import { Notice } from './Notice.tsx';
import { Skeleton } from './Skeleton.tsx';

/** The part of a react-query result that determines what is shown. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  dataUpdatedAt: number;
  refetch: () => unknown;
}

export interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  /** Shown for a 404, even if a cached reply exists: the resource was deleted or unshared. */
  notFound?: ReactNode;
  children: (data: Data) => ReactNode;
}

function CachedDataNotice({
  query,
  isOffline,
}: {
  query: QueryState<unknown>;
  isOffline: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      title={t(isOffline ? 'common.offlineTitle' : 'common.outdatedTitle')}
      message={
        query.dataUpdatedAt > 0
          ? t('common.savedCopy', { age: formatAge(query.dataUpdatedAt, nowMs) })
          : undefined
      }
      action={isOffline ? undefined : { label: t('common.retry'), onPress: query.refetch }}
    />
  );
}

/** Renders the loading, error and offline states of `query`, and `children` for its data. */
export function QueryView<Data>({
  query,
  skeleton = <Skeleton rowCount={3} />,
  notFound,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { data, error } = query;
  if (hasErrorCode(error, 'NOT_FOUND')) {
    return (
      notFound ?? (
        <EmptyState
          icon="magnify"
          tone="neutral"
          title={t('common.notFound')}
          message={translateError(error)}
        />
      )
    );
  }
  if (data === undefined)
    return error ? <ErrorState error={error} onRetry={query.refetch} /> : skeleton;
  return (
    <>
      {(isOffline || Boolean(error)) && <CachedDataNotice query={query} isOffline={isOffline} />}
      {children(data)}
    </>
  );
}
