import { radii, type Tone } from '@nightdome/design-tokens';
import type { ReactNode } from 'react';
import { useTheme } from '../theme/useTheme.ts';
import { Icon, type IconName } from './Icon.tsx';
import { Stack } from './Stack.tsx';

export interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'accent', size = 36 }: IconTileProps): ReactNode {
  const backgroundColor = useTheme().colors.tones[tone].background;
  return (
    <Stack
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: Math.min(size * 0.31, radii.panel),
        backgroundColor,
      }}
    >
      <Icon name={icon} size={2 * Math.round(size * 0.27)} color={tone} />
    </Stack>
  );
}
