import type { ReactNode } from 'react';

import { deleteChair } from '../../data/commands/chairCommands';
import { useDatabase, useRecords } from '../../data/hooks';
import { listChairs } from '../../data/queries/chairQueries';
import { countOpenAppointmentsInChair } from '../../data/queries/openAppointmentCounts';
import { DEFAULT_CHAIR } from '../../domain/availability/chairs';
import type { Chair } from '../../domain/schemas/chair';
import { Banner } from '../../ui/Banner';
import { useFormatters } from '../../ui/FormattersContext';
import { ConfirmSheet } from '../../ui/sheet/ConfirmSheet';
import { useShowToast } from '../../ui/toast/ToastProvider';

interface DeleteChairSheetProps {
  chair: Chair;
  onClose: () => void;
}

export function DeleteChairSheet({ chair, onClose }: DeleteChairSheetProps): ReactNode {
  const database = useDatabase();
  const records = useRecords();
  const showToast = useShowToast();
  const { formatCount } = useFormatters();
  const targetChair = listChairs(records).find(({ id }) => id !== chair.id) ?? DEFAULT_CHAIR;
  const bookedCount = countOpenAppointmentsInChair(records, chair.id);

  async function confirmDeletion(): Promise<void> {
    await deleteChair(database, chair.id);
    showToast({ message: 'Chair deleted' });
  }

  return (
    <ConfirmSheet
      title={`Delete ${chair.name}?`}
      message={`Its appointments are kept and move to ${targetChair.name}.`}
      confirmLabel="Delete chair"
      onConfirm={confirmDeletion}
      onClose={onClose}
    >
      {bookedCount > 0 && (
        <Banner
          kind="warning"
          message={`${formatCount(bookedCount, 'booked visit')} may then overlap others there.`}
        />
      )}
    </ConfirmSheet>
  );
}
