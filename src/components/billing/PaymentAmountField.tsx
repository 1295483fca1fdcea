import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AmountField } from '../../ui/form/AmountField';
import type { FieldProps } from '../../ui/form/FieldProps';
import { TEXT_STYLES } from '../../ui/theme/typography';

/** The large AmountField of a form that records a payment. */
export function PaymentAmountField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactNode {
  return <AmountField {...props} returnKeyType="done" style={styles.input} />;
}

const styles = StyleSheet.create({
  input: {
    minHeight: 54,
    fontFamily: TEXT_STYLES.title.fontFamily,
    fontSize: TEXT_STYLES.title.fontSize,
  },
});
