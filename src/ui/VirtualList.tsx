import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode, type RefObject } from 'react';
import { StyleSheet } from 'react-native';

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

  useEffect(() => {
    if (scrollResetKey !== undefined)
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listRef, scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={UNANCHORED_CONTENT}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
