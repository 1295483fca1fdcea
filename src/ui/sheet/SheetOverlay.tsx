import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { BackHandler, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ANIMATION_DURATION_MS, RADII, SPACING } from '../theme/metrics';
import { FADE_TRANSITIONS } from '../theme/transitions';
import { createStylesHook } from '../theme/useTheme';

import { SheetContent, type SheetProps } from './SheetContent';
import { useOpenSheetIds } from './SheetProvider';

const HANDLE_HEIGHT = 24;
const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS };

/** The backdrop and the draggable panel. The panel moves with the keyboard, unless it is full height. */
export function SheetOverlay({ sheetId, ...props }: SheetProps & { sheetId: string }): ReactNode {
  const { title, isFullHeight, isLocked, isDraggable = true, onClose } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const isTopmost = useOpenSheetIds().at(-1) === sheetId;

  const fullHeight = useSafeAreaFrame().height - insets.top - SPACING.md - HANDLE_HEIGHT;
  const keyboardOffset = Math.max(0, keyboardHeight - insets.bottom);
  const size = isFullHeight ? { height: fullHeight } : { maxHeight: fullHeight - keyboardOffset };

  function closeUnlessLocked(): void {
    if (!isLocked) onClose();
  }

  // BackHandler calls the newest listener first, so this one must not subscribe again.
  const closeOnBackPress = useEffectEvent(closeUnlessLocked);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeOnBackPress();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Animated.View
      aria-hidden={!isTopmost}
      exiting={FADE_TRANSITIONS.exiting}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View aria-hidden entering={FADE_TRANSITIONS.entering} style={styles.backdrop}>
        <Pressable accessible={false} onPress={closeUnlessLocked} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <KeyboardStickyView
        enabled={!isFullHeight}
        offset={{ opened: insets.bottom }}
        pointerEvents="box-none"
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          // The default content, background and handle are each an inoperable screen reader element.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          backgroundComponent={null}
          handleComponent={SheetHandle}
          animationConfigs={ANIMATION_CONFIG}
          // Only the handle drags, so that the content can use plain scroll views and lists.
          enableContentPanningGesture={false}
          enablePanDownToClose={isDraggable && !isLocked}
          onClose={onClose}
          style={styles.panel}
        >
          <BottomSheetView>
            <View
              role="dialog"
              aria-label={title}
              collapsable={false}
              onAccessibilityEscape={closeUnlessLocked}
              style={[size, { paddingBottom: insets.bottom }]}
            >
              <SheetContent {...props} />
            </View>
          </BottomSheetView>
        </BottomSheet>
      </KeyboardStickyView>
    </Animated.View>
  );
}

function SheetHandle(): ReactNode {
  const styles = useStyles();
  return (
    <View collapsable={false} style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, tones, isDark }) => ({
  backdrop: { flex: 1, backgroundColor: isDark ? 'rgba(0, 0, 0, 0.7)' : 'rgba(8, 18, 18, 0.5)' },
  panel: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
    boxShadow: isDark ? `0 -1px 0 ${colors.border}` : undefined,
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  handleIndicator: {
    width: 36,
    height: 4,
    borderRadius: RADII.full,
    backgroundColor: tones.gray.chart,
  },
}));
