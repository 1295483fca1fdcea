import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { useRecord } from '../../data/hooks';
import { getDeskFileTitle } from '../../domain/deskFileLabels';
import { FieldFrame } from '../../ui/form/FieldFrame';
import type { FieldProps } from '../../ui/form/FieldProps';
import { PickerBox } from '../../ui/form/PickerBox';

import { DeskFileAvatar } from './DeskFileAvatar';
import { DeskFilePickerSheet } from './DeskFilePickerSheet';

const LABEL = 'Desk file';

interface DeskFileFieldProps<Values extends FieldValues, Output> extends Omit<
  FieldProps<Values, Output>,
  'label'
> {
  /** Called after the form has the user's choice. */
  onChange?: (deskFileId: string | null) => void;
}

/** Holds a desk file's id, or null. */
export function DeskFileField<Values extends FieldValues, Output>({
  control,
  name,
  onChange,
}: DeskFileFieldProps<Values, Output>): ReactNode {
  const { field } = useController({ control, name });
  const deskFile = useRecord('deskFiles', field.value);
  const [isPicking, setIsPicking] = useState(false);

  function setDeskFileId(deskFileId: string | null): void {
    field.onChange(deskFileId);
    onChange?.(deskFileId);
    setIsPicking(false);
  }

  return (
    <FieldFrame label={LABEL}>
      <PickerBox
        label={LABEL}
        placeholder="Choose a desk file"
        selection={
          deskFile && {
            title: getDeskFileTitle(deskFile),
            detail: deskFile.name ? deskFile.fileCode : undefined,
            leading: <DeskFileAvatar deskFile={deskFile} size="small" />,
          }
        }
        onPress={() => setIsPicking(true)}
        onClear={() => setDeskFileId(null)}
      />
      {isPicking && (
        <DeskFilePickerSheet onSelect={setDeskFileId} onClose={() => setIsPicking(false)} />
      )}
    </FieldFrame>
  );
}
