import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, TextInput, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { ScrollToFieldContext } from '../form/FormScrollView';
import { useFieldScroll } from '../form/useFieldScroll';

/** Takes the height of its content, and scrolls when the sheet reaches its maximum height. */
export function SheetScrollView({ children }: PropsWithChildren): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const { contentRef, scrollToField } = useFieldScroll(scrollViewRef);

  // The keyboard lowers that maximum, which can clip the focused input.
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      const focusedInput = TextInput.State.currentlyFocusedInput();
      if (focusedInput) scrollToField(focusedInput);
    });
    return () => subscription.remove();
  }, [scrollToField]);

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0 }}
    >
      <View ref={contentRef} collapsable={false}>
        <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
      </View>
    </ScrollView>
  );
}
