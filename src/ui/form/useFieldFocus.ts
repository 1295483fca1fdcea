import { use, useEffect, useRef, type RefObject } from 'react';
import type { RefCallBack } from 'react-hook-form';
import type { TextInput, View } from 'react-native';

import { ScrollToFieldContext } from './FormScrollView';

/** Returns the ref of the view to which Save scrolls if this is the first invalid field. */
export function useFieldFocus(
  fieldRef: RefCallBack | undefined,
  inputRef?: RefObject<TextInput | null>,
): RefObject<View | null> {
  const scrollToField = use(ScrollToFieldContext);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    fieldRef?.({
      focus: () => {
        if (viewRef.current) scrollToField(viewRef.current);
        inputRef?.current?.focus();
      },
    });
  }, [fieldRef, inputRef, scrollToField]);

  return viewRef;
}
