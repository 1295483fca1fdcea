import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from './FormattersContext';
import { Icon } from './Icon';
import { Text } from './Text';
import { SPACING } from './theme/metrics';

interface CountRowProps {
  icon: LucideIcon;
  label: string;
  count: number;
}

export function CountRow({ icon, label, count }: CountRowProps): ReactNode {
  const countText = useFormatters().formatNumber(count);
  return (
    <View accessible aria-label={`${label}: ${countText}`} style={styles.row}>
      <Icon icon={icon} size={18} />
      <Text style={styles.label}>{label}</Text>
      <Text weight="semibold" isTabular>
        {countText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  label: { flex: 1 },
});
