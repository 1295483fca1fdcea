import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CheckMark } from './CheckMark';
import { MIN_TOUCH_TARGET } from './theme/metrics';
import { Touchable } from './Touchable';

interface CheckboxProps {
  /** For screen readers only. */
  label: string;
  isChecked: boolean;
  onPress: () => void;
}

/** The `leadingControl` of a ListRow. */
export function Checkbox({ label, isChecked, onPress }: CheckboxProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.checkbox}
    >
      <CheckMark isChecked={isChecked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
