import FolderPlus from 'lucide-react-native/icons/folder-plus';
import type { PropsWithChildren, ReactNode } from 'react';

import { EmptyState } from '../../ui/EmptyState';

export function NoDeskFilesState({ children }: PropsWithChildren): ReactNode {
  return (
    <EmptyState
      icon={FolderPlus}
      title="No desk files yet"
      message="A desk file keeps a patient's contact details, visits and quotes together."
    >
      {children}
    </EmptyState>
  );
}
