import type { ReactNode } from 'react';

import type { WaitlistOffer } from '../../data/queries/waitlistQueries';
import type { TimeSlot } from '../../domain/availability/timeSlot';
import { Button } from '../../ui/Button';
import { FieldFrame } from '../../ui/form/FieldFrame';
import { RowGroup } from '../../ui/RowGroup';
import { Sheet } from '../../ui/sheet/Sheet';
import { useSubmission } from '../../ui/useSubmission';
import { useTimeSlotLabel } from '../availability/useTimeSlotLabel';

import { useAppointmentReschedule } from './useAppointmentReschedule';
import { WaitlistOfferRow } from './WaitlistOfferRow';

interface WaitlistSheetProps {
  freedSlot: TimeSlot;
  offers: readonly WaitlistOffer[];
  onClose: () => void;
}

export function WaitlistSheet({ freedSlot, offers, onClose }: WaitlistSheetProps): ReactNode {
  const freedTimeLabel = useTimeSlotLabel(freedSlot);
  const moveAppointment = useAppointmentReschedule();
  // Ignores a tap on a second row while the first move is being saved.
  const { submitAction } = useSubmission();

  async function acceptOffer({ appointment, slot }: WaitlistOffer): Promise<void> {
    if (await moveAppointment(appointment, slot)) onClose();
  }

  return (
    <Sheet
      title="Fill this time?"
      subtitle={freedTimeLabel}
      isToastKept
      onClose={onClose}
      footer={<Button label="Leave it free" variant="secondary" onPress={onClose} />}
    >
      <FieldFrame label="Waiting for an earlier time">
        <RowGroup>
          {offers.map((offer) => (
            <WaitlistOfferRow
              key={offer.appointment.id}
              appointment={offer.appointment}
              onMove={() => submitAction(() => acceptOffer(offer))}
            />
          ))}
        </RowGroup>
      </FieldFrame>
    </Sheet>
  );
}
