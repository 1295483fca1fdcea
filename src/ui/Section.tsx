import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { SectionHeader, type SectionHeaderProps } from './SectionHeader';
import { SPACING } from './theme/metrics';

export function Section({ children, ...header }: PropsWithChildren<SectionHeaderProps>): ReactNode {
  return (
    <View>
      <SectionHeader {...header} />
      <View style={{ gap: SPACING.md }}>{children}</View>
    </View>
  );
}
