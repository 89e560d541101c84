import { radii, spacing } from '@nightdome/design-tokens';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { createStyles } from '../theme/create-styles.ts';
import { useTheme } from '../theme/useTheme.ts';
import { Icon, type IconName } from './Icon.tsx';
import { resolveColor, Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  quiet: 'accent',
  danger: 'onAccent',
} as const;

export interface Action {
  label: string;
  onPress: () => void;
}

export interface ButtonProps extends Action {
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading,
  isDisabled,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={resolveColor(colors, color)} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={color} />}
      <Text variant="label" color={color} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: {
    backgroundColor: colors.tones.neutral.background,
    borderWidth: 1,
    borderColor: colors.surfaceBorder,
  },
  quiet: {},
  danger: { backgroundColor: colors.tones.danger.foreground },
}));
