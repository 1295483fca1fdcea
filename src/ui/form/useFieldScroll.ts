import { useCallback, useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

import { SPACING } from '../theme/metrics';

export type ScrollToField = (fieldView: Pick<View, 'measureLayout'>) => void;

interface FieldScroll {
  /** The ref of the scroll view's only child, which must not be collapsable. */
  contentRef: RefObject<View | null>;
  /** Scrolls so that `fieldView` is at the top. */
  scrollToField: ScrollToField;
}

export function useFieldScroll(scrollViewRef: RefObject<ScrollView | null>): FieldScroll {
  const contentRef = useRef<View>(null);
  const scrollToField = useCallback<ScrollToField>(
    (fieldView) => {
      if (!contentRef.current) return;
      fieldView.measureLayout(contentRef.current, (_x, y) => {
        scrollViewRef.current?.scrollTo({ y: Math.max(0, y - SPACING.xxl) });
      });
    },
    [scrollViewRef],
  );
  return { contentRef, scrollToField };
}
