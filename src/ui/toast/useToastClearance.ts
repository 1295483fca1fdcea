import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useToastControls } from './ToastProvider';

/** Keeps the toast at least `height` above the bottom inset while the caller's screen is focused. */
export function useToastClearance(height: number): void {
  const { addClearance } = useToastControls();
  useFocusEffect(useCallback(() => addClearance(height), [addClearance, height]));
}
