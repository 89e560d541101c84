import { fontFamilies, type MapColors } from '@nightdome/design-tokens';
import type { ReactNode } from 'react';
import { Circle, Text } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme.ts';
import type { MapMarker } from '../map-view.ts';
import { LABEL_FONT_SIZE, type PlacedMarker } from './marker-layout.ts';

/** Sizes and fills differ as well as colours, because red-light mode has only one hue. */
const SYMBOLS: Record<
  MapMarker['kind'],
  { radius: number; color: keyof MapColors; isHollow?: boolean }
> = {
  trackStart: { radius: 3.5, color: 'track' },
  trackEnd: { radius: 6, color: 'track' },
  camera: { radius: 4.5, color: 'marker', isHollow: true },
  impact: { radius: 3, color: 'areaStroke' },
  town: { radius: 1.8, color: 'label' },
};
const TEXT_ANCHORS = ['end', 'middle', 'start'] as const;

export function MarkerSymbol({
  marker: { kind, label, labelSide, x, y },
}: {
  marker: PlacedMarker;
}): ReactNode {
  const { map } = useTheme().colors;
  const { radius, color, isHollow } = SYMBOLS[kind];
  const textProps = labelSide && {
    x: x + labelSide.x * (radius + 4),
    y: y + labelSide.y * (radius + 9) + LABEL_FONT_SIZE / 3,
    textAnchor: TEXT_ANCHORS[labelSide.x + 1],
    fontFamily: kind === 'town' ? fontFamilies.regular : fontFamilies.semiBold,
    fontSize: LABEL_FONT_SIZE,
    children: label,
  };
  return (
    <>
      <Circle
        cx={x}
        cy={y}
        r={radius}
        fill={map[isHollow ? 'land' : color]}
        stroke={map[color]}
        strokeWidth={isHollow ? 2.5 : 0}
      />
      {textProps && (
        <>
          <Text
            {...textProps}
            fill={map.land}
            stroke={map.land}
            strokeWidth={3}
            strokeLinejoin="round"
          />
          <Text {...textProps} fill={map[color]} />
        </>
      )}
    </>
  );
}
