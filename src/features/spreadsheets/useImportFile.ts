import { useState } from 'react';

import { useDevice } from '../../device/DeviceContext';
import { runTask } from '../../domain/csv/batchedTask';
import { CsvFileError } from '../../domain/csv/CsvFileError';
import { readCsvTable, type CsvTable } from '../../domain/csv/csvTable';
import { decodeCsvBytes } from '../../domain/csv/decodeCsvBytes';
import { matchDeskFileHeaders } from '../../domain/csv/deskFileColumns';
import { BYTE_LIMIT_MESSAGE, MAX_BYTE_COUNT } from '../../domain/csv/limits';
import { matchServiceHeaders } from '../../domain/csv/serviceColumns';
import { useSubmission } from '../../ui/useSubmission';

const HEADER_MATCHERS = { deskFiles: matchDeskFileHeaders, services: matchServiceHeaders };

const READ_ERROR_MESSAGE = "The file couldn't be opened. Save it to this phone and try again.";

export type ImportTableName = keyof typeof HEADER_MATCHERS;

export interface ImportFile {
  tableName: ImportTableName;
  name: string;
  table: CsvTable;
}

type ImportFileState =
  | { status: 'idle' | 'reading' }
  | { status: 'failed'; errorMessage: string }
  | { status: 'ready'; file: ImportFile };

interface ImportFileControls {
  state: ImportFileState;
  /** Opens the file picker and reads the chosen file. */
  pickFile: (tableName: ImportTableName) => Promise<void>;
  clearFile: () => void;
}

export function useImportFile(): ImportFileControls {
  const { files, playHaptic } = useDevice();
  const { submitAction } = useSubmission();
  const [state, setState] = useState<ImportFileState>({ status: 'idle' });

  async function readFile(tableName: ImportTableName): Promise<void> {
    // Set first: pickFile may download the file, and decoding then blocks rendering.
    setState({ status: 'reading' });
    const pickedFile = await files.pickFile(MAX_BYTE_COUNT);
    if (pickedFile.kind === 'cancelled') return setState({ status: 'idle' });
    if (pickedFile.kind === 'tooLarge') throw new CsvFileError(BYTE_LIMIT_MESSAGE);

    const text = decodeCsvBytes(pickedFile.bytes);
    const table = await runTask(readCsvTable(text, HEADER_MATCHERS[tableName]));
    setState({ status: 'ready', file: { tableName, name: pickedFile.name, table } });
  }

  function showError(error: unknown): void {
    playHaptic('error');
    const errorMessage = error instanceof CsvFileError ? error.userMessage : READ_ERROR_MESSAGE;
    setState({ status: 'failed', errorMessage });
  }

  return {
    state,
    pickFile: (tableName) => submitAction(() => readFile(tableName).catch(showError)),
    clearFile: () => setState({ status: 'idle' }),
  };
}
