import type { PixelPoint } from '@nightdome/contracts';
import { memo, type ReactNode, useId } from 'react';
import { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

/** Offset and opacity of each stop of an approximately Gaussian profile. */
const STOPS = [
  [0, 1],
  [0.25, 0.72],
  [0.5, 0.3],
  [0.75, 0.07],
  [1, 0],
];

export interface GlowSpot extends PixelPoint {
  radius: number;
  opacity: number;
}

const GlowGradient = memo(function GlowGradient({ id, color }: { id: string; color: string }) {
  return (
    <Defs>
      <RadialGradient id={id}>
        {STOPS.map(([offset, opacity]) => (
          <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
        ))}
      </RadialGradient>
    </Defs>
  );
});

/** Soft discs of light. */
export function Glow({ color, spots }: { color: string; spots: GlowSpot[] }): ReactNode {
  const id = useId();
  return (
    <>
      <GlowGradient id={id} color={color} />
      {spots.map(({ x, y, radius, opacity }, index) => (
        <Circle key={index} cx={x} cy={y} r={radius} fill={`url(#${id})`} fillOpacity={opacity} />
      ))}
    </>
  );
}
