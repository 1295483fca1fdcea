import type { ReactNode } from 'react';

import { ConfirmSheet } from '../sheet/ConfirmSheet';

interface DiscardChangesSheetProps {
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardChangesSheet({ onDiscard, onClose }: DiscardChangesSheetProps): ReactNode {
  return (
    <ConfirmSheet
      title="Discard your changes?"
      message="What you entered has not been saved."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
