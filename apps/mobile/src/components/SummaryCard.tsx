import { spacing, typography, type Tone } from '@nightdome/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card.tsx';
import type { IconName } from './Icon.tsx';
import { IconTile } from './IconTile.tsx';
import { Skeleton } from './Skeleton.tsx';
import { Stack } from './Stack.tsx';
import { Text } from './Text.tsx';

export const SUMMARY_CARD_MIN_HEIGHT = 116;

export interface SummaryCardProps {
  title: string;
  icon: IconName;
  tone?: Tone;
  /** Null while loading. */
  value: string | null;
  caption?: string;
  onPress: () => void;
}

export function SummaryCard({
  title,
  icon,
  tone,
  value,
  caption,
  onPress,
}: SummaryCardProps): ReactNode {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Stack direction="row" gap="sm">
        <IconTile icon={icon} tone={tone} size={32} />
        <Text variant="label" color="textSecondary" style={styles.title}>
          {title}
        </Text>
      </Stack>
      <Stack gap="xxs">
        {value === null ? (
          <Skeleton height={typography.barTitle.lineHeight} />
        ) : (
          <Text variant="barTitle">{value}</Text>
        )}
        {caption !== undefined && <Text variant="caption">{caption}</Text>}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minHeight: SUMMARY_CARD_MIN_HEIGHT, padding: 14, gap: spacing.md },
  title: { flex: 1 },
});
