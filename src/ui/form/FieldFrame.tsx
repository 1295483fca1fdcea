import type { ReactNode, RefObject } from 'react';
import type { RefCallBack } from 'react-hook-form';
import { StyleSheet, View, type TextInput } from 'react-native';

import { Text } from '../Text';
import { SPACING } from '../theme/metrics';
import { ValueRow } from '../ValueRow';

import { FieldErrorText } from './FieldErrorText';
import { useFieldFocus } from './useFieldFocus';

interface FieldFrameProps {
  label: string;
  /** `row` puts the control beside the label, for use in a RowGroup. */
  layout?: 'column' | 'row';
  errorMessage?: string;
  /** The `field.ref` of useController. Save scrolls to the first invalid field that passes it. */
  fieldRef?: RefCallBack;
  /** Receives the focus when Save scrolls to this field. */
  inputRef?: RefObject<TextInput | null>;
  children: ReactNode;
}

/** The label and the error around a control. */
export function FieldFrame({
  label,
  layout = 'column',
  errorMessage,
  fieldRef,
  inputRef,
  children,
}: FieldFrameProps): ReactNode {
  const viewRef = useFieldFocus(fieldRef, inputRef);
  const error = errorMessage !== undefined && <FieldErrorText message={errorMessage} />;

  if (layout === 'row') {
    return (
      <View ref={viewRef} collapsable={false}>
        <ValueRow label={label}>{children}</ValueRow>
        {error && <View style={styles.rowError}>{error}</View>}
      </View>
    );
  }
  return (
    <View ref={viewRef} collapsable={false} style={styles.column}>
      <Text variant="secondary" weight="medium" color="textMuted" style={styles.label}>
        {label}
      </Text>
      {children}
      {error}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: 6 },
  label: { paddingHorizontal: SPACING.xs },
  rowError: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
