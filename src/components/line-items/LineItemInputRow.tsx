import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { useRecord } from '../../data/hooks';
import { QUANTITY_RANGE } from '../../domain/schemas/fields';
import type { LineListFormValues } from '../../domain/schemas/lineItemForm';
import { formatFeeRange } from '../../domain/serviceLabels';
import { FieldErrorText } from '../../ui/form/FieldErrorText';
import { useFormatters } from '../../ui/FormattersContext';
import { IconButton } from '../../ui/IconButton';
import { InlineAmountInput } from '../../ui/InlineAmountInput';
import { Stepper } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { TextInput } from '../../ui/TextInput';
import { MIN_TOUCH_TARGET, SPACING } from '../../ui/theme/metrics';
import { FONT_FAMILIES } from '../../ui/theme/typography';
import { createStylesHook } from '../../ui/theme/useTheme';

import { useLineInput } from './useLineInput';

interface LineItemInputRowProps {
  index: number;
  isLabelOptional?: boolean;
  onRemove: () => void;
}

export function LineItemInputRow({
  index,
  isLabelOptional,
  onRemove,
}: LineItemInputRowProps): ReactNode {
  const styles = useStyles();
  const { formatMoney } = useFormatters();
  const { control } = useFormContext<LineListFormValues>();
  const { viewRef: labelViewRef, inputRef: labelRef, ...label } = useLineInput(index, 'label');
  const {
    viewRef: unitFeeViewRef,
    inputRef: unitFeeRef,
    ...unitFee
  } = useLineInput(index, 'unitFee');
  const {
    viewRef: quantityViewRef,
    inputRef: quantityRef,
    ...quantity
  } = useLineInput(index, 'qty');
  const service = useRecord('services', useWatch({ control, name: `lines.${index}.serviceId` }));
  const lineName = `line ${index + 1}`;

  return (
    <View ref={unitFeeViewRef} collapsable={false} style={styles.row}>
      <View ref={labelViewRef} collapsable={false} style={styles.labelLine}>
        <TextInput
          ref={labelRef}
          aria-label={`Description of ${lineName}`}
          placeholder={isLabelOptional ? 'Description (optional)' : 'Description'}
          returnKeyType="next"
          value={label.value}
          onChangeText={label.onChange}
          onBlur={label.onBlur}
          style={[styles.labelInput, label.error && styles.invalidLabelInput]}
        />
        <IconButton
          icon={X}
          iconSize={18}
          variant="muted"
          accessibilityLabel={`Remove ${lineName}`}
          onPress={onRemove}
        />
      </View>
      {label.error?.message && <FieldErrorText message={label.error.message} />}
      <View ref={quantityViewRef} collapsable={false} style={styles.priceLine}>
        <View style={styles.unitFee}>
          <InlineAmountInput
            ref={unitFeeRef}
            aria-label={`Unit fee of ${lineName}`}
            value={unitFee.value}
            hasError={Boolean(unitFee.error)}
            onChangeText={unitFee.onChange}
            onBlur={unitFee.onBlur}
          />
          <Text variant="secondary" color="textMuted">
            each
          </Text>
        </View>
        <Stepper
          label={`Quantity of ${lineName}`}
          value={quantity.value}
          range={QUANTITY_RANGE}
          hasError={Boolean(quantity.error)}
          inputRef={quantityRef}
          onChange={quantity.onChange}
          onBlur={quantity.onBlur}
        />
      </View>
      {service && (
        <Text variant="caption" color="textMuted">
          {`Catalog fee: ${formatFeeRange(service, formatMoney)}`}
        </Text>
      )}
      {unitFee.error?.message && <FieldErrorText message={unitFee.error.message} />}
      {quantity.error?.message && <FieldErrorText message={quantity.error.message} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { gap: 6, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  labelLine: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.md,
    marginBottom: -6,
  },
  labelInput: { flex: 1, minHeight: MIN_TOUCH_TARGET, fontFamily: FONT_FAMILIES.semibold },
  invalidLabelInput: { marginBottom: SPACING.sm, borderBottomWidth: 2, borderColor: colors.danger },
  priceLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  unitFee: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
}));
