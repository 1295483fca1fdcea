import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { CompletedImport } from '../../data/commands/importCommands';
import type { ProgressListener } from '../../domain/batches';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useFormatters } from '../../ui/FormattersContext';
import { ScreenFooter } from '../../ui/screen/ScreenFooter';
import { useRunWithProgress } from '../../ui/sheet/useRunWithProgress';
import { useShowToast } from '../../ui/toast/ToastProvider';
import { SAVE_ERROR_MESSAGE, useSubmission } from '../../ui/useSubmission';

interface ImportFooterProps {
  recordKind: string;
  /** Null while it is unknown. */
  newCount: number | null;
  pendingChoiceMessage: string | null;
  onImport: (onProgress: ProgressListener) => Promise<CompletedImport>;
}

/** Runs the import, then leaves the screen. */
export function ImportFooter({
  recordKind,
  newCount,
  pendingChoiceMessage,
  onImport,
}: ImportFooterProps): ReactNode {
  const { goBack } = useNavigation();
  const { formatCount } = useFormatters();
  const showToast = useShowToast();
  const runWithProgress = useRunWithProgress();
  const { submitAction, isSubmitting, hasFailed } = useSubmission();

  async function undoRows(completedImport: CompletedImport): Promise<void> {
    try {
      const keptCount = await runWithProgress('Undoing the import', completedImport.undoImport);
      const keptText = `, except ${formatCount(keptCount, recordKind)} that you've used since`;
      showToast({ message: `Import undone${keptCount > 0 ? keptText : ''}` });
    } catch {
      showToast({
        message: "Couldn't undo the import",
        kind: 'error',
        action: { label: 'Try again', onPress: () => undoRows(completedImport) },
      });
    }
  }

  async function importRows(): Promise<void> {
    const completedImport = await runWithProgress(`Importing ${recordKind}s`, onImport);
    goBack();
    showToast({
      message: `Imported ${formatCount(completedImport.importedCount, recordKind)}`,
      action: { label: 'Undo', onPress: () => undoRows(completedImport) },
    });
  }

  const subject = newCount === null ? `${recordKind}s` : formatCount(newCount, recordKind);
  return (
    <ScreenFooter>
      {pendingChoiceMessage !== null && <Banner kind="warning" message={pendingChoiceMessage} />}
      {hasFailed && <Banner kind="error" message={SAVE_ERROR_MESSAGE} />}
      <Button
        label={newCount === 0 ? 'Nothing new to import' : `Import ${subject}`}
        isBusy={isSubmitting}
        isDisabled={!newCount || pendingChoiceMessage !== null}
        onPress={() => submitAction(importRows)}
      />
    </ScreenFooter>
  );
}
