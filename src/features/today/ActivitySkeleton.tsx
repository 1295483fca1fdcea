import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../ui/Card';
import { Skeleton } from '../../ui/Skeleton';
import { RADII, SPACING } from '../../ui/theme/metrics';

const BAR_HEIGHTS = [64, 88, 72, 104, 56, 96, 112];

export function ActivitySkeleton(): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading" aria-busy style={styles.column}>
      <Card style={styles.column}>
        <Skeleton width="25%" height={16} />
        <Skeleton width="50%" height={40} />
        <Skeleton height={22} />
      </Card>
      <Card style={styles.column}>
        <Skeleton width="30%" height={20} />
        <View style={styles.statusMix}>
          <Skeleton width={128} height={128} borderRadius={RADII.full} />
          <View style={styles.legend}>
            <Skeleton height={20} />
            <Skeleton height={20} />
            <Skeleton height={20} />
          </View>
        </View>
      </Card>
      <Card style={styles.column}>
        <Skeleton width="35%" height={20} />
        <View style={styles.bars}>
          {BAR_HEIGHTS.map((height) => (
            <Skeleton key={height} width="10%" height={height} />
          ))}
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.md },
  statusMix: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxl },
  legend: { flex: 1, gap: SPACING.xl },
  bars: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
});
