import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { Touchable } from '../../ui/Touchable';

import { ColumnSheet, type ColumnSelectionMode } from './ColumnSheet';
import type { ColumnSelection } from './useColumnMapping';

interface ColumnRowProps extends ColumnSelection {
  label: string;
  mode?: ColumnSelectionMode;
  /** What happens if no column is chosen. */
  emptyLabel?: string;
}

/** Shows the columns that one field is read from, and opens a sheet to change them. */
export function ColumnRow({
  label,
  mode = 'single',
  emptyLabel = 'Not imported',
  options,
  selectedIndexes,
  onChange,
}: ColumnRowProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedLabels = selectedIndexes.map((columnIndex) => options[columnIndex]?.label);
  const value = selectedLabels.join(mode === 'joined' ? ' + ' : ', then ') || emptyLabel;

  return (
    <>
      <Touchable
        aria-label={`${label}: ${value}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.row}
      >
        <View style={styles.texts}>
          <Text weight="medium">{label}</Text>
          <Text variant="secondary" color="textMuted" numberOfLines={2} style={styles.value}>
            {value}
          </Text>
        </View>
        <Icon icon={ChevronRight} size={18} />
      </Touchable>
      {isSheetOpen && (
        <ColumnSheet
          title={label}
          mode={mode}
          options={options}
          selectedIndexes={selectedIndexes}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  value: { flexShrink: 1, maxWidth: '100%' },
});
