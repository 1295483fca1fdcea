import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName, ToneName } from './theme/colors';
import { useTheme } from './theme/useTheme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  /** Overrides `color`. */
  tone?: ToneName;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ icon: Glyph, size = 20, color = 'textMuted', tone }: IconProps): ReactNode {
  const { colors, tones } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={tone ? tones[tone].text : colors[color]} />
    </View>
  );
}
