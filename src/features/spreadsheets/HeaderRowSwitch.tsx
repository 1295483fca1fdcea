import type { ReactNode } from 'react';

import type { CsvTable } from '../../domain/csv/csvTable';
import { RowGroup } from '../../ui/RowGroup';
import { SwitchRow } from '../../ui/SwitchRow';

interface HeaderRowSwitchProps {
  table: CsvTable;
  hasHeader: boolean;
  onChange: (hasHeader: boolean) => void;
}

/** Renders nothing if the file starts with a recognized header. */
export function HeaderRowSwitch({ table, hasHeader, onChange }: HeaderRowSwitchProps): ReactNode {
  const { rows, headerIndex, headerLikelihood } = table;
  if (headerIndex === 0 && headerLikelihood === 'certain') return null;

  return (
    <RowGroup>
      <SwitchRow
        label={`Row ${rows[headerIndex]?.rowNumber} has the column names`}
        description={hasHeader ? 'Only the rows below it are imported' : 'Every row is imported'}
        value={hasHeader}
        onChange={onChange}
      />
    </RowGroup>
  );
}
