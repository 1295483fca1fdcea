import type { ReactNode } from 'react';

import { ProgressSheet } from '../../ui/sheet/ProgressSheet';

import { ConfirmRestoreSheet } from './ConfirmRestoreSheet';
import { FailureSheet } from './FailureSheet';
import { KeyEntrySheet } from './KeyEntrySheet';
import type { RestoreFailureReason, RestoreFlow } from './useRestoreFlow';

const FAILURE_TEXTS: Record<RestoreFailureReason, { title: string; advice: string }> = {
  foreignFile: {
    title: "This file isn't a backup",
    advice: 'Nothing was changed. Choose a file whose name ends in .ddbackup.',
  },
  tooLarge: {
    title: 'This file is too large',
    advice: 'Nothing was changed. Choose a .ddbackup file of up to 400 MB.',
  },
  damagedFile: {
    title: 'This backup is damaged or incomplete',
    advice: 'Nothing was changed. Copy the file to this phone again, or choose an earlier backup.',
  },
  newerVersion: {
    title: 'This backup needs a newer app',
    advice: 'Nothing was changed. Update the app, then restore the backup again.',
  },
  readFailed: {
    title: "Couldn't read this file",
    advice: 'Nothing was changed. Copy the file to this phone, then choose it again.',
  },
  writeFailed: {
    title: "Couldn't restore the backup",
    advice: 'Check that the phone has free storage, then choose the backup again.',
  },
};

export function RestoreSheets({ flow }: { flow: RestoreFlow }): ReactNode {
  const { step, startRestore, submitKey, confirmRestore, closeStep } = flow;
  switch (step?.kind) {
    case 'keyEntry':
      return (
        <KeyEntrySheet
          title="Enter your recovery key"
          subtitle="This backup is locked with the key that you wrote down before making it."
          saveLabel="Open backup"
          onSubmit={(typedKey) => submitKey(step.container, typedKey)}
          onClose={closeStep}
        />
      );
    case 'progress':
      return <ProgressSheet title={step.title} progress={step.progress} />;
    case 'confirmation':
      return (
        <ConfirmRestoreSheet
          backup={step.backup}
          onConfirm={() => confirmRestore(step.backup, step.recoveryKey)}
          onClose={closeStep}
        />
      );
    case 'failure':
      return (
        <FailureSheet
          {...FAILURE_TEXTS[step.reason]}
          retryLabel="Choose a file"
          onRetry={startRestore}
          onClose={closeStep}
        />
      );
    default:
      return null;
  }
}
