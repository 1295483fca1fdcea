import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { BackHandler, Pressable, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetContent, type SheetProps } from './SheetContent';
import { useOpenSheetIds } from './SheetProvider';
import { ANIMATION_DURATION_MS, RADII, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/useTheme';

const HANDLE_HEIGHT = 24;
const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS };
const ENTERING = FadeIn.duration(ANIMATION_DURATION_MS);
const EXITING = FadeOut.duration(ANIMATION_DURATION_MS);

/** The backdrop and the draggable panel, which rests on the keyboard while that is open. */
export function SheetOverlay({ sheetId, ...props }: SheetProps & { sheetId: string }): ReactNode {
  const { title, isFullHeight, isLocked, isDraggable = true, onClose } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const [overlayHeight, setOverlayHeight] = useState(frame.height);
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const isTopmost = useOpenSheetIds().at(-1) === sheetId;

  const closeOnBackPress = useEffectEvent(() => {
    if (!isLocked) onClose();
    return true;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      closeOnBackPress(),
    );
    return () => subscription.remove();
  }, []);

  const maxHeight = overlayHeight - keyboardHeight - insets.top - SPACING.md - HANDLE_HEIGHT;
  const paddingBottom = keyboardHeight > 0 ? 0 : insets.bottom;

  return (
    <Animated.View
      aria-hidden={!isTopmost}
      entering={ENTERING}
      exiting={EXITING}
      onLayout={({ nativeEvent }) => setOverlayHeight(nativeEvent.layout.height)}
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        aria-hidden
        disabled={isLocked}
        onPress={() => onClose()}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <View pointerEvents="box-none" style={{ flex: 1, marginBottom: keyboardHeight }}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={ANIMATION_CONFIG}
          backgroundStyle={styles.background}
          handleIndicatorStyle={styles.handleIndicator}
          // Only the handle drags, so that the content can use plain scroll views and lists.
          enableContentPanningGesture={false}
          enablePanDownToClose={isDraggable && !isLocked}
          onClose={onClose}
        >
          <BottomSheetView>
            <View
              role="dialog"
              aria-label={title}
              style={{ maxHeight, paddingBottom, height: isFullHeight ? maxHeight : 'auto' }}
            >
              <SheetContent {...props} />
            </View>
          </BottomSheetView>
        </BottomSheet>
      </View>
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors, tones, isDark }) => ({
  backdrop: { backgroundColor: isDark ? 'rgba(0, 0, 0, 0.7)' : 'rgba(8, 18, 18, 0.5)' },
  background: {
    borderRadius: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
    boxShadow: isDark ? `0 -1px 0 ${colors.border}` : undefined,
  },
  handleIndicator: { width: 36, backgroundColor: tones.gray.chart },
}));
