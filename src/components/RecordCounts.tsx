import type { ReactNode } from 'react';
import { entries } from 'remeda';

import type { TableName } from '../domain/schemas/tables';
import { CountRow } from '../ui/CountRow';
import { RowGroup } from '../ui/RowGroup';

import { RECORD_KINDS } from './recordKinds';

interface RecordCountsProps {
  /** A row above the counts. */
  header?: ReactNode;
  /** A table without an entry has no row. */
  countByTable: Partial<Record<TableName, number>>;
}

export function RecordCounts({ header, countByTable }: RecordCountsProps): ReactNode {
  return (
    <RowGroup>
      {header}
      {entries(RECORD_KINDS).map(([tableName, { title, icon }]) => {
        const count = countByTable[tableName];
        return (
          count !== undefined && (
            <CountRow key={tableName} label={title} icon={icon} count={count} />
          )
        );
      })}
    </RowGroup>
  );
}
