import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from './Divider';
import { RADII } from './theme/metrics';
import { createStylesHook } from './theme/useTheme';

interface CardSegmentProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** Wraps one row of a VirtualList, so that consecutive rows look like one RowGroup. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && (
        <View style={styles.divider}>
          <Divider />
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  segment: { backgroundColor: colors.surface },
  // The divider adds no height, because FlashList ignores a change in height of one point.
  divider: { position: 'absolute', top: 0, left: 0, right: 0 },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
}));
