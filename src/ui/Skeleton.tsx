import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';

import { useTheme } from './theme/useTheme';

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  borderRadius?: number;
}

export function Skeleton({ width = '100%', height, borderRadius = 7 }: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius, backgroundColor: colors.surfaceMuted }} />;
}
