import type { ReactNode } from 'react';
import { mapValues } from 'remeda';

import { RecordCounts } from '../../components/RecordCounts';
import type { Backup } from '../../data/backup/backupCodec';
import { useDatabase, useRecords } from '../../data/hooks';
import { getDatePart, getTimePart } from '../../domain/localDate';
import { useFormatters } from '../../ui/FormattersContext';
import { ListRow } from '../../ui/ListRow';
import { ConfirmSheet } from '../../ui/sheet/ConfirmSheet';

import { formatRecordTotals } from './backupLabels';
import { MissingBackupBanner } from './MissingBackupBanner';

interface ConfirmRestoreSheetProps {
  backup: Backup;
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

export function ConfirmRestoreSheet({ backup, ...handlers }: ConfirmRestoreSheetProps): ReactNode {
  const database = useDatabase();
  const records = useRecords();
  const formatters = useFormatters();
  const dateText = formatters.formatDate(getDatePart(backup.createdAt), 'monthDayYear');
  const timeText = formatters.formatTime(getTimePart(backup.createdAt));
  const countByTable = mapValues(backup.data.tables, (rows) => rows.length);
  const hasLoadFailed = database.getLoadError() !== null;

  function describeConsequence(): string {
    if (hasLoadFailed) {
      return "The app will use these records. The file that couldn't be opened stays on this phone.";
    }
    return records.deskFiles.size + records.appointments.size === 0
      ? 'It replaces every record and setting on this phone.'
      : `It replaces everything on this phone, including ${formatRecordTotals(records, formatters)}. This can't be undone.`;
  }

  return (
    <ConfirmSheet
      title="Restore this backup?"
      message={describeConsequence()}
      confirmLabel="Replace and restore"
      cancelLabel="Cancel"
      {...handlers}
    >
      {!hasLoadFailed && <MissingBackupBanner />}
      <RecordCounts
        header={<ListRow title={`Made ${dateText}, ${timeText}`} />}
        countByTable={{ deskFiles: 0, appointments: 0, ...countByTable }}
      />
    </ConfirmSheet>
  );
}
