import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import type { FreeSlot } from '../../domain/day-layout/freeSlots';
import { formatDuration } from '../../domain/format/timeFormatters';
import { getTimePart } from '../../domain/localDate';
import { useFormatters } from '../../ui/FormattersContext';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { RADII, SPACING } from '../../ui/theme/metrics';
import { createStylesHook } from '../../ui/theme/useTheme';
import { Touchable } from '../../ui/Touchable';

interface FreeSlotButtonProps {
  slot: FreeSlot;
  chairLabel: string | null;
  onPress: () => void;
}

export function FreeSlotButton({ slot, chairLabel, onPress }: FreeSlotButtonProps): ReactNode {
  const styles = useStyles();
  const timeText = useFormatters().formatTime(getTimePart(slot.start));
  const freeText = `${formatDuration(slot.freeMinutes)} free`;

  return (
    <Touchable
      aria-label={[`Book ${timeText}`, chairLabel, freeText].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.slot}
    >
      <Icon icon={Plus} size={14} color="primary" />
      <Text variant="caption" color="textMuted" style={styles.label}>
        {slot.isGapStart ? freeText : timeText}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  slot: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 6,
    borderRadius: RADII.small,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: tones.gray.chart,
    backgroundColor: colors.background,
  },
  label: { flexShrink: 1 },
}));
