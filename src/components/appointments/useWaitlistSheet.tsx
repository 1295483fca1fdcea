import { useState, type ReactNode } from 'react';

import { useRecords } from '../../data/hooks';
import { listWaitlistOffers } from '../../data/queries/waitlistQueries';
import { useCurrentTime } from '../../device/CurrentTimeProvider';
import type { Appointment } from '../../domain/schemas/appointment';

import { WaitlistSheet } from './WaitlistSheet';

interface WaitlistSheetState {
  waitlistSheet: ReactNode;
  /** The sheet stays open only while a waitlisted visit fits the time of `cancelledVisit`. */
  openWaitlistSheet: (cancelledVisit: Appointment) => void;
}

export function useWaitlistSheet(): WaitlistSheetState {
  const records = useRecords();
  const now = useCurrentTime();
  const [cancelledVisit, setCancelledVisit] = useState<Appointment | null>(null);
  const offers = cancelledVisit ? listWaitlistOffers(records, cancelledVisit, now) : [];
  if (cancelledVisit && offers.length === 0) setCancelledVisit(null);

  return {
    openWaitlistSheet: setCancelledVisit,
    waitlistSheet: cancelledVisit && (
      <WaitlistSheet
        freedSlot={cancelledVisit}
        offers={offers}
        onClose={() => setCancelledVisit(null)}
      />
    ),
  };
}
