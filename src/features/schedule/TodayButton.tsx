import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../ui/Button';
import { MIN_TOUCH_TARGET, RADII, SHADOWS, SPACING } from '../../ui/theme/metrics';

/** Floats opposite the add button. */
export function TodayButton({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <Button
      label="Today"
      accessibilityLabel="Back to today"
      icon={Undo2}
      variant="soft"
      isCompact
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    left: SPACING.lg,
    bottom: 22,
    minHeight: MIN_TOUCH_TARGET,
    borderRadius: RADII.full,
    boxShadow: SHADOWS.floating,
  },
});
