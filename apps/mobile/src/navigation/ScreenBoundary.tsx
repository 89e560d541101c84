import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../components/ErrorState.tsx';
import { Screen } from '../components/Screen.tsx';

function ErrorScreen({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <ErrorState error={error} onRetry={resetErrorBoundary} />
    </Screen>
  );
}

/** A navigator's `screenLayout`: confines a render error to its screen. */
export function renderScreenBoundary({ children }: PropsWithChildren): ReactElement {
  return <ErrorBoundary FallbackComponent={ErrorScreen}>{children}</ErrorBoundary>;
}
