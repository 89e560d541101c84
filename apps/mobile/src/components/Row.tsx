import { spacing, type Tone } from '@nightdome/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon.tsx';
import { IconTile } from './IconTile.tsx';
import { Stack } from './Stack.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

export interface RowProps {
  title: string;
  caption?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile, for example with a thumbnail. */
  leading?: ReactNode;
  value?: string;
  trailing?: ReactNode;
  onPress?: () => void;
  isDanger?: boolean;
  isDisabled?: boolean;
}

export function Row({
  title,
  caption,
  icon,
  tone,
  leading,
  value,
  trailing,
  onPress,
  isDanger,
  isDisabled,
}: RowProps): ReactNode {
  const content = (
    <Stack direction="row" style={styles.row}>
      {leading ?? (icon && <IconTile icon={icon} tone={isDanger ? 'danger' : tone} />)}
      <Stack gap="xxs" isFlexible>
        <Text variant="label" color={isDanger ? 'danger' : 'text'}>
          {title}
        </Text>
        {caption !== undefined && <Text variant="caption">{caption}</Text>}
      </Stack>
      {value !== undefined && (
        <Text color="textSecondary" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {onPress && <Icon name="chevron-right" size={18} />}
    </Stack>
  );
  return onPress ? (
    <Touchable disabled={isDisabled} onPress={() => onPress()}>
      {content}
    </Touchable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  value: { maxWidth: '50%', textAlign: 'right' },
});
