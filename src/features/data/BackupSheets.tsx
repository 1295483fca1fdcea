import type { ReactNode } from 'react';

import { ProgressSheet } from '../../ui/sheet/ProgressSheet';

import { FailureSheet } from './FailureSheet';
import { NewKeySheets } from './NewKeySheets';
import { RecoveryKeySheet } from './RecoveryKeySheet';
import type { BackupFlow } from './useBackupFlow';

export function BackupSheets({ flow }: { flow: BackupFlow }): ReactNode {
  const { step, startBackup, closeStep } = flow;
  switch (step?.kind) {
    case 'newKey':
      return (
        <NewKeySheets
          recoveryKey={step.recoveryKey}
          onConfirm={step.onConfirm}
          onClose={closeStep}
        />
      );
    case 'storedKey':
      return (
        <RecoveryKeySheet
          recoveryKey={step.recoveryKey}
          continueLabel="Done"
          onContinue={closeStep}
          onClose={closeStep}
        />
      );
    case 'keyReminder':
      return (
        <RecoveryKeySheet
          recoveryKey={step.recoveryKey}
          continueLabel="I wrote it down"
          onContinue={step.onContinue}
          onClose={closeStep}
        />
      );
    case 'progress':
      return <ProgressSheet title={step.title} progress={step.progress} />;
    case 'failure':
      return (
        <FailureSheet
          title="Couldn't save the backup"
          advice="Check that there is free storage, or choose another folder."
          retryLabel="Try again"
          onRetry={startBackup}
          onClose={closeStep}
        />
      );
    default:
      return null;
  }
}
