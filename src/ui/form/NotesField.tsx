import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { FieldProps } from './FieldProps';
import { TextField } from './TextField';

export function NotesField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactNode {
  return <TextField {...props} multiline placeholder="Administrative notes only" />;
}
