import { useState, type ReactNode } from 'react';

import type { RecoveryKey } from '../../domain/backup/recoveryKey';
import { FieldError } from '../../domain/FieldError';
import { Button } from '../../ui/Button';

import { KeyEntrySheet } from './KeyEntrySheet';
import { RecoveryKeySheet } from './RecoveryKeySheet';

interface NewKeySheetsProps {
  recoveryKey: RecoveryKey;
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

/** Shows a new key, then has the user type it, which proves that the written copy is correct. */
export function NewKeySheets({ recoveryKey, onConfirm, onClose }: NewKeySheetsProps): ReactNode {
  // In `review`, the key covers the entry sheet, which keeps its typed text.
  const [stage, setStage] = useState<'display' | 'entry' | 'review'>('display');

  async function confirmKey(typedKey: RecoveryKey): Promise<void> {
    if (typedKey !== recoveryKey) {
      throw new FieldError('recoveryKey', "This doesn't match. Check your copy against the key.");
    }
    await onConfirm();
  }

  return (
    <>
      {stage !== 'display' && (
        <KeyEntrySheet
          title="Check your copy"
          subtitle="Type the key from what you wrote down. You only do this once."
          saveLabel="Confirm key"
          onSubmit={confirmKey}
          onClose={onClose}
        >
          <Button
            label="Show the key again"
            variant="plain"
            isCompact
            onPress={() => setStage('review')}
          />
        </KeyEntrySheet>
      )}
      {stage !== 'entry' && (
        <RecoveryKeySheet
          recoveryKey={recoveryKey}
          continueLabel="I wrote it down"
          onContinue={() => setStage('entry')}
          onClose={stage === 'review' ? () => setStage('entry') : onClose}
        />
      )}
    </>
  );
}
