import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { capitalize } from 'remeda';

import { yieldToEventLoop } from '../domain/batches';

import { Button } from './Button';
import { ConfirmSheet } from './sheet/ConfirmSheet';
import { useShowToast } from './toast/ToastProvider';

interface DeleteButtonProps {
  /** A lowercase noun, such as "desk file". */
  recordKind: string;
  recordName: string;
  /** The consequence. */
  message: string;
  /** Details of the consequence, shown in the confirmation sheet. */
  children?: ReactNode;
  onDelete: () => Promise<void>;
}

/** The last button of a detail screen or an editor. Confirms, deletes and leaves the screen. */
export function DeleteButton({
  recordKind,
  recordName,
  message,
  children,
  onDelete,
}: DeleteButtonProps): ReactNode {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const label = `Delete ${recordKind}`;

  async function deleteRecord(): Promise<void> {
    await onDelete();
    showToast({ message: `${capitalize(recordKind)} deleted` });
    // The next render unmounts the record's form, and its unsaved-changes guard with it.
    await yieldToEventLoop();
    navigation.goBack();
  }

  return (
    <>
      <Button
        label={label}
        icon={Trash}
        variant="plainDanger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`${label} ${recordName}?`}
          message={message}
          confirmLabel={label}
          onConfirm={deleteRecord}
          onClose={() => setIsConfirming(false)}
        >
          {children}
        </ConfirmSheet>
      )}
    </>
  );
}
