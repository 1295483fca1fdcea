import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { Text } from './Text';
import { SPACING } from './theme/metrics';
import { useTheme } from './theme/useTheme';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A row of a RowGroup that toggles when any part of it is pressed. */
export function SwitchRow({
  label,
  description,
  leading,
  value,
  onChange,
}: SwitchRowProps): ReactNode {
  const { colors, tones } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      hasHaptic
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {leading}
      <View style={styles.texts}>
        <Text weight={leading ? 'semibold' : 'regular'}>{label}</Text>
        {description !== undefined && (
          <Text variant="secondary" color="textMuted">
            {description}
          </Text>
        )}
      </View>
      <View aria-hidden pointerEvents="none">
        <Switch
          value={value}
          thumbColor={colors.onHero}
          trackColor={{ false: tones.gray.chart, true: tones.teal.chart }}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});
