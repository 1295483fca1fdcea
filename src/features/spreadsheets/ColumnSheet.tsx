import type { ReactNode } from 'react';

import type { ColumnDescription } from '../../domain/csv/csvTable';
import { Button } from '../../ui/Button';
import { CardList } from '../../ui/CardList';
import { RowGroup } from '../../ui/RowGroup';
import { Sheet } from '../../ui/sheet/Sheet';

import { ColumnOptionRow } from './ColumnOptionRow';
import type { ColumnSelection } from './useColumnMapping';

const MAX_SHORT_LIST_LENGTH = 12;

const MODE_SUBTITLES = {
  single: 'Choose the column that holds it.',
  joined: 'Choose one or more columns. They are joined in the order you tap them.',
  fallback: 'Choose columns in the order you prefer them. The first usable value is imported.',
};

export type ColumnSelectionMode = keyof typeof MODE_SUBTITLES;

interface ColumnSheetProps extends ColumnSelection {
  title: string;
  mode: ColumnSelectionMode;
  onClose: () => void;
}

export function ColumnSheet({
  title,
  mode,
  options,
  selectedIndexes,
  onChange,
  onClose,
}: ColumnSheetProps): ReactNode {
  const isSingle = mode === 'single';
  const isLongList = options.length > MAX_SHORT_LIST_LENGTH;

  function selectAndClose(columnIndexes: number[]): void {
    onChange(columnIndexes);
    onClose();
  }

  function toggleColumn(columnIndex: number): void {
    const otherIndexes = selectedIndexes.filter((index) => index !== columnIndex);
    onChange(selectedIndexes.includes(columnIndex) ? otherIndexes : [...otherIndexes, columnIndex]);
  }

  function renderOption(column: ColumnDescription): ReactNode {
    return (
      <ColumnOptionRow
        key={column.columnIndex}
        column={column}
        role={isSingle ? 'radio' : 'checkbox'}
        selectedIndexes={selectedIndexes}
        onPress={isSingle ? (columnIndex) => selectAndClose([columnIndex]) : toggleColumn}
      />
    );
  }

  return (
    <Sheet
      title={title}
      subtitle={MODE_SUBTITLES[mode]}
      isFullHeight={isLongList}
      onClose={onClose}
      footer={
        isSingle ? (
          <Button label="Use no column" variant="secondary" onPress={() => selectAndClose([])} />
        ) : (
          <Button label="Done" onPress={onClose} />
        )
      }
    >
      {isLongList ? (
        <CardList
          data={options}
          keyExtractor={({ columnIndex }) => String(columnIndex)}
          renderRow={renderOption}
        />
      ) : (
        <RowGroup>{options.map(renderOption)}</RowGroup>
      )}
    </Sheet>
  );
}
