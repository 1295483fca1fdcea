import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import type { CompletedImport } from '../../data/commands/importCommands';
import type { Progress, ProgressListener } from '../../domain/batches';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useFormatters } from '../../ui/FormattersContext';
import { ScreenFooter } from '../../ui/screen/ScreenFooter';
import { ProgressSheet } from '../../ui/sheet/ProgressSheet';
import { useShowToast } from '../../ui/toast/ToastProvider';
import { useRunCommand } from '../../ui/useRunCommand';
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
  const runCommand = useRunCommand();
  const { submitAction, isSubmitting, hasFailed } = useSubmission();
  const [progress, setProgress] = useState<Progress | null>(null);

  async function importRows(): Promise<void> {
    setProgress(null);
    const { importedCount, undoImport } = await onImport(setProgress);
    goBack();
    showToast({
      message: `Imported ${formatCount(importedCount, recordKind)}`,
      action: {
        label: 'Undo',
        onPress: () => runCommand(undoImport, { message: 'Import undone' }),
      },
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
      {isSubmitting && <ProgressSheet title={`Importing ${recordKind}s`} progress={progress} />}
    </ScreenFooter>
  );
}
