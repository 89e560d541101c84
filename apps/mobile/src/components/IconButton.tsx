import { MIN_TOUCH_TARGET, radii } from '@nightdome/design-tokens';
import type { ReactNode } from 'react';
import { createStyles } from '../theme/create-styles.ts';
import { Icon, type IconName } from './Icon.tsx';
import { Touchable } from './Touchable.tsx';

export interface IconButtonProps {
  icon: IconName;
  /** Accessible name. */
  label: string;
  onPress: () => void;
  isOnMedia?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isOnMedia,
  isDisabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isOnMedia && styles.onMedia]}
    >
      <Icon name={icon} color={isOnMedia ? 'onMedia' : 'text'} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.surfaceRaised,
  },
  onMedia: { borderColor: colors.media.control, backgroundColor: colors.media.control },
}));
