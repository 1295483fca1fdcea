import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Sun from 'lucide-react-native/icons/sun';

import type { TabRootName } from '../navigation/routes';

interface Tab {
  rootName: TabRootName;
  label: string;
  icon: LucideIcon;
}

export const TABS: readonly Tab[] = [
  { rootName: 'Today', label: 'Today', icon: Sun },
  { rootName: 'DeskFiles', label: 'Desk Files', icon: FolderOpen },
  { rootName: 'Schedule', label: 'Schedule', icon: CalendarDays },
  { rootName: 'Plans', label: 'Plans', icon: ClipboardList },
  { rootName: 'More', label: 'More', icon: LayoutGrid },
];
