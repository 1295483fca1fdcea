import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode, Ref } from 'react';
import { View, type TextInput as NativeTextInput } from 'react-native';
import { clamp } from 'remeda';

import { useDevice } from '../device/DeviceContext';
import type { IntegerRange } from '../domain/schemas/fields';
import { parseInteger } from '../domain/schemas/inputs';

import { IconButton } from './IconButton';
import { TextInput } from './TextInput';
import { MIN_TOUCH_TARGET, RADII } from './theme/metrics';
import { FONT_FAMILIES } from './theme/typography';
import { createStylesHook } from './theme/useTheme';
import { useFontScale } from './useFontScale';

interface StepperProps {
  label: string;
  /** Typed text, which `createIntegerInputSchema` parses. */
  value: string;
  range: IntegerRange;
  step?: number;
  hasError?: boolean;
  inputRef?: Ref<NativeTextInput>;
  onChange: (value: string) => void;
  onBlur?: () => void;
}

export function Stepper({
  label,
  value,
  range,
  step = 1,
  hasError,
  inputRef,
  onChange,
  onBlur,
}: StepperProps): ReactNode {
  const styles = useStyles();
  const { playHaptic } = useDevice();
  const fontScale = useFontScale();
  const numericValue = parseInteger(value);

  function changeValueBy(delta: number): void {
    playHaptic('selection');
    onChange(String(clamp((numericValue || 0) + delta, range)));
  }

  return (
    <View style={[styles.stepper, hasError && styles.invalid]}>
      <IconButton
        icon={Minus}
        iconSize={18}
        accessibilityLabel={`Decrease ${label}`}
        isDisabled={numericValue <= range.min}
        onPress={() => changeValueBy(-step)}
      />
      <TextInput
        ref={inputRef}
        aria-label={label}
        keyboardType="number-pad"
        returnKeyType="done"
        selectTextOnFocus
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        style={[styles.input, { width: MIN_TOUCH_TARGET * fontScale }]}
      />
      <IconButton
        icon={Plus}
        iconSize={18}
        accessibilityLabel={`Increase ${label}`}
        isDisabled={numericValue >= range.max}
        onPress={() => changeValueBy(step)}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  stepper: {
    flexDirection: 'row',
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceMuted,
  },
  invalid: { boxShadow: `0 0 0 2px ${colors.danger}` },
  input: { textAlign: 'center', fontFamily: FONT_FAMILIES.medium },
}));
