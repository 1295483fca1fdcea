import type { ReactNode } from 'react';

import type { AppointmentStatus } from '../domain/schemas/appointment';
import type { PlanStatus } from '../domain/schemas/plan';
import type { QuoteStatus } from '../domain/schemas/quote';
import { Badge } from '../ui/Badge';
import type { ToneName } from '../ui/theme/colors';

type Status = AppointmentStatus | PlanStatus | QuoteStatus;

export const STATUS_TONES: Record<Status, ToneName> = {
  Scheduled: 'blue',
  Sent: 'blue',
  Confirmed: 'violet',
  'Checked In': 'amber',
  'On Hold': 'amber',
  Completed: 'teal',
  Active: 'teal',
  Accepted: 'teal',
  Cancelled: 'gray',
  Draft: 'gray',
  Expired: 'gray',
  'No Show': 'red',
  Declined: 'red',
};

export function StatusBadge({ status }: { status: Status }): ReactNode {
  return <Badge label={status} tone={STATUS_TONES[status]} />;
}
