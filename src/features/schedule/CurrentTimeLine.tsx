import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCurrentTime } from '../../device/CurrentTimeProvider';
import { getTimePart } from '../../domain/localDate';
import { useFormatters } from '../../ui/FormattersContext';
import { Text } from '../../ui/Text';
import { RADII, SPACING } from '../../ui/theme/metrics';
import { MAX_COMPACT_FONT_SCALE } from '../../ui/theme/typography';
import { createStylesHook } from '../../ui/theme/useTheme';

import { TIME_LABEL_HEIGHT } from './dayDimensions';

export function CurrentTimeLine({ top }: { top: number }): ReactNode {
  const styles = useStyles();
  const time = getTimePart(useCurrentTime());
  const { formatTime, formatTimeParts } = useFormatters();

  return (
    <View style={[styles.marker, { top }]}>
      <View accessible aria-label={`Now, ${formatTime(time)}`} style={styles.label}>
        <Text
          variant="caption"
          weight="semibold"
          color="onDanger"
          isTabular
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {formatTimeParts(time).clockTime}
        </Text>
      </View>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  marker: {
    position: 'absolute',
    left: SPACING.md,
    right: 0,
    marginTop: -TIME_LABEL_HEIGHT / 2,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  label: {
    height: TIME_LABEL_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADII.full,
    backgroundColor: colors.danger,
  },
  line: { flex: 1, height: 2, backgroundColor: colors.danger },
}));
