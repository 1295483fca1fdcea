import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../Icon';
import { useOpenSheetIds } from '../sheet/SheetProvider';
import { Text } from '../Text';
import { RADII, SHADOWS, SPACING, TAB_BAR_HEIGHT } from '../theme/metrics';
import { FADE_TRANSITIONS } from '../theme/transitions';
import { createStylesHook } from '../theme/useTheme';
import { Touchable } from '../Touchable';

import { useToastControls, useToastState } from './ToastProvider';

/** Renders the current toast. Touches pass through it, except on its action. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toast, clearances } = useToastState();
  const { dismissToast } = useToastControls();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const hasOpenSheet = useOpenSheetIds().length > 0;
  if (!toast) return null;

  const clearance = Math.max(TAB_BAR_HEIGHT, ...clearances.map(({ height }) => height));
  const position =
    isKeyboardVisible || hasOpenSheet
      ? { top: insets.top + SPACING.sm }
      : { bottom: insets.bottom + clearance + SPACING.md };

  function runAction(): void {
    dismissToast();
    toast?.action?.onPress();
  }

  return (
    <Animated.View
      role="status"
      {...FADE_TRANSITIONS}
      pointerEvents="box-none"
      style={[styles.toast, position]}
    >
      <View pointerEvents="none" style={styles.message}>
        {toast.kind === 'error' && <Icon icon={CircleAlert} color="onHero" />}
        <Text
          variant="secondary"
          weight="medium"
          color="onHero"
          numberOfLines={4}
          style={styles.text}
        >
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
  text: { flex: 1 },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
  },
  action: { justifyContent: 'center', paddingHorizontal: SPACING.lg },
}));
