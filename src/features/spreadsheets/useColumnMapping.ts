import { useMemo, useState } from 'react';

import type { ColumnMapping } from '../../domain/csv/columns';
import { describeColumns, type ColumnDescription, type CsvTable } from '../../domain/csv/csvTable';

export interface ColumnSelection {
  /** Indexed by `columnIndex`. */
  options: readonly ColumnDescription[];
  selectedIndexes: readonly number[];
  onChange: (columnIndexes: readonly number[]) => void;
}

interface ColumnMappingControls<Mapping extends ColumnMapping<string>> {
  mapping: Mapping;
  updateMapping: (changes: Partial<Mapping>) => void;
  getSelectionProps: (field: keyof Mapping['columns'] & string) => ColumnSelection;
}

export function useColumnMapping<Mapping extends ColumnMapping<string>>(
  table: CsvTable,
  suggestMapping: () => Mapping,
): ColumnMappingControls<Mapping> {
  const [mapping, setMapping] = useState(suggestMapping);
  const { hasHeader, columns } = mapping;
  const options = useMemo(() => describeColumns(table, hasHeader), [table, hasHeader]);

  return {
    mapping,
    updateMapping: (changes) => setMapping({ ...mapping, ...changes }),
    getSelectionProps: (field) => ({
      options,
      selectedIndexes: columns[field] ?? [],
      onChange: (columnIndexes) =>
        setMapping({ ...mapping, columns: { ...columns, [field]: columnIndexes } }),
    }),
  };
}
