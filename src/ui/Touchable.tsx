import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useDevice } from '../device/DeviceContext';

import { useDoubleTapGuard } from './useDoubleTapGuard';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  /** Plays the selection haptic. A control whose action shows a toast gets one from that. */
  hasHaptic?: boolean;
  /** Counts both taps of a double tap. */
  isRepeatable?: boolean;
  onPress: () => void;
}

/** The base of every control: the button role, and the pressed and disabled states. */
export function Touchable({
  style,
  hasHaptic,
  isRepeatable,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  const { playHaptic } = useDevice();
  const pressHandlers = useDoubleTapGuard(() => {
    if (hasHaptic) playHaptic('selection');
    onPress();
  }, isRepeatable);

  return (
    <Pressable
      role="button"
      {...props}
      {...pressHandlers}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        props.disabled && !props['aria-busy'] && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
