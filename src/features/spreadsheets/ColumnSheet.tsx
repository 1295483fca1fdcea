import type { ReactNode } from 'react';

import type { ColumnSelection } from './useColumnMapping';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { CardSegment } from '../../ui/CardSegment';
import { CheckMark } from '../../ui/CheckMark';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/sheet/Sheet';
import { Touchable } from '../../ui/Touchable';
import { VirtualList } from '../../ui/VirtualList';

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

  function selectAndClose(columnIndexes: number[]): void {
    onChange(columnIndexes);
    onClose();
  }

  function toggleColumn(columnIndex: number): void {
    const otherIndexes = selectedIndexes.filter((index) => index !== columnIndex);
    onChange(selectedIndexes.includes(columnIndex) ? otherIndexes : [...otherIndexes, columnIndex]);
  }

  return (
    <Sheet
      title={title}
      subtitle={MODE_SUBTITLES[mode]}
      isFullHeight
      onClose={onClose}
      footer={
        isSingle ? (
          <Button label="Use no column" variant="secondary" onPress={() => selectAndClose([])} />
        ) : (
          <Button label="Done" onPress={onClose} />
        )
      }
    >
      <VirtualList
        data={options}
        keyExtractor={({ columnIndex }) => String(columnIndex)}
        renderItem={({ item: { columnIndex, label, example } }) => {
          const rank = selectedIndexes.indexOf(columnIndex) + 1;
          return (
            <CardSegment isFirst={columnIndex === 0} isLast={columnIndex === options.length - 1}>
              <Touchable
                role={isSingle ? 'radio' : 'checkbox'}
                aria-checked={rank > 0}
                onPress={() =>
                  isSingle ? selectAndClose([columnIndex]) : toggleColumn(columnIndex)
                }
              >
                <ListRow
                  title={label}
                  subtitle={example || 'Empty in the first rows'}
                  trailing={
                    <>
                      {rank > 0 && selectedIndexes.length > 1 && (
                        <Badge label={String(rank)} tone="teal" />
                      )}
                      <CheckMark isChecked={rank > 0} />
                    </>
                  }
                />
              </Touchable>
            </CardSegment>
          );
        }}
      />
    </Sheet>
  );
}
