import BookOpen from 'lucide-react-native/icons/book-open';
import { useCallback, type ReactNode } from 'react';

import { importServices } from '../../data/commands/importCommands';
import { useDatabase, useSettings } from '../../data/hooks';
import { planServiceImport } from '../../domain/csv/parseServiceCsv';
import type { ImportedService } from '../../domain/csv/readServiceRow';
import { hasServiceColumns, suggestServiceMapping } from '../../domain/csv/serviceColumns';
import { formatDuration } from '../../domain/format/timeFormatters';
import { formatFeeRange } from '../../domain/serviceLabels';
import { joinDetails } from '../../domain/text';
import { useFormatters } from '../../ui/FormattersContext';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';

import { ColumnRow } from './ColumnRow';
import { DefaultDurationCard } from './DefaultDurationCard';
import { HeaderRowSwitch } from './HeaderRowSwitch';
import { ImportReview, type ImportFileProps } from './ImportReview';
import { PreviewIcon } from './PreviewIcon';
import { useColumnMapping } from './useColumnMapping';
import { useTaskResult } from './useTaskResult';

const MISSING_COLUMNS_MESSAGE = 'Choose which columns to import. A service needs a name and a fee.';

export function ServiceImportReview({ file, onClearFile }: ImportFileProps): ReactNode {
  const database = useDatabase();
  const { currencyCode } = useSettings();
  const { formatMoney } = useFormatters();
  const { table } = file;
  const { mapping, updateMapping, getSelectionProps } = useColumnMapping(table, () =>
    suggestServiceMapping(table, currencyCode),
  );
  const plan = useTaskResult(
    useCallback(
      () => planServiceImport(table, mapping, [...database.getRecords().services.values()]),
      [database, table, mapping],
    ),
  );

  function renderService(service: ImportedService): ReactNode {
    const subtitle = joinDetails(
      formatDuration(service.durationMin),
      formatFeeRange(service, formatMoney),
      !service.active && 'Inactive',
    );
    return (
      <ListRow
        title={service.name}
        subtitle={subtitle}
        leading={<PreviewIcon icon={BookOpen} tone="violet" />}
      />
    );
  }

  return (
    <ImportReview
      file={file}
      recordKind="service"
      plan={plan}
      missingColumnsMessage={hasServiceColumns(mapping) ? null : MISSING_COLUMNS_MESSAGE}
      pendingChoiceMessage={null}
      renderRecord={renderService}
      onImport={(onProgress) => importServices(database, { table, mapping, onProgress })}
      onClearFile={onClearFile}
    >
      <HeaderRowSwitch
        table={table}
        hasHeader={mapping.hasHeader}
        onChange={(hasHeader) => updateMapping({ hasHeader })}
      />
      <RowGroup>
        <ColumnRow
          label="Name"
          mode="joined"
          emptyLabel="Not chosen"
          {...getSelectionProps('name')}
        />
        <ColumnRow label="Fee" emptyLabel="Not chosen" {...getSelectionProps('fee')} />
        <ColumnRow label="Minimum fee" emptyLabel="Same as fee" {...getSelectionProps('feeMin')} />
        <ColumnRow label="Maximum fee" emptyLabel="Same as fee" {...getSelectionProps('feeMax')} />
        <ColumnRow
          label="Duration"
          emptyLabel={`${mapping.defaultDurationMinutes} min for all`}
          {...getSelectionProps('durationMin')}
        />
        <ColumnRow label="Active" emptyLabel="All active" {...getSelectionProps('active')} />
      </RowGroup>
      <DefaultDurationCard
        durationMinutes={mapping.defaultDurationMinutes}
        onChange={(defaultDurationMinutes) => updateMapping({ defaultDurationMinutes })}
      />
    </ImportReview>
  );
}
