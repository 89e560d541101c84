import { MIN_TOUCH_TARGET, radii, spacing, type Tone } from '@nightdome/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../theme/useTheme.ts';
import type { Action } from './Button.tsx';
import { Icon, type IconName } from './Icon.tsx';
import { Stack } from './Stack.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

const TONE_ICONS: Partial<Record<Tone, IconName>> = {
  good: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

export interface NoticeProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

export function Notice({
  title,
  message,
  tone = 'accent',
  icon = TONE_ICONS[tone] ?? 'information-outline',
  action,
}: NoticeProps): ReactNode {
  const backgroundColor = useTheme().colors.tones[tone].background;
  return (
    <Stack
      role={tone === 'danger' ? 'alert' : 'status'}
      direction="row"
      align="flex-start"
      style={[styles.notice, { backgroundColor }]}
    >
      <Icon name={icon} color={tone} />
      <Stack gap="xxs" isFlexible>
        <Text variant="label">{title}</Text>
        {message !== undefined && <Text variant="caption">{message}</Text>}
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="label" color={tone} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  notice: { padding: 14, borderRadius: radii.panel },
  action: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginBottom: -spacing.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
