import BookOpen from 'lucide-react-native/icons/book-open';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '../../ui/EmptyState';
import { MenuRow } from '../../ui/MenuRow';
import { RowGroup } from '../../ui/RowGroup';
import { ScrollContent } from '../../ui/screen/ScrollContent';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { useAnnouncement } from '../../ui/useAnnouncement';

import type { ImportTableName } from './useImportFile';

interface ImportStartProps {
  /** Why the last chosen file was refused. */
  errorMessage: string | null;
  onPickFile: (tableName: ImportTableName) => void;
}

export function ImportStart({ errorMessage, onPickFile }: ImportStartProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  useAnnouncement(errorMessage ?? undefined);

  // The key resets the scroll position, so that a new error is in view.
  return (
    <ScrollContent key={errorMessage}>
      {errorMessage === null ? (
        <EmptyState
          icon={FileSpreadsheet}
          title="Bring in your records"
          message="Choose a CSV file from your spreadsheet or practice software. You'll see a preview before anything is saved."
        />
      ) : (
        <EmptyState
          icon={TriangleAlert}
          tone="amber"
          title="Couldn't import that file"
          message={errorMessage}
        />
      )}
      <Section title="What's in the file?">
        <RowGroup>
          <MenuRow
            title="Desk files"
            subtitle="Codes, names, phones and emails"
            icon={FolderOpen}
            tone="teal"
            onPress={() => onPickFile('deskFiles')}
          />
          <MenuRow
            title="Services"
            subtitle="Names, durations and fees"
            icon={BookOpen}
            tone="violet"
            onPress={() => onPickFile('services')}
          />
        </RowGroup>
      </Section>
      <Text variant="secondary" color="textMuted" style={[styles.hint, { marginBottom: bottom }]}>
        In Excel, choose Save As › CSV UTF-8. The limit is 50,000 rows and 20 MB.
      </Text>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: SPACING.xs } });
