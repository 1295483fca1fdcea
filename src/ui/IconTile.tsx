import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import type { ToneName } from './theme/colors';
import { RADII } from './theme/metrics';
import { useTheme } from './theme/useTheme';

interface IconTileProps {
  icon: LucideIcon;
  tone?: ToneName;
}

export function IconTile({ icon, tone = 'gray' }: IconTileProps): ReactNode {
  const { tones } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].soft }]}>
      <Icon icon={icon} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.small,
  },
});
