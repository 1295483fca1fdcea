import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode, type RefObject } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { FLOATING_BUTTON_CLEARANCE } from './FloatingAddButton';
import { SPACING } from './theme/metrics';

// With FlashList's default, a row that is added at the top stays out of view.
const UNANCHORED_CONTENT = { disabled: true };

interface VirtualListProps<Item> extends FlashListProps<Item> {
  /** The list scrolls to its top when this changes. Pass the search text and the filter. */
  scrollResetKey?: string;
  ref?: RefObject<FlashListRef<Item> | null>;
}

/** A FlashList with the screen's margins. Rows are recycled, so they must hold no state. */
export function VirtualList<Item>({
  scrollResetKey,
  ref,
  ...props
}: VirtualListProps<Item>): ReactNode {
  const ownRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? ownRef;
  // The keyboard covers the window without resizing it.
  const paddingBottom = useKeyboardState(({ height }) =>
    Math.max(height, FLOATING_BUTTON_CLEARANCE),
  );

  useEffect(() => {
    if (scrollResetKey !== undefined)
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listRef, scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={UNANCHORED_CONTENT}
      {...props}
    />
  );
}
