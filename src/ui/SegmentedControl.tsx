import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ChoiceProps } from './ChoiceChips';
import { Text } from './Text';
import { getHitSlop, MIN_TOUCH_TARGET, RADII, SHADOWS, SPACING } from './theme/metrics';
import { MAX_COMPACT_FONT_SCALE } from './theme/typography';
import { createStylesHook } from './theme/useTheme';
import { Touchable } from './Touchable';

const SEGMENT_HEIGHT = 36;

export function SegmentedControl<Option extends string | number>({
  options,
  value,
  onChange,
  getLabel = String,
}: ChoiceProps<Option>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          hitSlop={getHitSlop(SEGMENT_HEIGHT)}
          hasHaptic
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.selected]}
        >
          <Text
            variant="secondary"
            weight={option === value ? 'semibold' : 'medium'}
            color={option === value ? 'text' : 'textMuted'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {getLabel(option)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    flexShrink: 1,
    flexDirection: 'row',
    padding: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_TARGET,
    minHeight: SEGMENT_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.small,
  },
  selected: { backgroundColor: colors.surface, boxShadow: SHADOWS.raised },
}));
