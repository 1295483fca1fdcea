import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { GenericSchema } from 'valibot';

/**
 * Validates a field on blur, and from then on at each change. `defaultValues` is read once.
 * Subscribe to values with `useWatch` in a child, so that a keystroke does not re-render the form.
 */
export function useAppForm<Input extends FieldValues, Output>(
  schema: GenericSchema<Input, Output>,
  defaultValues: NoInfer<Input>,
): UseFormReturn<Input, unknown, Output> {
  return useForm({
    resolver: valibotResolver(schema),
    defaultValues: defaultValues as DefaultValues<Input>,
    mode: 'onTouched',
    // Otherwise the resolver skips a cross-field check while any other field is invalid.
    criteriaMode: 'all',
  });
}
