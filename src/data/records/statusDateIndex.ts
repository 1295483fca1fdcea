import { fromKeys, groupBy } from 'remeda';

import { createGroupIndex, type GroupIndex } from './groupIndex';
import type { RecordIndex } from './RecordIndex';
import { getDatePart, type LocalDate } from '../../domain/localDate';
import {
  APPOINTMENT_STATUSES,
  type Appointment,
  type AppointmentStatus,
} from '../../domain/schemas/appointment';

export interface StatusDateIndex extends RecordIndex<Appointment> {
  /** Returns the appointments that have `status`, grouped by start date. */
  getDateIndex: (status: AppointmentStatus) => GroupIndex<Appointment, LocalDate>;
}

export function createStatusDateIndex(): StatusDateIndex {
  const dateIndexes = fromKeys(APPOINTMENT_STATUSES, () =>
    createGroupIndex<Appointment>(({ start }) => getDatePart(start)),
  );

  return {
    getDateIndex: (status) => dateIndexes[status],
    applyChanges: (removed, added) => {
      const removedByStatus = groupBy(removed, ({ status }) => status);
      const addedByStatus = groupBy(added, ({ status }) => status);
      for (const status of APPOINTMENT_STATUSES) {
        dateIndexes[status].applyChanges(
          removedByStatus[status] ?? [],
          addedByStatus[status] ?? [],
        );
      }
    },
  };
}
