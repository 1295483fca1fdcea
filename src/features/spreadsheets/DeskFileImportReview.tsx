import { useCallback, type ReactNode } from 'react';

import { DeskFileAvatar } from '../../components/desk-files/DeskFileAvatar';
import { importDeskFiles } from '../../data/commands/importCommands';
import { useDatabase } from '../../data/hooks';
import { hasDeskFileColumns, suggestDeskFileMapping } from '../../domain/csv/deskFileColumns';
import { planDeskFileImport } from '../../domain/csv/parseDeskFileCsv';
import { getDeskFileTitle } from '../../domain/deskFileLabels';
import type { DeskFileFields } from '../../domain/schemas/deskFile';
import { joinDetails } from '../../domain/text';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';

import { ColumnRow } from './ColumnRow';
import { DateOrderCard } from './DateOrderCard';
import { HeaderRowSwitch } from './HeaderRowSwitch';
import { ImportReview, type ImportFileProps } from './ImportReview';
import { useColumnMapping } from './useColumnMapping';
import { useTaskResult } from './useTaskResult';

const MISSING_COLUMNS_MESSAGE =
  'Choose which columns to import. A desk file needs a code, a name, a phone or an email.';
const DATE_ORDER_MESSAGE = 'Choose how to read the follow-up dates';

function renderDeskFile(deskFile: DeskFileFields): ReactNode {
  const { fileCode, name, phone, email } = deskFile;
  const subtitleLines = [joinDetails(name !== null && fileCode, phone), email];
  return (
    <ListRow
      title={getDeskFileTitle(deskFile)}
      subtitle={subtitleLines.filter(Boolean).join('\n')}
      leading={<DeskFileAvatar deskFile={deskFile} />}
    />
  );
}

export function DeskFileImportReview({ file, onClearFile }: ImportFileProps): ReactNode {
  const database = useDatabase();
  const { table } = file;
  const { mapping, updateMapping, getSelectionProps } = useColumnMapping(table, () =>
    suggestDeskFileMapping(table),
  );
  const plan = useTaskResult(
    useCallback(
      () => planDeskFileImport(table, mapping, [...database.getRecords().deskFiles.values()]),
      [database, table, mapping],
    ),
  );
  const ambiguousDateText = plan.lastResult?.ambiguousDateText;
  const dateOrder = mapping.dateOrder ?? plan.lastResult?.dateOrder ?? null;

  return (
    <ImportReview
      file={file}
      recordKind="desk file"
      plan={plan}
      missingColumnsMessage={hasDeskFileColumns(mapping) ? null : MISSING_COLUMNS_MESSAGE}
      pendingChoiceMessage={ambiguousDateText && dateOrder === null ? DATE_ORDER_MESSAGE : null}
      renderRecord={renderDeskFile}
      onImport={(onProgress) => importDeskFiles(database, { table, mapping, onProgress })}
      onClearFile={onClearFile}
    >
      <HeaderRowSwitch
        table={table}
        hasHeader={mapping.hasHeader}
        onChange={(hasHeader) => updateMapping({ hasHeader })}
      />
      {ambiguousDateText && (
        <DateOrderCard
          dateText={ambiguousDateText}
          dateOrder={dateOrder}
          onChange={(chosenOrder) => updateMapping({ dateOrder: chosenOrder })}
        />
      )}
      <RowGroup>
        <ColumnRow
          label="File code"
          emptyLabel="Numbered for you"
          {...getSelectionProps('fileCode')}
        />
        <ColumnRow label="Name" mode="joined" {...getSelectionProps('name')} />
        <ColumnRow label="Phone" mode="fallback" {...getSelectionProps('phone')} />
        <ColumnRow label="Email" mode="fallback" {...getSelectionProps('email')} />
        <ColumnRow label="Notes" mode="joined" {...getSelectionProps('notes')} />
        <ColumnRow label="Next follow-up" {...getSelectionProps('nextFollowUp')} />
      </RowGroup>
    </ImportReview>
  );
}
