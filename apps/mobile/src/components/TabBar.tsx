import { radii, spacing } from '@nightdome/design-tokens';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsDesktop } from '../hooks/useIsDesktop.ts';
import type { TabParamList } from '../navigation/types.ts';
import { createStyles } from '../theme/create-styles.ts';
import { Icon } from './Icon.tsx';
import { Logo } from './Logo.tsx';
import { Stack } from './Stack.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

const BAR_HEIGHT = 68;
/** Height that the floating bar covers above the bottom safe-area inset. */
export const TAB_BAR_INSET = BAR_HEIGHT + spacing.md;

const TABS = {
  Cameras: { icon: 'camera-iris', labelKey: 'cameras.title' },
  Live: { icon: 'access-point', labelKey: 'live.title' },
  Nights: { icon: 'weather-night', labelKey: 'nights.title' },
  Events: { icon: 'star-shooting-outline', labelKey: 'events.title' },
} as const;

/** A floating bar on a phone, and a sidebar on a desktop. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isDesktop = useIsDesktop();

  const tabs = state.routes.map((route, index) => {
    const { icon, labelKey } = TABS[route.name as keyof TabParamList];
    const isSelected = index === state.index;
    const color = isSelected ? 'accent' : 'textSecondary';
    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-selected={isSelected}
        onPress={() => navigation.navigate(route.name)}
        style={[
          styles.tab,
          isDesktop ? styles.sidebarTab : styles.barTab,
          isSelected && styles.selected,
        ]}
      >
        <Icon name={icon} size={22} color={color} />
        <Text variant={isDesktop ? 'label' : 'micro'} color={color} maxFontSizeMultiplier={1.3}>
          {t(labelKey)}
        </Text>
      </Touchable>
    );
  });

  if (!isDesktop)
    return (
      <View role="tablist" style={[styles.bar, { bottom: insets.bottom + spacing.md }]}>
        {tabs}
      </View>
    );
  return (
    <View style={[styles.sidebar, { paddingTop: insets.top + spacing.xl }]}>
      <Stack direction="row">
        <Logo size={40} />
        <Text variant="barTitle">{t('common.appName')}</Text>
      </Stack>
      <Stack role="tablist" gap="xs">
        {tabs}
      </Stack>
    </View>
  );
}

const useStyles = createStyles(({ name, colors }) => ({
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    height: BAR_HEIGHT,
    flexDirection: 'row',
    gap: spacing.xs,
    padding: 6,
    borderRadius: 22,
    borderWidth: 1,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.surfaceRaised,
    boxShadow: colors.shadow,
  },
  sidebar: {
    width: 220,
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    borderRightWidth: 1,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.surface,
  },
  tab: {
    alignItems: 'center',
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  barTab: { flex: 1, justifyContent: 'center', gap: spacing.xxs },
  sidebarTab: {
    minHeight: 48,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  selected: {
    backgroundColor: colors.tones.accent.background,
    borderColor: name === 'red' ? colors.accent : 'transparent',
  },
}));
