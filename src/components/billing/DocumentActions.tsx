import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { useSettings } from '../../data/hooks';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import { useDevice } from '../../device/DeviceContext';
import type { DocumentContext, PrintableDocument } from '../../domain/documents/documentLayout';
import { ActionTile } from '../../ui/ActionTile';
import { useFormatters } from '../../ui/FormattersContext';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { TileRow } from '../../ui/TileRow';
import { useShowToast } from '../../ui/toast/ToastProvider';

interface DocumentActionsProps {
  buildDocument: (context: DocumentContext) => PrintableDocument;
  /** ActionTile elements that come first. */
  children?: ReactNode;
}

/** A row with the "Share PDF" and "Print" tiles. */
export function DocumentActions({ buildDocument, children }: DocumentActionsProps): ReactNode {
  const { printer } = useDevice();
  const showToast = useShowToast();
  const context = { practice: useSettings(), formatters: useFormatters(), today: useCurrentDate() };

  async function shareDocument(): Promise<void> {
    try {
      const { html, fileName } = buildDocument(context);
      await printer.sharePdf(html, fileName);
    } catch {
      showToast({ message: "Couldn't share the PDF — try again", kind: 'error' });
    }
  }

  async function printDocument(): Promise<void> {
    try {
      await printer.printHtml(buildDocument(context).html);
    } catch {
      showToast({ message: "Couldn't print — try again, or share the PDF", kind: 'error' });
    }
  }

  return (
    <>
      <TileRow>
        {children}
        <ActionTile icon={Share} label="Share PDF" onPress={shareDocument} />
        <ActionTile icon={Printer} label="Print" onPress={printDocument} />
      </TileRow>
      {context.practice.practiceName === null && (
        <Text variant="caption" color="textMuted" style={{ paddingHorizontal: SPACING.xs }}>
          Add the practice name in More › Settings for the letterhead.
        </Text>
      )}
    </>
  );
}
