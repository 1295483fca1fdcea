import type { ReactNode } from 'react';

import { Screen } from '../../ui/screen/Screen';
import { StackHeader } from '../../ui/screen/StackHeader';

export function PlanBookingScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="PlanBooking" />
    </Screen>
  );
}
