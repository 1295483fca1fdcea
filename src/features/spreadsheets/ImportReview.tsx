import { useMemo, useState, type ReactNode } from 'react';

import type { CompletedImport } from '../../data/commands/importCommands';
import type { ProgressListener } from '../../domain/batches';
import type { CsvImport } from '../../domain/csv/rowResults';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/screen/Screen';
import { ScrollContent } from '../../ui/screen/ScrollContent';
import { StackHeader } from '../../ui/screen/StackHeader';
import { Section } from '../../ui/Section';
import { StatTile } from '../../ui/StatTile';
import { Text } from '../../ui/Text';
import { TileRow } from '../../ui/TileRow';

import { ImportFooter } from './ImportFooter';
import { ImportPreview } from './ImportPreview';
import { ImportRowsSheet } from './ImportRowsSheet';
import { groupResults, RESULT_GROUP_NAMES, type ResultGroupName } from './resultGroups';
import type { ImportFile } from './useImportFile';
import type { TaskState } from './useTaskResult';

export interface ImportFileProps {
  file: ImportFile;
  onClearFile: () => void;
}

interface ImportReviewProps<Fields> extends ImportFileProps {
  /** A lowercase singular noun, such as "desk file". */
  recordKind: string;
  plan: TaskState<CsvImport<Fields>>;
  /** Names the columns that the user has yet to choose. It replaces the counts and the preview. */
  missingColumnsMessage: string | null;
  /** Names another choice that the import waits for. */
  pendingChoiceMessage: string | null;
  /** The controls of the mapping. */
  children: ReactNode;
  renderRecord: (fields: Fields) => ReactNode;
  onImport: (onProgress: ProgressListener) => Promise<CompletedImport>;
}

/** The counts, the mapping and the preview of a file that has been read. */
export function ImportReview<Fields>({
  file,
  recordKind,
  plan: { lastResult, isRunning, progress },
  missingColumnsMessage,
  pendingChoiceMessage,
  children,
  renderRecord,
  onImport,
  onClearFile,
}: ImportReviewProps<Fields>): ReactNode {
  const [openGroupName, setOpenGroupName] = useState<ResultGroupName | null>(null);
  const isMapped = missingColumnsMessage === null;
  const results = isMapped && !isRunning ? lastResult?.results : undefined;
  const groups = useMemo(() => (results ? groupResults(results) : null), [results]);

  return (
    <Screen>
      <StackHeader title={`Import ${recordKind}s`} backControl="cancel" />
      <ScrollContent>
        {isMapped ? (
          <TileRow>
            {RESULT_GROUP_NAMES.map((groupName) => (
              <StatTile
                key={groupName}
                label={groupName}
                count={groups && groups[groupName].length}
                onPress={() => setOpenGroupName(groupName)}
              />
            ))}
          </TileRow>
        ) : (
          <Banner kind="warning" message={missingColumnsMessage} />
        )}
        <Section
          title="Columns"
          trailing={
            <Text
              variant="secondary"
              color="textMuted"
              numberOfLines={1}
              ellipsizeMode="middle"
              style={{ maxWidth: 180 }}
            >
              {file.name}
            </Text>
          }
        >
          {children}
        </Section>
        {isMapped && (
          <ImportPreview
            groups={groups}
            progress={progress}
            renderRecord={renderRecord}
            onOpenGroup={setOpenGroupName}
          />
        )}
        <Button label="Choose another file" variant="plain" onPress={onClearFile} />
      </ScrollContent>
      <ImportFooter
        recordKind={recordKind}
        newCount={groups && groups.New.length}
        pendingChoiceMessage={pendingChoiceMessage}
        onImport={onImport}
      />
      {groups && openGroupName && (
        <ImportRowsSheet
          groups={groups}
          initialGroupName={openGroupName}
          renderRecord={renderRecord}
          onClose={() => setOpenGroupName(null)}
        />
      )}
    </Screen>
  );
}
