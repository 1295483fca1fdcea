import { use, useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import {
  isBlankLine,
  isStorableTotal,
  TOTAL_TOO_LARGE_MESSAGE,
  type LineListFormValues,
} from '../../domain/schemas/lineItemForm';
import { FieldErrorText } from '../../ui/form/FieldErrorText';
import { ScrollToFieldContext } from '../../ui/form/FormScrollView';

import { useLineItemTotal } from './useLineItemTotal';

/** The error of the lines as a whole: a total that is too large, or a form's need for a line. */
export function LineListError(): ReactNode {
  const scrollToField = use(ScrollToFieldContext);
  const viewRef = useRef<View>(null);
  const { control } = useFormContext<LineListFormValues>();
  const { errors, submitCount } = useFormState({ control });
  const total = useLineItemTotal(control);
  const isEmpty = useWatch({
    control,
    compute: ({ lines }: LineListFormValues) => lines.every(isBlankLine),
  });

  // react-hook-form neither revalidates an array after a change inside it nor focuses its error.
  const isTotalTooLarge = total !== null && !isStorableTotal(total);
  const emptyListMessage = isEmpty && (errors.lines?.root ?? errors.lines)?.message;
  const message = isTotalTooLarge ? TOTAL_TOO_LARGE_MESSAGE : emptyListMessage;

  const scrollToError = useEffectEvent(() => {
    if (viewRef.current) scrollToField(viewRef.current);
  });
  useEffect(() => scrollToError(), [submitCount]);

  if (!message) return null;
  return (
    <View ref={viewRef} collapsable={false}>
      <FieldErrorText message={message} />
    </View>
  );
}
