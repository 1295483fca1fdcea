import Banknote from 'lucide-react-native/icons/banknote';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { sumBy } from 'remeda';

import { deleteDeskFile } from '../../data/commands/deskFileCommands';
import { useDatabase } from '../../data/hooks';
import type { DeskFileLinks } from '../../data/queries/deskFileLinks';
import type { DeskFile } from '../../domain/schemas/deskFile';
import { CountRow } from '../../ui/CountRow';
import { DeleteButton } from '../../ui/DeleteButton';
import { useFormatters } from '../../ui/FormattersContext';
import { RowGroup } from '../../ui/RowGroup';

interface DeleteDeskFileButtonProps {
  deskFile: DeskFile;
  links: DeskFileLinks;
}

export function DeleteDeskFileButton({ deskFile, links }: DeleteDeskFileButtonProps): ReactNode {
  const database = useDatabase();
  const { formatCount } = useFormatters();
  const linkCounts = [
    { label: 'Appointments', icon: CalendarDays, count: links.appointments.length },
    { label: 'Plans', icon: ClipboardList, count: links.plans.length },
    { label: 'Quotes', icon: FileText, count: links.quotes.length },
    { label: 'Payments', icon: Banknote, count: links.payments.length },
    { label: 'Follow-ups', icon: ListChecks, count: links.followUps.length },
  ].filter(({ count }) => count > 0);
  const linkedRecordCount = sumBy(linkCounts, ({ count }) => count);

  return (
    <DeleteButton
      recordKind="desk file"
      recordName={deskFile.fileCode}
      message={
        linkedRecordCount > 0
          ? `${formatCount(linkedRecordCount, 'linked record')} will be kept and unlinked.`
          : 'No other records are linked to it.'
      }
      onDelete={() => deleteDeskFile(database, deskFile.id)}
    >
      {linkedRecordCount > 0 && (
        <RowGroup>
          {linkCounts.map((linkCount) => (
            <CountRow key={linkCount.label} {...linkCount} />
          ))}
        </RowGroup>
      )}
    </DeleteButton>
  );
}
