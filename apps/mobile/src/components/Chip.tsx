import { MIN_TOUCH_TARGET, radii, spacing } from '@nightdome/design-tokens';
import type { ReactNode } from 'react';
import { createStyles } from '../theme/create-styles.ts';
import { Icon, type IconName } from './Icon.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

export interface ChipProps {
  label: string;
  icon?: IconName;
  isSelected: boolean;
  onPress: () => void;
  isDisabled?: boolean;
  /** Shares the free width of its row with the other chips. */
  isFlexible?: boolean;
  /** `radio` for a chip of a single-choice row. */
  role?: 'checkbox' | 'radio';
}

export function Chip({
  label,
  icon,
  isSelected,
  onPress,
  isDisabled,
  isFlexible,
  role = 'checkbox',
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.chip, isFlexible && styles.flexible, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  flexible: { flexGrow: 1, paddingHorizontal: spacing.sm },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
