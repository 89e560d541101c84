import { logo } from '@nightdome/design-tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${logo.size} ${logo.size}`}>
        <Rect width={logo.size} height={logo.size} rx={logo.cornerRadius} fill={logo.background} />
        {logo.shapes.map(({ path, fill }) => (
          <Path key={path} d={path} fill={fill} />
        ))}
      </Svg>
    </View>
  );
}
