import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { translateError } from '../services/request-error.ts';
import { Notice } from './Notice.tsx';

/** About two lines on a phone. A longer text continues as the message after its first sentence. */
const MAX_TITLE_LENGTH = 90;

export interface ErrorNoticeProps {
  /** Nothing is rendered for null or undefined. */
  error: unknown;
  onRetry?: () => void;
}

export function ErrorNotice({ error, onRetry }: ErrorNoticeProps): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;
  const text = translateError(error);
  const [title, message] = text.length > MAX_TITLE_LENGTH ? text.split(/\. (.+)/) : [text];
  return (
    <Notice
      tone="danger"
      title={title}
      message={message}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
