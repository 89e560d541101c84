import type { PixelPoint } from '@nightdome/contracts';
import { fontFamilies, type Palette } from '@nightdome/design-tokens';
import { memo, type ReactNode } from 'react';
import { G, Text as SvgText, type TextAnchor } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme.ts';
import { SKY_FONT_SIZE } from './label-layout.ts';

interface OutlinedTextProps {
  text: string;
  anchor: TextAnchor;
  colorRole: keyof Palette['sky'];
}

const OutlinedText = memo(function OutlinedText({ text, anchor, colorRole }: OutlinedTextProps) {
  const {
    name: paletteName,
    colors: { sky },
  } = useTheme();
  // Some red symbol colours have too little contrast for text.
  const color = paletteName === 'red' ? sky.label : sky[colorRole];
  const textProps = {
    y: SKY_FONT_SIZE * 0.36,
    textAnchor: anchor,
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
      <SvgText {...textProps} fill={color}>
        {text}
      </SvgText>
    </>
  );
});

/** Outlined text at (`x`, `y`). It moves by a transform, which needs no text layout. */
export function SkyLabel({
  x,
  y,
  text,
  anchor,
  colorRole,
}: OutlinedTextProps & PixelPoint): ReactNode {
  return (
    <G transform={`translate(${x.toFixed(1)} ${y.toFixed(1)})`}>
      <OutlinedText text={text} anchor={anchor} colorRole={colorRole} />
    </G>
  );
}
