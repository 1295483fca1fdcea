import { useWatch, type Control } from 'react-hook-form';

import { calculateTotal, type Money } from '../../domain/money';
import { parsePricedLines, type LineListFormValues } from '../../domain/schemas/lineItemForm';
import { useFormatters } from '../../ui/FormattersContext';

/** Returns the live total of the form's lines, or null while a fee or a quantity is invalid. */
export function useLineItemTotal<Values extends LineListFormValues, Output>(
  control: Control<Values, unknown, Output>,
): Money | null {
  const { decimalSeparator } = useFormatters().locale;
  return useWatch({
    control,
    compute: ({ lines }: Values) => {
      const pricedLines = parsePricedLines(lines, decimalSeparator);
      return pricedLines && calculateTotal(pricedLines);
    },
  });
}
