import { Portal } from '@gorhom/portal';
import { useEffect, useId, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useToastControls } from '../toast/ToastProvider';
import { useAnnouncement } from '../useAnnouncement';

import type { SheetProps } from './SheetContent';
import { SheetOverlay } from './SheetOverlay';
import { useSheetRegistration } from './SheetProvider';

/**
 * A bottom sheet that is open while it is mounted.
 *
 * `children` and `footer` render in a portal, one render later than the owner and outside its
 * screen. Therefore they cannot use the screen's navigation, and the state of a text input must
 * live in a component inside them (a form field's does).
 */
export function Sheet({ isToastKept, ...props }: SheetProps): ReactNode {
  const sheetId = useId();
  const { dismissToast } = useToastControls();
  useSheetRegistration(sheetId);
  useAnnouncement(props.title);
  useEffect(() => {
    if (!isToastKept) dismissToast();
  }, [isToastKept, dismissToast]);
  // This runs before the portal mounts the content, so an input with autoFocus keeps its keyboard.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <SheetOverlay key={sheetId} sheetId={sheetId} {...props} />
    </Portal>
  );
}
