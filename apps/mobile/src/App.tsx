import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { i18n } from './i18n/index.ts';
import { NavigationRoot } from './navigation/NavigationRoot.tsx';
import type { PlatformServices } from './platform/platform-services.ts';
import { PlatformContext } from './platform/usePlatform.ts';
import { initializeApp } from './services/initialize-app.ts';
import { queryClient } from './services/query-client.ts';
import { ThemeProvider } from './theme/ThemeProvider.tsx';

/** Android remounts the root component in the same process when it recreates the activity. */
let initialization: Promise<void> | undefined;

export function App({ platform }: { platform: PlatformServices }): ReactNode {
  const [isInitialized, setIsInitialized] = useState(false);
  useEffect(() => {
    initialization ??= initializeApp(platform);
    void initialization.then(() => setIsInitialized(true));
  }, [platform]);
  if (!isInitialized) return null;

  return (
    <PlatformContext value={platform}>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queryClient}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <ThemeProvider>
                <NavigationRoot />
              </ThemeProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </I18nextProvider>
    </PlatformContext>
  );
}
