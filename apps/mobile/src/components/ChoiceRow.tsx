import type { ReactNode } from 'react';
import { Icon } from './Icon.tsx';
import { Row, type RowProps } from './Row.tsx';
import { Touchable } from './Touchable.tsx';

export interface ChoiceRowProps extends Pick<
  RowProps,
  'title' | 'caption' | 'icon' | 'tone' | 'isDisabled'
> {
  isSelected: boolean;
  onPress: () => void;
}

export function ChoiceRow({
  isSelected,
  onPress,
  isDisabled,
  ...rowProps
}: ChoiceRowProps): ReactNode {
  const indicator = isSelected ? (
    <Icon name="check-circle" size={22} color="accent" />
  ) : (
    <Icon name="circle-outline" size={22} />
  );
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
    >
      <Row {...rowProps} trailing={indicator} />
    </Touchable>
  );
}
