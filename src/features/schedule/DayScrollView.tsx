import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

interface DayScrollViewProps extends PropsWithChildren {
  /** Read at the first layout only. */
  initialOffset: number;
}

export function DayScrollView({ initialOffset, children }: DayScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);

  // A native scroll view clamps scrollTo to its size, which is 0 before its first layout.
  function applyInitialOffset(): void {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    scrollViewRef.current?.scrollTo({ y: initialOffset, animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={styles.content}
      onLayout={applyInitialOffset}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
