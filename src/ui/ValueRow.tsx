import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { SPACING } from './theme/metrics';
import { useFontScale } from './useFontScale';

const MIN_WRAPPED_LABEL_WIDTH = 88;

interface ValueRowProps {
  label: string;
  /** A string, or a control. */
  children: ReactNode;
}

/** A label with its value at the end of the line, or below it if both do not fit. */
export function ValueRow({ label, children }: ValueRowProps): ReactNode {
  // A label of several words wraps beside its control before the control moves below it.
  const wrappingStyle = { flexGrow: 1, flexBasis: MIN_WRAPPED_LABEL_WIDTH * useFontScale() };
  return (
    <View style={styles.row}>
      {typeof children === 'string' ? (
        <>
          <Text variant="secondary" color="textMuted">
            {label}
          </Text>
          <Text selectable style={styles.shrinkable}>
            {children}
          </Text>
        </>
      ) : (
        <>
          <Text style={[styles.shrinkable, label.includes(' ') && wrappingStyle]}>{label}</Text>
          <View style={styles.controls}>{children}</View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
  },
  shrinkable: { flexShrink: 1, maxWidth: '100%' },
  controls: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
});
