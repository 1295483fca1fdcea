import { getRecallCallDate } from '../../domain/calls/recall';
import type { LocalDate } from '../../domain/localDate';
import type { Appointment } from '../../domain/schemas/appointment';
import type { DeskFile } from '../../domain/schemas/deskFile';

import { createGroupIndex, type GroupIndex } from './groupIndex';
import type { RecordIndex } from './RecordIndex';

export interface Recall {
  deskFile: DeskFile;
  recallDate: LocalDate;
  /** The result of getRecallCallDate. */
  callDate: LocalDate;
}

export interface RecallIndex extends RecordIndex<DeskFile> {
  /** Register it as an index of the appointments table. */
  appointmentListener: RecordIndex<Appointment>;
  getCallDateIndex: () => GroupIndex<Recall, LocalDate>;
}

/** Depends on two tables, so a change only marks its desk file, and the next read re-indexes it. */
export function createRecallIndex(appointmentsByDeskFile: GroupIndex<Appointment>): RecallIndex {
  // Has only the desk files with a recall date.
  const deskFilesById = new Map<string, DeskFile>();
  const recallsByFileId = new Map<string, Recall>();
  const staleFileIds = new Set<string>();
  const callDateIndex = createGroupIndex<Recall>(({ callDate }) => callDate);

  function reindexDeskFile(id: string): void {
    const previousRecall = recallsByFileId.get(id);
    if (previousRecall) callDateIndex.applyChanges([previousRecall], []);
    recallsByFileId.delete(id);

    const deskFile = deskFilesById.get(id);
    const recallDate = deskFile?.nextFollowUp;
    if (!recallDate) return;
    const callDate = getRecallCallDate(recallDate, appointmentsByDeskFile.get(id));
    if (callDate === null) return;

    const recall = { deskFile, recallDate, callDate };
    recallsByFileId.set(id, recall);
    callDateIndex.applyChanges([], [recall]);
  }

  function markStale({ deskFileId }: Appointment): void {
    if (deskFileId !== null && deskFilesById.has(deskFileId)) staleFileIds.add(deskFileId);
  }

  return {
    applyChanges: (removed, added) => {
      const addedWithRecall = added.filter(({ nextFollowUp }) => nextFollowUp !== null);
      for (const { id } of removed) deskFilesById.delete(id);
      for (const deskFile of addedWithRecall) deskFilesById.set(deskFile.id, deskFile);
      for (const { id } of [...removed, ...addedWithRecall]) staleFileIds.add(id);
    },
    appointmentListener: {
      applyChanges: (removed, added) => [...removed, ...added].forEach(markStale),
    },
    getCallDateIndex: () => {
      staleFileIds.forEach(reindexDeskFile);
      staleFileIds.clear();
      return callDateIndex;
    },
  };
}
