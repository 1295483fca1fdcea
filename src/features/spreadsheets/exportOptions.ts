import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FolderOpen from 'lucide-react-native/icons/folder-open';

import type { ExportTableName } from '../../data/queries/exportQueries';
import type { ToneName } from '../../ui/theme/colors';

interface ExportOption {
  title: string;
  icon: LucideIcon;
  tone: ToneName;
}

export const EXPORT_OPTIONS: Record<ExportTableName, ExportOption> = {
  deskFiles: { title: 'Desk files', icon: FolderOpen, tone: 'teal' },
  appointments: { title: 'Appointments', icon: CalendarDays, tone: 'blue' },
  payments: { title: 'Payments', icon: Banknote, tone: 'amber' },
  services: { title: 'Services', icon: BookOpen, tone: 'violet' },
};
