import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName, ToneName } from './theme/colors';
import {
  FONT_FAMILIES,
  MAX_FONT_SCALE,
  MAX_SCALED_FONT_SIZE,
  TEXT_STYLES,
} from './theme/typography';
import { useTheme } from './theme/useTheme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_STYLES;
  weight?: keyof typeof FONT_FAMILIES;
  color?: ColorName;
  /** Overrides `color`. */
  tone?: ToneName;
  /** Gives all digits one width, for times and amounts. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  tone,
  isTabular,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors, tones } = useTheme();
  const { fontSize } = TEXT_STYLES[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / fontSize)}
      {...props}
      style={[
        TEXT_STYLES[variant],
        { minWidth: 0, color: tone ? tones[tone].text : colors[color] },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
