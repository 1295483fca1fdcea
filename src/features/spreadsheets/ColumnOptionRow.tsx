import type { ReactNode } from 'react';

import type { ColumnDescription } from '../../domain/csv/csvTable';
import { Badge } from '../../ui/Badge';
import { CheckMark } from '../../ui/CheckMark';
import { ListRow } from '../../ui/ListRow';
import { Touchable } from '../../ui/Touchable';

interface ColumnOptionRowProps {
  column: ColumnDescription;
  role: 'radio' | 'checkbox';
  selectedIndexes: readonly number[];
  onPress: (columnIndex: number) => void;
}

/** Also shows the column's rank if it is one of several selected columns. */
export function ColumnOptionRow({
  column: { columnIndex, label, example },
  role,
  selectedIndexes,
  onPress,
}: ColumnOptionRowProps): ReactNode {
  const rank = selectedIndexes.indexOf(columnIndex) + 1;
  const isSelected = rank > 0;
  return (
    <Touchable role={role} aria-checked={isSelected} onPress={() => onPress(columnIndex)}>
      <ListRow
        title={label}
        subtitle={example || 'Empty in the first rows'}
        trailing={
          <>
            {isSelected && selectedIndexes.length > 1 && <Badge label={String(rank)} tone="teal" />}
            <CheckMark isChecked={isSelected} />
          </>
        }
      />
    </Touchable>
  );
}
