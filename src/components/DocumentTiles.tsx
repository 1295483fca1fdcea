import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { useSettings } from '../data/hooks';
import { useCurrentDate } from '../device/CurrentTimeProvider';
import { useDevice } from '../device/DeviceContext';
import type { DocumentContext, PrintableDocument } from '../domain/documents/documentLayout';
import { ActionTile } from '../ui/ActionTile';
import { useFormatters } from '../ui/FormattersContext';
import { useShowToast } from '../ui/toast/ToastProvider';

interface DocumentTilesProps {
  buildDocument: (context: DocumentContext) => PrintableDocument;
}

/** The "Share PDF" and "Print" tiles of a TileRow. */
export function DocumentTiles({ buildDocument }: DocumentTilesProps): ReactNode {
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
      <ActionTile icon={Share} label="Share PDF" onPress={shareDocument} />
      <ActionTile icon={Printer} label="Print" onPress={printDocument} />
    </>
  );
}
