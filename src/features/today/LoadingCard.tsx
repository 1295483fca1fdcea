import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton } from '../../ui/Skeleton';
import { RADII } from '../../ui/theme/metrics';

export function LoadingCard({ height }: { height: number }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading" aria-busy>
      <Skeleton height={height} borderRadius={RADII.card} />
    </View>
  );
}
