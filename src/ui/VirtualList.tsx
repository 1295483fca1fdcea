import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { FLOATING_BUTTON_CLEARANCE } from './FloatingAddButton';
import { SPACING } from './theme/metrics';

// With FlashList's default, a row that is added at the top stays out of view.
const UNANCHORED_CONTENT = { disabled: true };

interface VirtualListProps<Item> extends FlashListProps<Item> {
  /** The list remounts at its top when this changes. Pass the search text and the filter. */
  scrollResetKey?: string;
  ref?: Ref<FlashListRef<Item>>;
}

/** A FlashList with the screen's margins. Rows are recycled, so they must hold no state. */
export function VirtualList<Item>({ scrollResetKey, ...props }: VirtualListProps<Item>): ReactNode {
  // The keyboard covers the window without resizing it.
  const paddingBottom = useKeyboardState(({ height }) =>
    Math.max(height, FLOATING_BUTTON_CLEARANCE),
  );

  return (
    <FlashList
      // FlashList resizes its layout table during a render. If React interrupts that render, or a
      // row's layout event arrives late, it reads an index that its data does not have.
      key={scrollResetKey}
      contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={UNANCHORED_CONTENT}
      {...props}
    />
  );
}
