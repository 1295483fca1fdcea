import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_BUTTON_CLEARANCE } from '../FloatingAddButton';
import { useOpenSheetIds } from '../sheet/SheetProvider';
import { Text } from '../Text';
import { ANIMATION_DURATION_MS, RADII, SHADOWS, SPACING, TAB_BAR_HEIGHT } from '../theme/metrics';
import { createStylesHook } from '../theme/useTheme';
import { Touchable } from '../Touchable';
import { useCurrentToast, useShowToast } from './ToastProvider';

const ENTERING = FadeIn.duration(ANIMATION_DURATION_MS);
const EXITING = FadeOut.duration(ANIMATION_DURATION_MS);

/** Renders the current toast. Touches pass through it, except on its action. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useCurrentToast();
  const showToast = useShowToast();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const hasOpenSheet = useOpenSheetIds().length > 0;
  if (!toast) return null;

  const position =
    isKeyboardVisible || hasOpenSheet
      ? { top: insets.top + SPACING.sm }
      : { bottom: insets.bottom + TAB_BAR_HEIGHT + FLOATING_BUTTON_CLEARANCE };

  function runAction(): void {
    showToast(null);
    toast?.action?.onPress();
  }

  return (
    <Animated.View
      role="status"
      entering={ENTERING}
      exiting={EXITING}
      pointerEvents="box-none"
      style={[styles.toast, position]}
    >
      <View pointerEvents="none" style={styles.message}>
        <Text variant="secondary" weight="medium" color="onHero" numberOfLines={4}>
          {toast.message}
        </Text>
      </View>
      {toast.action && (
        <Touchable onPress={runAction} style={styles.action}>
          <Text variant="secondary" weight="semibold" color="heroAccent">
            {toast.action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    borderRadius: RADII.control,
    backgroundColor: colors.toast,
    boxShadow: SHADOWS.floating,
  },
  message: { flex: 1, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  action: { justifyContent: 'center', paddingHorizontal: SPACING.lg },
}));
