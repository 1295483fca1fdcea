import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import type { DeskFileFields, DeskFileFormValues } from '../../domain/schemas/deskFile';
import { TextField } from '../../ui/form/TextField';

import { DuplicateNameWarning } from './DuplicateNameWarning';

interface DeskFileIdentityFieldsProps {
  control: Control<DeskFileFormValues, unknown, DeskFileFields>;
  isNewFile: boolean;
  isNameFocused?: boolean;
  phoneReturnKeyType?: 'next' | 'done';
}

export function DeskFileIdentityFields({
  control,
  isNewFile,
  isNameFocused,
  phoneReturnKeyType = 'next',
}: DeskFileIdentityFieldsProps): ReactNode {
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
        autoFocus={isNameFocused}
        autoCorrect={false}
      />
      {isNewFile && <DuplicateNameWarning control={control} />}
      <TextField
        control={control}
        name="phone"
        label="Phone (optional)"
        keyboardType="phone-pad"
        returnKeyType={phoneReturnKeyType}
      />
    </>
  );
}
