import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { RADII, SPACING } from './theme/metrics';
import { useTheme } from './theme/useTheme';
import { useAnnouncement } from './useAnnouncement';

const BANNER_STYLES = {
  info: { icon: Info, tone: 'gray' },
  warning: { icon: TriangleAlert, tone: 'amber' },
  error: { icon: CircleAlert, tone: 'red' },
} as const;

interface BannerProps {
  kind: keyof typeof BANNER_STYLES;
  message: string;
}

export function Banner({ kind, message }: BannerProps): ReactNode {
  const { tones } = useTheme();
  const { icon, tone } = BANNER_STYLES[kind];
  const isAlert = kind !== 'info';
  useAnnouncement(isAlert ? message : undefined);

  return (
    <View
      accessible
      role={isAlert ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: tones[tone].soft }]}
    >
      <Icon icon={icon} tone={tone} />
      <Text variant="secondary" weight="medium" tone={tone} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADII.control,
  },
  message: { flex: 1 },
});
