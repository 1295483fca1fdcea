import Banknote from 'lucide-react-native/icons/banknote';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';

import type { TableName } from '../../domain/schemas/tables';
import { CountRow } from '../../ui/CountRow';
import { RowGroup } from '../../ui/RowGroup';

const COUNTED_TABLES = [
  { tableName: 'deskFiles', label: 'Desk files', icon: FolderOpen },
  { tableName: 'appointments', label: 'Appointments', icon: CalendarDays },
  { tableName: 'plans', label: 'Plans', icon: ClipboardList },
  { tableName: 'quotes', label: 'Quotes', icon: FileText },
  { tableName: 'payments', label: 'Payments', icon: Banknote },
  { tableName: 'followUps', label: 'Follow-ups', icon: ListChecks },
  { tableName: 'services', label: 'Services', icon: BookOpen },
] as const;

interface RecordCountsProps {
  /** A row above the counts. */
  header?: ReactNode;
  /** A table without an entry has no row. */
  countByTable: Partial<Record<TableName, number>>;
}

export function RecordCounts({ header, countByTable }: RecordCountsProps): ReactNode {
  return (
    <RowGroup>
      {header}
      {COUNTED_TABLES.map(({ tableName, ...row }) => {
        const count = countByTable[tableName];
        return count !== undefined && <CountRow key={tableName} {...row} count={count} />;
      })}
    </RowGroup>
  );
}
