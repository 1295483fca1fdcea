import { useEffect, useRef, type ReactNode } from 'react';
import { FormProvider, useFormContext, useWatch, type UseFormReturn } from 'react-hook-form';

import { joinLabelsAsTitle } from '../../domain/billing/lineItemLabels';
import type { LineListFormValues } from '../../domain/schemas/lineItemForm';
import { TextField } from '../../ui/form/TextField';

interface TitledFormValues extends LineListFormValues {
  title: string;
}

/** The `title` of a form with lines. A blank title follows their labels until the user edits it. */
export function LineTitleField<Values extends TitledFormValues, Output>({
  form,
}: {
  form: UseFormReturn<Values, unknown, Output>;
}): ReactNode {
  return (
    <FormProvider {...form}>
      <TitleInput />
    </FormProvider>
  );
}

function TitleInput(): ReactNode {
  const { control, getValues, setValue } = useFormContext<TitledFormValues>();
  const suggestedTitle = useWatch({
    control,
    compute: ({ lines }: TitledFormValues) => joinLabelsAsTitle(lines.map(({ label }) => label)),
  });
  const prefilledTitleRef = useRef('');

  useEffect(() => {
    if (getValues('title') !== prefilledTitleRef.current) return;
    prefilledTitleRef.current = suggestedTitle;
    setValue('title', suggestedTitle, { shouldValidate: suggestedTitle !== '' });
  }, [getValues, setValue, suggestedTitle]);

  return (
    <TextField
      control={control}
      name="title"
      label="Title"
      placeholder="Such as Crown and whitening"
    />
  );
}
