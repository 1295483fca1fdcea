import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { range } from 'remeda';

import { RowGroup } from './RowGroup';
import { Skeleton } from './Skeleton';
import { RADII, SPACING } from './theme/metrics';

export function SkeletonRows({ rowCount }: { rowCount: number }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading" aria-busy>
      <RowGroup>
        {range(0, rowCount).map((rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            <Skeleton width={40} height={40} borderRadius={RADII.full} />
            <View style={styles.lines}>
              <Skeleton width={rowIndex % 2 === 0 ? '55%' : '45%'} height={14} />
              <Skeleton width="75%" height={12} />
            </View>
          </View>
        ))}
      </RowGroup>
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
  lines: { flex: 1, gap: SPACING.sm },
});
