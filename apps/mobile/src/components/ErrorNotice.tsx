import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { translateError } from '../services/request-error.ts';
import { Notice } from './Notice.tsx';

export interface ErrorNoticeProps {
  /** Nothing is rendered for null or undefined. */
  error: unknown;
  onRetry?: () => void;
}

export function ErrorNotice({ error, onRetry }: ErrorNoticeProps): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Notice
      tone="danger"
      title={translateError(error)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
