import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Money } from '../../domain/money';
import { useFormatters } from '../../ui/FormattersContext';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';

/** The last row of a card of line items. A null `amount` shows a dash. */
export function TotalRow({ label, amount }: { label: string; amount: Money | null }): ReactNode {
  const { formatMoney } = useFormatters();
  const amountText = amount === null ? '—' : formatMoney(amount);
  return (
    <View accessible aria-label={`${label}: ${amountText}`} style={styles.row}>
      <Text weight="semibold">{label}</Text>
      <Text variant="heading" isTabular>
        {amountText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
  },
});
