import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '../../domain/text';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { useInputBoxStyles } from '../InputBox';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface PickerBoxProps {
  /** With a selection, the accessibility labels are `<label>: <title>` and `Clear <label>`. */
  label: string;
  /** The text, and the accessibility label, while nothing is selected. */
  placeholder: string;
  selection: { title: string; detail?: string; leading?: ReactNode } | undefined;
  onPress: () => void;
  /** Omit it for a required value. */
  onClear?: () => void;
}

/** Looks like an input, and opens a picker. */
export function PickerBox({
  label,
  placeholder,
  selection,
  onPress,
  onClear,
}: PickerBoxProps): ReactNode {
  const boxStyles = useInputBoxStyles();
  const canClear = selection !== undefined && onClear !== undefined;
  return (
    <View style={boxStyles.box}>
      <Touchable
        aria-label={
          selection ? `${label}: ${joinDetails(selection.title, selection.detail)}` : placeholder
        }
        onPress={onPress}
        style={[boxStyles.input, styles.button]}
      >
        {selection?.leading}
        <Text
          weight={selection ? 'semibold' : 'regular'}
          color={selection ? 'text' : 'textMuted'}
          numberOfLines={1}
          style={styles.text}
        >
          {selection?.title ?? placeholder}
          {selection?.detail !== undefined && (
            <Text variant="secondary" color="textMuted">{`  ${selection.detail}`}</Text>
          )}
        </Text>
        {!canClear && <Icon icon={ChevronDown} size={18} />}
      </Touchable>
      {canClear && (
        <IconButton
          icon={X}
          variant="muted"
          accessibilityLabel={`Clear ${label}`}
          onPress={onClear}
          style={boxStyles.trailingButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
});
