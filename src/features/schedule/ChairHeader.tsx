import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { range, truncate, unique } from 'remeda';

import type { DayColumn } from '../../domain/day-layout/calculateDayLayout';
import { ChoiceChips } from '../../ui/ChoiceChips';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';

import { GRID_INSETS } from './dayDimensions';

const MAX_CHIP_NAME_LENGTH = 12;

interface ChairHeaderProps {
  pages: readonly DayColumn[][];
  pageIndex: number;
  onSelectPage: (pageIndex: number) => void;
}

/** `Chair 1 – Chair 3` */
function formatPageLabel(columns: readonly DayColumn[] = []): string {
  const outerChairs = [...columns.slice(0, 1), ...columns.slice(-1)].map(({ chair }) => chair);
  return unique(outerChairs)
    .map(({ name }) => truncate(name, MAX_CHIP_NAME_LENGTH, { omission: '…' }))
    .join(' – ');
}

/** The chair names, and a chip for each page if the columns do not fit one screen. */
export function ChairHeader({ pages, pageIndex, onSelectPage }: ChairHeaderProps): ReactNode {
  if (pages.flat().length < 2) return null;

  return (
    <>
      {pages.length > 1 && (
        <View style={styles.pageChips}>
          <ChoiceChips
            options={range(0, pages.length)}
            value={pageIndex}
            getLabel={(index) => formatPageLabel(pages[index])}
            onChange={onSelectPage}
          />
        </View>
      )}
      <View style={styles.names}>
        {pages[pageIndex]?.map(({ chair, minWidth }, columnIndex) => (
          <View key={columnIndex} style={{ flex: minWidth }}>
            <Text
              role="heading"
              variant="secondary"
              weight="semibold"
              numberOfLines={1}
              style={styles.name}
            >
              {chair.name}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pageChips: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  names: {
    flexDirection: 'row',
    paddingLeft: GRID_INSETS.left,
    paddingRight: GRID_INSETS.right,
    paddingBottom: SPACING.xs,
  },
  name: { paddingHorizontal: SPACING.xs, textAlign: 'center' },
});
