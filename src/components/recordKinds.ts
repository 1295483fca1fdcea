import Banknote from 'lucide-react-native/icons/banknote';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ListChecks from 'lucide-react-native/icons/list-checks';

/** The labels and the icon of each table that the user sees, in display order. */
export const RECORD_KINDS = {
  deskFiles: { title: 'Desk files', noun: 'desk file', icon: FolderOpen },
  appointments: { title: 'Appointments', noun: 'appointment', icon: CalendarDays },
  plans: { title: 'Plans', noun: 'plan', icon: ClipboardList },
  quotes: { title: 'Quotes', noun: 'quote', icon: FileText },
  payments: { title: 'Payments', noun: 'payment', icon: Banknote },
  followUps: { title: 'Follow-ups', noun: 'follow-up', icon: ListChecks },
  services: { title: 'Services', noun: 'service', icon: BookOpen },
};
