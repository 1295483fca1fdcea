import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { SPACING } from './theme/metrics';

export function NotesRow({ label, notes }: { label: string; notes: string }): ReactNode {
  return (
    <View style={{ paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md }}>
      <Text variant="secondary" color="textMuted">
        {label}
      </Text>
      <Text selectable>{notes}</Text>
    </View>
  );
}
