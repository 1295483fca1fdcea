import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { RADII } from './theme/metrics';
import { createStylesHook } from './theme/useTheme';

/** The circle of a checkbox or a radio button. Its parent has the role and the state. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isChecked && styles.checked]}>
      {isChecked && <Icon icon={Check} size={15} color="onPrimary" />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    borderWidth: 2,
    borderColor: colors.textMuted,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
