import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, type ReactNode, useDeferredValue } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../components/ErrorState.tsx';
import { Screen } from '../components/Screen.tsx';
import { ScreenFocusContext } from '../hooks/useIsScreenFocused.ts';

function ErrorScreen({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <ErrorState error={error} onRetry={resetErrorBoundary} />
    </Screen>
  );
}

/** A focus change renders every component with a query, which would delay the navigation. */
function ScreenFocusProvider({ children }: PropsWithChildren): ReactNode {
  const isFocused = useDeferredValue(useIsFocused());
  return <ScreenFocusContext value={isFocused}>{children}</ScreenFocusContext>;
}

/** A navigator's `screenLayout`: confines a render error to its screen. */
export function renderScreenBoundary({ children }: PropsWithChildren): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={ErrorScreen}>
      <ScreenFocusProvider>{children}</ScreenFocusProvider>
    </ErrorBoundary>
  );
}
