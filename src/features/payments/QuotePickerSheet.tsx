import { useState, type ReactNode } from 'react';

import { QuoteList } from '../../components/billing/QuoteList';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/sheet/Sheet';

interface QuotePickerSheetProps {
  /** The list starts with this file's quotes only. */
  initialDeskFileId: string | undefined;
  onSelect: (quoteId: string) => void;
  onClose: () => void;
}

export function QuotePickerSheet({
  initialDeskFileId,
  onSelect,
  onClose,
}: QuotePickerSheetProps): ReactNode {
  const [deskFileId, setDeskFileId] = useState(initialDeskFileId);
  return (
    <Sheet title="Choose a quote" isFullHeight onClose={onClose}>
      <QuoteList
        deskFileId={deskFileId}
        emptyAction={<Button label="Continue without a quote" variant="soft" onPress={onClose} />}
        onPress={onSelect}
        onShowAll={() => setDeskFileId(undefined)}
      />
    </Sheet>
  );
}
