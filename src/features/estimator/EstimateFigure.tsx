import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from '../../ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '../../ui/theme/typography';

const TEXT_VARIANTS = {
  large: { label: 'secondary', value: 'display' },
  medium: { label: 'secondary', value: 'heading' },
  small: { label: 'caption', value: 'body' },
  compact: { label: 'caption', value: 'secondary' },
} as const;

interface EstimateFigureProps {
  label: string;
  /** Null shows a dash. */
  value: string | null;
  size: keyof typeof TEXT_VARIANTS;
  style?: StyleProp<ViewStyle>;
}

/** The text scale is capped because the summary does not scroll and must leave room for fields. */
export function EstimateFigure({ label, value, size, style }: EstimateFigureProps): ReactNode {
  const valueText = value ?? '—';
  return (
    <View accessible aria-label={`${label}: ${valueText}`} style={[{ maxWidth: '100%' }, style]}>
      <Text
        variant={TEXT_VARIANTS[size].label}
        color="onHeroMuted"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
      <Text
        variant={TEXT_VARIANTS[size].value}
        weight={size === 'large' ? 'bold' : 'semibold'}
        color="onHero"
        isTabular
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {valueText}
      </Text>
    </View>
  );
}
