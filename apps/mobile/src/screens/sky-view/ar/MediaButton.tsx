import { MIN_TOUCH_TARGET, radii, spacing } from '@nightdome/design-tokens';
import type { ReactNode } from 'react';
import { Icon } from '../../../components/Icon.tsx';
import type { IconButtonProps } from '../../../components/IconButton.tsx';
import { Text } from '../../../components/Text.tsx';
import { Touchable } from '../../../components/Touchable.tsx';
import { createStyles } from '../../../theme/create-styles.ts';

/** A button with an icon and a visible label, for use over the sky. */
export function MediaButton({
  icon,
  label,
  isDisabled,
  onPress,
}: Omit<IconButtonProps, 'isOnMedia'>): ReactNode {
  const styles = useStyles();
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} size={18} color="onMedia" />
      <Text variant="label" color="onMedia">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.media.control,
  },
}));
