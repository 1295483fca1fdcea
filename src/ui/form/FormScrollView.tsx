import { createContext, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { doNothing } from 'remeda';

import { SPACING } from '../theme/metrics';

import { useFieldScroll, type ScrollToField } from './useFieldScroll';

export const ScrollToFieldContext = createContext<ScrollToField>(doNothing());

/** Keeps the focused input, and the error below it, above the keyboard and the footer. */
export function FormScrollView({
  footerHeight,
  children,
}: PropsWithChildren<{ footerHeight: number }>): ReactNode {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { contentRef, scrollToField } = useFieldScroll(scrollViewRef);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={footerHeight + SPACING.xxl}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xxl,
  },
});
