import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { ZERO_MONEY } from '../../domain/money';
import { useFormatters } from '../FormattersContext';
import { Text } from '../Text';

import { TextField, type TextFieldProps } from './TextField';

/** Holds typed text, which `createAmountInputSchema` parses. */
export function AmountField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactNode {
  const { currencySymbol, formatMoneyInput } = useFormatters();
  return (
    <TextField
      keyboardType="decimal-pad"
      selectTextOnFocus
      placeholder={formatMoneyInput(ZERO_MONEY)}
      leading={<Text color="textMuted">{currencySymbol}</Text>}
      {...props}
    />
  );
}
