import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { FLOATING_BUTTON_CLEARANCE } from '../FloatingAddButton';
import { SPACING } from '../theme/metrics';

interface ScrollContentProps extends ScrollViewProps {
  hasFloatingButton?: boolean;
  ref?: Ref<ScrollView>;
}

/** A column of cards with the screen's margins. */
export function ScrollContent({
  hasFloatingButton,
  contentContainerStyle,
  ...props
}: ScrollContentProps): ReactNode {
  const paddingBottom = hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : SPACING.xxl;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
