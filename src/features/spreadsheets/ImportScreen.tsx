import type { ReactNode } from 'react';

import { Screen } from '../../ui/screen/Screen';
import { StackHeader } from '../../ui/screen/StackHeader';

import { DeskFileImportReview } from './DeskFileImportReview';
import { ImportReading } from './ImportReading';
import { ImportStart } from './ImportStart';
import { ServiceImportReview } from './ServiceImportReview';
import { useImportFile } from './useImportFile';

export function ImportScreen(): ReactNode {
  const { state, pickFile, clearFile } = useImportFile();

  if (state.status === 'ready') {
    const { file } = state;
    const Review = file.tableName === 'deskFiles' ? DeskFileImportReview : ServiceImportReview;
    return <Review file={file} onClearFile={clearFile} />;
  }

  return (
    <Screen>
      <StackHeader title="Import" backControl="cancel" />
      {state.status === 'reading' ? (
        <ImportReading />
      ) : (
        <ImportStart
          errorMessage={state.status === 'failed' ? state.errorMessage : null}
          onPickFile={pickFile}
        />
      )}
    </Screen>
  );
}
