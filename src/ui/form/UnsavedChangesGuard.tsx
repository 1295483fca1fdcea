import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { DiscardChangesSheet } from './DiscardChangesSheet';

interface UnsavedChangesGuardProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  isEnabled: boolean;
}

/** Asks before any navigation that would remove the screen of a changed form. */
export function UnsavedChangesGuard<Values extends FieldValues, Output>({
  control,
  isEnabled,
}: UnsavedChangesGuardProps<Values, Output>): ReactNode {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control });
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isGuarding = isEnabled && isDirty;

  usePreventRemove(isGuarding, ({ data }) => setBlockedAction(data.action));
  useEffect(() => navigation.setOptions({ gestureEnabled: !isGuarding }), [navigation, isGuarding]);

  if (!blockedAction) return null;
  return (
    <DiscardChangesSheet
      onDiscard={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
