import type { ReactNode } from 'react';

import type { DashboardRange } from '../../domain/schemas/settings';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';

export function EmptyChartCard({
  title,
  range,
}: {
  title: string;
  range: DashboardRange;
}): ReactNode {
  return (
    <Card accessible>
      <Text weight="semibold">{title}</Text>
      <Text variant="secondary" color="textMuted">{`No visits in the last ${range} days`}</Text>
    </Card>
  );
}
