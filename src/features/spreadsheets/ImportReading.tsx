import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { EmptyState } from '../../ui/EmptyState';
import { ScrollContent } from '../../ui/screen/ScrollContent';
import { useTheme } from '../../ui/theme/useTheme';

/** The spinner is native, so it keeps moving while decoding blocks the JavaScript thread. */
export function ImportReading(): ReactNode {
  const { colors } = useTheme();
  return (
    <ScrollContent>
      <EmptyState
        icon={FileSpreadsheet}
        title="Opening the file"
        message="A large file can take a few seconds. Nothing is saved yet."
      >
        <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      </EmptyState>
    </ScrollContent>
  );
}
