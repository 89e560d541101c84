import { type ReactNode, useId } from 'react';
import { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme.ts';
import type { ChartProjection } from './sky-projection.ts';

/** The disc of the sky, which brightens towards the horizon. */
export function DomeBackground({ projection }: { projection: ChartProjection }): ReactNode {
  const { sky } = useTheme().colors;
  const id = useId();
  const disc = { cx: projection.zenith.x, cy: projection.zenith.y, r: projection.horizonRadius };
  return (
    <>
      <Defs>
        <RadialGradient id={id}>
          <Stop offset={0.3} stopColor={sky.constellation} stopOpacity={0} />
          <Stop offset={0.8} stopColor={sky.constellation} stopOpacity={0.05} />
          <Stop offset={1} stopColor={sky.constellation} stopOpacity={0.16} />
        </RadialGradient>
      </Defs>
      <Circle {...disc} fill={sky.background} />
      <Circle {...disc} fill={`url(#${id})`} />
    </>
  );
}
