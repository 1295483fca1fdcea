import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { entries, groupBy } from 'remeda';

import type { FreeTime } from '../../domain/availability/findFreeTimes';
import { getTimePart } from '../../domain/localDate';
import { FieldFrame } from '../../ui/form/FieldFrame';
import { useFormatters } from '../../ui/FormattersContext';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_TARGET, RADII, SPACING } from '../../ui/theme/metrics';
import { createStylesHook } from '../../ui/theme/useTheme';
import { Touchable } from '../../ui/Touchable';
import { useFontScale } from '../../ui/useFontScale';

const MIN_THREE_COLUMN_WIDTH = 300;

interface FreeTimeGridProps {
  /** The times of one day, earliest first. */
  freeTimes: readonly FreeTime[];
  onSelect: (freeTime: FreeTime) => void;
}

function getDayPeriodLabel({ start }: FreeTime): string {
  const time = getTimePart(start);
  if (time < '12:00') return 'Morning';
  return time < '17:00' ? 'Afternoon' : 'Evening';
}

export function FreeTimeGrid({ freeTimes, onSelect }: FreeTimeGridProps): ReactNode {
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const cellWidth = width / fontScale < MIN_THREE_COLUMN_WIDTH ? '50%' : '33.3%';

  return entries(groupBy(freeTimes, getDayPeriodLabel)).map(([label, periodTimes]) => (
    <FieldFrame key={label} label={label}>
      <View style={styles.grid}>
        {periodTimes.map((freeTime) => (
          <View key={freeTime.start} style={[styles.cell, { width: cellWidth }]}>
            <Touchable onPress={() => onSelect(freeTime)} style={styles.button}>
              <Text weight="medium" isTabular style={styles.label}>
                {formatTime(getTimePart(freeTime.start))}
              </Text>
            </Touchable>
          </View>
        ))}
      </View>
    </FieldFrame>
  ));
}

const useStyles = createStylesHook(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
  button: {
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: { fontSize: 15, textAlign: 'center' },
}));
