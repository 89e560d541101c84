import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { translateError } from '../services/request-error.ts';
import { Button } from './Button.tsx';
import { EmptyState } from './EmptyState.tsx';

export interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-alert-outline"
      tone="warning"
      title={t('common.loadFailed')}
      message={translateError(error)}
    >
      <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
