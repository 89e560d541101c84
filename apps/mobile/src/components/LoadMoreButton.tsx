import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button.tsx';

interface LoadMoreButtonProps {
  query: { isFetchingNextPage: boolean; fetchNextPage: () => unknown };
}

export function LoadMoreButton({ query }: LoadMoreButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      variant="quiet"
      label={t('common.loadMore')}
      isLoading={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}
