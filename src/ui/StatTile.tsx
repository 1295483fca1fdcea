import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormatters } from './FormattersContext';
import { Skeleton } from './Skeleton';
import { Text } from './Text';
import { RADII, SPACING } from './theme/metrics';
import { createStylesHook } from './theme/useTheme';
import { Touchable } from './Touchable';
import { useFontScale } from './useFontScale';
import { useIsNarrowLayout } from './useIsNarrowLayout';

const MIN_TILE_WIDTH = 84;

interface StatTileProps {
  label: string;
  /** Null shows a skeleton. */
  count: number | null;
  onPress?: () => void;
}

export function StatTile({ label, count, onPress }: StatTileProps): ReactNode {
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const fontScale = useFontScale();
  const isNarrow = useIsNarrowLayout();
  const tileProps = {
    'aria-label': `${label}: ${count === null ? 'loading' : formatNumber(count)}`,
    style: [styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }],
  };
  const content = (
    <>
      {count === null ? (
        <Skeleton width={32} height={28} />
      ) : (
        <Text variant="title" isTabular>
          {formatNumber(count)}
        </Text>
      )}
      <Text variant={isNarrow ? 'caption' : 'secondary'} color="textMuted">
        {label}
      </Text>
    </>
  );

  if (!onPress)
    return (
      <View accessible {...tileProps}>
        {content}
      </View>
    );
  return (
    <Touchable onPress={onPress} {...tileProps}>
      {content}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    flexGrow: 1,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
}));
