import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from './theme/metrics';
import { useTheme } from './theme/useTheme';

/** The line between two rows of a card. */
export function Divider(): ReactNode {
  const { colors } = useTheme();
  return <View style={{ height: 1, marginLeft: SPACING.lg, backgroundColor: colors.border }} />;
}
