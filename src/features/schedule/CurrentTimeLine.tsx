import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GRID_INSETS, TIME_LABEL_HEIGHT } from './dayDimensions';
import { useCurrentTime } from '../../device/CurrentTimeProvider';
import { getTimePart } from '../../domain/localDate';
import { useFormatters } from '../../ui/FormattersContext';
import { Text } from '../../ui/Text';
import { RADII, SPACING } from '../../ui/theme/metrics';
import { MAX_COMPACT_FONT_SCALE } from '../../ui/theme/typography';
import { createStylesHook } from '../../ui/theme/useTheme';

const LINE_WIDTH = 2;

/** The line is solid below later siblings and faint above them, so that it strikes out no text. */
export function CurrentTimeLine({ top }: { top: number }): ReactNode {
  const styles = useStyles();
  const time = getTimePart(useCurrentTime());
  const { formatTime, formatTimeParts } = useFormatters();

  return (
    <>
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
      <View pointerEvents="none" style={[styles.line, styles.overlay, { top }]} />
    </>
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
  },
  label: {
    height: TIME_LABEL_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADII.full,
    backgroundColor: colors.danger,
  },
  line: { flex: 1, height: LINE_WIDTH, backgroundColor: colors.danger },
  overlay: {
    position: 'absolute',
    ...GRID_INSETS,
    zIndex: 1,
    marginTop: -LINE_WIDTH / 2,
    opacity: 0.16,
  },
}));
