import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { toKebabCase } from 'remeda';

import { RECORD_KINDS } from '../../components/recordKinds';
import { useDatabase } from '../../data/hooks';
import { buildCsvExport, type ExportTableName } from '../../data/queries/exportQueries';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import { useDevice } from '../../device/DeviceContext';
import type { OutputFile } from '../../device/Files';
import type { Progress } from '../../domain/batches';
import { runTask } from '../../domain/csv/batchedTask';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useFormatters } from '../../ui/FormattersContext';
import { ScreenFooter } from '../../ui/screen/ScreenFooter';
import { ProgressSheet } from '../../ui/sheet/ProgressSheet';
import { useShowToast } from '../../ui/toast/ToastProvider';
import { useSubmission } from '../../ui/useSubmission';

const EXPORT_ERROR_MESSAGE = "Couldn't export — check the free storage and try again";

interface ExportFooterProps {
  tableName: ExportTableName;
  isDisabled: boolean;
}

/** Builds the file, then shares it or saves it. */
export function ExportFooter({ tableName, isDisabled }: ExportFooterProps): ReactNode {
  const database = useDatabase();
  const { files } = useDevice();
  const { locale } = useFormatters();
  const today = useCurrentDate();
  const showToast = useShowToast();
  const { submitAction, hasFailed } = useSubmission();
  const [progress, setProgress] = useState<Progress | null>(null);
  const pluralNoun = RECORD_KINDS[tableName].title.toLowerCase();

  async function buildFile(): Promise<OutputFile> {
    const task = buildCsvExport(database.getRecords(), tableName, locale);
    const text = await runTask(task, { onProgress: setProgress }).finally(() => setProgress(null));
    const name = `${toKebabCase(tableName)}-${today}.csv`;
    return { name, mimeType: 'text/csv', bytes: new TextEncoder().encode(text) };
  }

  async function shareFile(): Promise<void> {
    await files.shareFile(await buildFile());
  }

  async function saveFile(): Promise<void> {
    const outputDirectory = await files.pickDirectory();
    if (!outputDirectory) return;
    await outputDirectory.writeFile(await buildFile());
    showToast({ message: `Saved ${pluralNoun} to the folder` });
  }

  return (
    <ScreenFooter>
      {hasFailed && <Banner kind="error" message={EXPORT_ERROR_MESSAGE} />}
      <Button
        label="Share"
        icon={Share}
        isDisabled={isDisabled}
        onPress={() => submitAction(shareFile)}
      />
      <Button
        label="Save to a folder"
        icon={FolderDown}
        variant="secondary"
        isDisabled={isDisabled}
        onPress={() => submitAction(saveFile)}
      />
      {progress && <ProgressSheet title={`Exporting ${pluralNoun}`} progress={progress} />}
    </ScreenFooter>
  );
}
