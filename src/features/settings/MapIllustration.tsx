import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../ui/theme/useTheme';

const RIVER_PATH = 'M290 -10C270 50 340 90 310 190';
const MAIN_ROADS_PATH = 'M-10 135L370 85M95 -10L130 190';
const SIDE_ROADS_PATH = 'M-10 62L370 12M20 -10L55 190M215 -10L250 190M125 168L370 140';
const PIN_PATH = 'M180 104C164 87 156 76 156 64a24 24 0 0 1 48 0C204 76 196 87 180 104Z';

/** A decorative street grid with a pin. It does not depict the stored address. */
export function MapIllustration({ tone }: { tone: 'teal' | 'gray' }): ReactNode {
  const { colors, tones } = useTheme();
  return (
    <View aria-hidden style={{ backgroundColor: tones[tone].soft }}>
      <Svg width="100%" height={180} viewBox="0 0 360 180" preserveAspectRatio="xMidYMid slice">
        <Path
          d={RIVER_PATH}
          stroke={tones[tone].chart}
          strokeWidth={26}
          opacity={0.25}
          fill="none"
        />
        <Path d={SIDE_ROADS_PATH} stroke={colors.surface} strokeWidth={5} opacity={0.8} />
        <Path d={MAIN_ROADS_PATH} stroke={colors.surface} strokeWidth={12} />
        <Path d={PIN_PATH} fill={tones[tone].text} />
        <Circle cx={180} cy={64} r={9} fill={colors.surface} />
      </Svg>
    </View>
  );
}
