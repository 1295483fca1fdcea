import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../ui/Card';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';

const DURATION_OPTIONS: readonly number[] = [15, 20, 30, 45, 60];

interface DefaultDurationCardProps {
  durationMinutes: number;
  onChange: (durationMinutes: number) => void;
}

export function DefaultDurationCard({
  durationMinutes,
  onChange,
}: DefaultDurationCardProps): ReactNode {
  return (
    <Card style={{ gap: SPACING.md }}>
      <View accessible>
        <Text weight="medium">Default duration: {durationMinutes} min</Text>
        <Text variant="secondary" color="textMuted">
          For services that have none in the file
        </Text>
      </View>
      <SegmentedControl options={DURATION_OPTIONS} value={durationMinutes} onChange={onChange} />
    </Card>
  );
}
