import type { PixelPoint } from '@nightdome/contracts';
import { fontFamilies } from '@nightdome/design-tokens';
import type { ReactNode } from 'react';
import { Text as SvgText } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme.ts';

const FONT_SIZE = 12;
const MARKER_GAP = 11;

interface MarkerLabelProps extends PixelPoint {
  text: string;
  chartWidth: number;
}

/** Outlined text beside a marker, on the side that faces the middle of the chart. */
export function MarkerLabel({ x, y, text, chartWidth }: MarkerLabelProps): ReactNode {
  const { sky } = useTheme().colors;
  const isOnLeft = x > chartWidth * 0.55;
  const textProps = {
    x: x + (isOnLeft ? -MARKER_GAP : MARKER_GAP),
    y: y + FONT_SIZE / 3,
    textAnchor: isOnLeft ? 'end' : 'start',
    fontFamily: fontFamilies.medium,
    fontSize: FONT_SIZE,
  } as const;
  return (
    <>
      <SvgText {...textProps} stroke={sky.labelHalo} strokeWidth={3.5} strokeLinejoin="round">
        {text}
      </SvgText>
      <SvgText {...textProps} fill={sky.star}>
        {text}
      </SvgText>
    </>
  );
}
