import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactNode, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';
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

/** Drops a layout event that arrives after the cell's removal, on which FlashList would throw. */
function ListCell({ onLayout, ...props }: ViewProps): ReactNode {
  const isMountedRef = useRef(false);
  useLayoutEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return <View {...props} onLayout={(event) => isMountedRef.current && onLayout?.(event)} />;
}

/** A FlashList with the screen's margins. Rows are recycled, so they must hold no state. */
export function VirtualList<Item>({ scrollResetKey, ...props }: VirtualListProps<Item>): ReactNode {
  // The keyboard covers the window without resizing it.
  const paddingBottom = useKeyboardState(({ height }) =>
    Math.max(height, FLOATING_BUTTON_CLEARANCE),
  );

  return (
    <FlashList
      // FlashList resizes its layout table during a render. If React interrupts that render, as it
      // can for a deferred query, the list reads an index that its data does not have.
      key={scrollResetKey}
      CellRendererComponent={ListCell}
      contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={UNANCHORED_CONTENT}
      {...props}
    />
  );
}
