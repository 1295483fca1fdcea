import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { TotalRow } from '../../components/line-items/TotalRow';
import { useLineItemTotal } from '../../components/line-items/useLineItemTotal';
import type { QuoteFields, QuoteFormValues } from '../../domain/schemas/quoteForm';
import { SPACING } from '../../ui/theme/metrics';

interface QuoteTotalFooterProps {
  control: Control<QuoteFormValues, unknown, QuoteFields>;
}

/** The live total, above Save so that it stays in view while the keyboard is open. */
export function QuoteTotalFooter({ control }: QuoteTotalFooterProps): ReactNode {
  return (
    <View style={styles.unpadded}>
      <TotalRow label="Total" amount={useLineItemTotal(control)} />
    </View>
  );
}

const styles = StyleSheet.create({
  unpadded: { marginHorizontal: -SPACING.md, marginVertical: -SPACING.md },
});
