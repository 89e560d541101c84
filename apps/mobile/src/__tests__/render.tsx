import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { configure, render } from '@testing-library/react-native';
import '../i18n/index.ts';
import { PlatformContext } from '../platform/usePlatform.ts';
import { ThemeProvider } from '../theme/ThemeProvider.tsx';

// With a cold cache, a render first transforms React Native's lazily loaded modules.
configure({ asyncUtilTimeout: 30_000 });

/** `platform` needs only the adapters that the component uses. */
export function renderWithProviders(element, { platform = {} } = {}) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: false, gcTime: Infinity },
      mutations: { gcTime: Infinity },
    },
  });
  const wrapper = ({ children }) => (
    <PlatformContext value={platform}>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider>
          <NavigationContainer>{children}</NavigationContainer>
        </ThemeProvider>
      </QueryClientProvider>
    </PlatformContext>
  );
  return render(element, { wrapper });
}
