import { radii, spacing } from '@nightdome/design-tokens';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../theme/create-styles.ts';
import { Stack } from './Stack.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

export interface CardProps {
  title?: string;
  /** Shown at the end of the title row. */
  accessory?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card({
  title,
  accessory,
  onPress,
  accessibilityLabel,
  style,
  children,
}: CardProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {title !== undefined && (
        <Stack direction="row">
          <Text variant="cardTitle" isHeading={!onPress} style={styles.title}>
            {title}
          </Text>
          {accessory}
        </Stack>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.card, style]}
    >
      {content}
    </Touchable>
  ) : (
    <View
      role={accessibilityLabel ? 'group' : undefined}
      aria-label={accessibilityLabel}
      style={[styles.card, style]}
    >
      {content}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.surface,
    boxShadow: colors.shadow,
  },
  title: { flex: 1 },
}));
