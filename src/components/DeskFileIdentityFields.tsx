import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import type { DeskFileFields, DeskFileFormValues } from '../domain/schemas/deskFile';
import { TextField } from '../ui/form/TextField';

interface DeskFileIdentityFieldsProps {
  control: Control<DeskFileFormValues, unknown, DeskFileFields>;
}

export function DeskFileIdentityFields({ control }: DeskFileIdentityFieldsProps): ReactNode {
  return (
    <>
      <TextField
        control={control}
        name="fileCode"
        label="File code"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="name"
        label="Name (optional)"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField control={control} name="phone" label="Phone (optional)" keyboardType="phone-pad" />
    </>
  );
}
