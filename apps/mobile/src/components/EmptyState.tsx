import { spacing, type Tone } from '@nightdome/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card.tsx';
import type { IconName } from './Icon.tsx';
import { IconTile } from './IconTile.tsx';
import { Stack } from './Stack.tsx';
import { Text } from './Text.tsx';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone, children }: EmptyStateProps): ReactNode {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} size={56} />
      <Stack gap="xs" style={styles.column}>
        <Text variant="cardTitle" isHeading isCentered>
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" isCentered>
            {message}
          </Text>
        )}
      </Stack>
      {children ? (
        <Stack gap="sm" style={styles.column}>
          {children}
        </Stack>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  column: { width: '100%', maxWidth: 340 },
});
