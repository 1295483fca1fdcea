import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useLineItemTotal } from '../../components/line-items/useLineItemTotal';
import type { PlanFields, PlanFormValues } from '../../domain/schemas/planForm';
import { FieldFrame } from '../../ui/form/FieldFrame';
import { useInputField } from '../../ui/form/useInputField';
import { useFormatters } from '../../ui/FormattersContext';
import { InlineAmountInput } from '../../ui/InlineAmountInput';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';
import { SPACING } from '../../ui/theme/metrics';

const LABEL = 'Estimated fee';

interface PlanFeeFieldProps {
  control: Control<PlanFormValues, unknown, PlanFields>;
}

/** Shows the sum of the lines until the user types another fee. */
export function PlanFeeField({ control }: PlanFeeFieldProps): ReactNode {
  const { formatMoney, formatMoneyInput } = useFormatters();
  const { frameProps, inputRef, value, hasError, onChange, onBlur } = useInputField({
    control,
    name: 'feeOverride',
    label: LABEL,
  });
  const total = useLineItemTotal(control);
  const totalText = total === null ? '' : formatMoneyInput(total);

  return (
    <>
      <FieldFrame layout="row" {...frameProps}>
        <InlineAmountInput
          ref={inputRef}
          aria-label={LABEL}
          value={value ?? totalText}
          placeholder={totalText || '—'}
          hasError={hasError}
          onChangeText={onChange}
          onBlur={onBlur}
        />
      </FieldFrame>
      {value !== null && (
        <View style={styles.sumLine}>
          <Text variant="secondary" color="textMuted" style={styles.sum}>
            {`Sum of lines: ${total === null ? '—' : formatMoney(total)}`}
          </Text>
          <TextButton
            label="Reset"
            accessibilityLabel="Reset to the sum of lines"
            onPress={() => onChange(null)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sumLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginTop: -SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  sum: { flex: 1 },
});
