import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';

import { useRecords } from '../../data/hooks';
import { listWaitlistOffers } from '../../data/queries/waitlistQueries';
import { useCurrentTime } from '../../device/CurrentTimeProvider';
import type { Appointment } from '../../domain/schemas/appointment';
import { useFormatters } from '../../ui/FormattersContext';
import { MenuRow } from '../../ui/MenuRow';
import { RowGroup } from '../../ui/RowGroup';

interface FillTimeRowProps {
  cancelledVisit: Appointment;
  onPress: (cancelledVisit: Appointment) => void;
}

/** Renders nothing unless a waitlisted visit fits the time of `cancelledVisit`. */
export function FillTimeRow({ cancelledVisit, onPress }: FillTimeRowProps): ReactNode {
  const records = useRecords();
  const now = useCurrentTime();
  const { formatCount } = useFormatters();
  const offerCount = listWaitlistOffers(records, cancelledVisit, now).length;
  if (offerCount === 0) return null;

  return (
    <RowGroup>
      <MenuRow
        title="Fill this time"
        subtitle={`${formatCount(offerCount, 'visit wants', 'visits want')} an earlier time`}
        icon={Hourglass}
        tone="amber"
        onPress={() => onPress(cancelledVisit)}
      />
    </RowGroup>
  );
}
