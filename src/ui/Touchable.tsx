import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useDevice } from '../device/DeviceContext';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  /** Plays the selection haptic. A control whose action shows a toast gets one from that. */
  hasHaptic?: boolean;
  onPress: () => void;
}

/** The base of every control: the button role, and the pressed and disabled states. */
export function Touchable({ style, hasHaptic, onPress, ...props }: TouchableProps): ReactNode {
  const { playHaptic } = useDevice();
  return (
    <Pressable
      role="button"
      {...props}
      onPress={() => {
        if (hasHaptic) playHaptic('selection');
        onPress();
      }}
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
