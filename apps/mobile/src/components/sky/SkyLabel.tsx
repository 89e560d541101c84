import type { PixelPoint } from '@nightdome/contracts';
import { fontFamilies, type Palette } from '@nightdome/design-tokens';
import { memo, type ReactNode } from 'react';
import { G, Text as SvgText } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme.ts';
import { SKY_FONT_SIZE } from './label-layout.ts';

interface OutlinedTextProps {
  text: string;
  colorRole: keyof Palette['sky'];
}

const OutlinedText = memo(function OutlinedText({ text, colorRole }: OutlinedTextProps) {
  const { sky } = useTheme().colors;
  const textProps = {
    y: SKY_FONT_SIZE * 0.36,
    textAnchor: 'middle',
    fontFamily: colorRole === 'cardinal' ? fontFamilies.semiBold : fontFamilies.medium,
    fontSize: SKY_FONT_SIZE,
  } as const;
  return (
    <>
      <SvgText
        {...textProps}
        fill="none"
        stroke={sky.labelHalo}
        strokeWidth={2.5}
        strokeLinejoin="round"
      >
        {text}
      </SvgText>
      <SvgText {...textProps} fill={sky[colorRole]}>
        {text}
      </SvgText>
    </>
  );
});

/** Outlined text centred on (`x`, `y`). It moves by a transform, which needs no text layout. */
export function SkyLabel({ x, y, text, colorRole }: OutlinedTextProps & PixelPoint): ReactNode {
  return (
    <G transform={`translate(${x.toFixed(1)} ${y.toFixed(1)})`}>
      <OutlinedText text={text} colorRole={colorRole} />
    </G>
  );
}
