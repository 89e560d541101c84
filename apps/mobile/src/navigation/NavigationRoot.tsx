import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { RedLightBoundary } from '../components/RedLightBoundary.tsx';
import { t } from '../i18n/index.ts';
import { useSessionStore } from '../stores/session-store.ts';
import { useTheme, type Theme } from '../theme/useTheme.ts';
import { createLinking } from './linking.ts';
import { RootNavigator } from './RootNavigator.tsx';
import { SessionServices } from './SessionServices.tsx';

function createNavigationTheme({ name, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: name !== 'light',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
}

function formatDocumentTitle(options: { title?: string } | undefined): string {
  return [options?.title, t('common.appName')].filter(Boolean).join(' · ');
}

export function NavigationRoot(): ReactNode {
  const theme = useTheme();
  const isSignedIn = useSessionStore((session) => session.token !== null);
  const linking = useMemo(() => createLinking(isSignedIn), [isSignedIn]);
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <RedLightBoundary style={{ backgroundColor: theme.colors.background }}>
      {/* The system draws the status bar in white, so red-light mode hides it. */}
      <StatusBar
        hidden={theme.name === 'red'}
        barStyle={theme.name === 'light' ? 'dark-content' : 'light-content'}
      />
      <NavigationContainer
        linking={linking}
        theme={navigationTheme}
        documentTitle={{ formatter: formatDocumentTitle }}
      >
        <RootNavigator isSignedIn={isSignedIn} />
        {isSignedIn && <SessionServices />}
      </NavigationContainer>
    </RedLightBoundary>
  );
}
