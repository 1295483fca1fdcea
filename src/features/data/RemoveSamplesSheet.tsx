import { useState, type ReactNode } from 'react';

import { RecordCounts } from '../../components/RecordCounts';
import { removeSampleData } from '../../data/commands/eraseCommands';
import { useDatabase } from '../../data/hooks';
import { summarizeSampleData } from '../../data/queries/sampleDataQueries';
import { useFormatters } from '../../ui/FormattersContext';
import { ConfirmSheet } from '../../ui/sheet/ConfirmSheet';
import { useShowToast } from '../../ui/toast/ToastProvider';

export function RemoveSamplesSheet({ onClose }: { onClose: () => void }): ReactNode {
  const database = useDatabase();
  const showToast = useShowToast();
  const { formatCount } = useFormatters();
  const [{ sampleCount, sampleCountByTable, unlinkedCount }] = useState(() =>
    summarizeSampleData(database.getRecords()),
  );

  async function removeSamples(): Promise<void> {
    await removeSampleData(database);
    showToast({ message: 'Sample data removed' });
  }

  return (
    <ConfirmSheet
      title={`Remove ${formatCount(sampleCount, 'sample record')}?`}
      message={
        unlinkedCount > 0
          ? `Your own records stay. ${formatCount(unlinkedCount, 'record')} of yours will be unlinked from the samples.`
          : 'Your own records stay as they are.'
      }
      confirmLabel="Remove sample data"
      cancelLabel="Keep the samples"
      onConfirm={removeSamples}
      onClose={onClose}
    >
      <RecordCounts countByTable={sampleCountByTable} />
    </ConfirmSheet>
  );
}
