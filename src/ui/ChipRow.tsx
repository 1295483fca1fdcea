import {
  Children,
  isValidElement,
  useEffect,
  useEffectEvent,
  useRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
} from 'react-native';
import { clamp } from 'remeda';

import type { ChipProps } from './Chip';
import { SPACING } from './theme/metrics';

/** A line of Chip elements that scrolls to the screen's edges and keeps the selected one visible. */
export function ChipRow({ children }: PropsWithChildren): ReactNode {
  const { width: viewportWidth } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);
  const layoutsByKeyRef = useRef(new Map<unknown, LayoutRectangle>());
  const chips = Children.toArray(children).filter(isValidElement<ChipProps>);
  const selectedKey = chips.find((chip) => chip.props.isSelected)?.key;

  function scrollToSelectedChip(animated: boolean): void {
    const layout = layoutsByKeyRef.current.get(selectedKey);
    if (!layout) return;
    const x = clamp(scrollOffsetRef.current, {
      min: layout.x + layout.width + SPACING.lg - viewportWidth,
      max: layout.x - SPACING.lg,
    });
    scrollViewRef.current?.scrollTo({ x, animated });
  }

  function storeChipLayout(key: unknown, layout: LayoutRectangle): void {
    layoutsByKeyRef.current.set(key, layout);
    if (key === selectedKey) scrollToSelectedChip(false);
  }

  const onSelectionChange = useEffectEvent(() => scrollToSelectedChip(true));
  useEffect(() => onSelectionChange(), [selectedKey]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.x;
      }}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {chips.map((chip) => (
        <View
          key={chip.key}
          style={styles.item}
          onLayout={({ nativeEvent }) => storeChipLayout(chip.key, nativeEvent.layout)}
        >
          {chip}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SPACING.lg,
    marginVertical: -SPACING.xs,
  },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  // A chip's hitSlop does not extend past the bounds of the scroll view.
  item: { paddingVertical: SPACING.xs },
});
