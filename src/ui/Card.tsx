import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADII, SPACING } from './theme/metrics';
import { createStylesHook } from './theme/useTheme';

interface CardProps extends ViewProps {
  /** `hero` is the dark card that holds a screen's main figure. */
  variant?: 'surface' | 'hero';
}

export function Card({ variant = 'surface', style, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  return <View {...props} style={[styles[variant], style]} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  surface: { padding: SPACING.lg, borderRadius: RADII.card, backgroundColor: colors.surface },
  hero: { padding: 18, borderRadius: RADII.hero, backgroundColor: colors.hero },
}));
