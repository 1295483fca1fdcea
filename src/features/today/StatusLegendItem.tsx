import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { STATUS_TONES } from '../../components/StatusBadge';
import type { AppointmentStatus } from '../../domain/schemas/appointment';
import { useFormatters } from '../../ui/FormattersContext';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_TARGET } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/useTheme';
import { Touchable } from '../../ui/Touchable';

interface StatusLegendItemProps {
  status: AppointmentStatus;
  count: number;
  minWidth: number;
  onPress: (status: AppointmentStatus) => void;
}

export const StatusLegendItem = memo(function StatusLegendItem({
  status,
  count,
  minWidth,
  onPress,
}: StatusLegendItemProps): ReactNode {
  const { tones } = useTheme();
  const { formatCount, formatNumber } = useFormatters();
  return (
    <Touchable
      aria-label={`${status}: ${formatCount(count, 'appointment')}`}
      onPress={() => onPress(status)}
      style={[styles.item, { flexBasis: minWidth }]}
    >
      <View style={styles.value}>
        <View style={[styles.swatch, { backgroundColor: tones[STATUS_TONES[status]].chart }]} />
        <Text weight="semibold" isTabular>
          {formatNumber(count)}
        </Text>
      </View>
      <Text variant="caption" color="textMuted">
        {status}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  item: { flexGrow: 1, minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', paddingVertical: 3 },
  value: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
