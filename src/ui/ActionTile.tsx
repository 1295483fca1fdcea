import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { Text } from './Text';
import { RADII, SPACING } from './theme/metrics';
import { createStylesHook } from './theme/useTheme';
import { Touchable } from './Touchable';
import { useFontScale } from './useFontScale';

const MIN_TILE_WIDTH = 60;

interface ActionTileProps {
  icon: LucideIcon;
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ActionTile({ icon, label, isDisabled, onPress }: ActionTileProps): ReactNode {
  const styles = useStyles();
  const fontScale = useFontScale();
  return (
    <Touchable
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      <Icon icon={icon} color="primary" />
      <Text variant="caption" weight="semibold" color="primary" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    flexGrow: 1,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
  label: { textAlign: 'center' },
}));
