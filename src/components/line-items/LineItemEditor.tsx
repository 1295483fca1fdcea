import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { FormProvider, useFieldArray, useFormContext, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { toLineItemFormValues, type LineListFormValues } from '../../domain/schemas/lineItemForm';
import type { Service } from '../../domain/schemas/service';
import { Button } from '../../ui/Button';
import { useFormatters } from '../../ui/FormattersContext';
import { RowGroup } from '../../ui/RowGroup';
import { useShowToast } from '../../ui/toast/ToastProvider';
import { ServicePickerSheet } from '../services/ServicePickerSheet';

import { LineItemInputRow } from './LineItemInputRow';
import { LineListError } from './LineListError';

const BLANK_LINE = { serviceId: null, label: '', qty: '1', unitFee: '' };

interface LineListProps {
  /** For a form whose schema has a default label. A new line then starts at its fee. */
  isLabelOptional?: boolean;
}

/** Edits the `lines` of a form that validates them with `createLineListInputSchema`. */
export function LineItemEditor<Values extends LineListFormValues, Output>({
  form,
  ...listProps
}: LineListProps & { form: UseFormReturn<Values, unknown, Output> }): ReactNode {
  return (
    <FormProvider {...form}>
      <LineList {...listProps} />
    </FormProvider>
  );
}

function LineList({ isLabelOptional }: LineListProps): ReactNode {
  const formatters = useFormatters();
  const showToast = useShowToast();
  const { control, getValues } = useFormContext<LineListFormValues>();
  const { fields, append, insert, remove } = useFieldArray({ control, name: 'lines' });
  const [isPickingService, setIsPickingService] = useState(false);

  function addServiceLine({ id, name, feeMin }: Service): void {
    const line = { serviceId: id, label: name, qty: 1, unitFee: feeMin };
    append(toLineItemFormValues(line, formatters), { shouldFocus: false });
    setIsPickingService(false);
  }

  function addBlankLine(): void {
    const fieldName = isLabelOptional ? 'unitFee' : 'label';
    append(BLANK_LINE, { focusName: `lines.${fields.length}.${fieldName}` });
  }

  function removeLine(index: number): void {
    const line = { ...getValues(`lines.${index}`) };
    remove(index);
    showToast({
      message: 'Line removed',
      action: { label: 'Undo', onPress: () => insert(index, line, { shouldFocus: false }) },
    });
  }

  return (
    <View style={styles.list}>
      <RowGroup isAnimated>
        {fields.map(({ id }, index) => (
          <LineItemInputRow
            key={id}
            index={index}
            isLabelOptional={isLabelOptional}
            onRemove={() => removeLine(index)}
          />
        ))}
        <View style={styles.actions}>
          <Button
            label="Add service"
            icon={BookOpen}
            variant="plain"
            onPress={() => setIsPickingService(true)}
          />
          <Button label="Add line" icon={Plus} variant="plain" onPress={addBlankLine} />
        </View>
      </RowGroup>
      <LineListError />
      {isPickingService && (
        <ServicePickerSheet onSelect={addServiceLine} onClose={() => setIsPickingService(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
