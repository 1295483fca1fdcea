import type { ColorName } from './colors';
import { useTheme } from './useTheme';

const CONTENT_COLOR_NAMES = {
  primary: 'onPrimary',
  secondary: 'text',
  surface: 'text',
  soft: 'primary',
  plain: 'primary',
  muted: 'textMuted',
  danger: 'onDanger',
  plainDanger: 'danger',
  hero: 'onHeroAccent',
  heroMuted: 'onHero',
} satisfies Record<string, ColorName>;

export type ButtonVariant = keyof typeof CONTENT_COLOR_NAMES;

interface ButtonColors {
  backgroundColor: string | undefined;
  contentColorName: ColorName;
  contentColor: string;
}

export function useButtonColors(variant: ButtonVariant): ButtonColors {
  const { colors, tones } = useTheme();
  const backgroundColors: Partial<Record<ButtonVariant, string>> = {
    primary: colors.primary,
    secondary: colors.surfaceMuted,
    surface: colors.surface,
    soft: tones.teal.soft,
    danger: colors.danger,
    hero: colors.heroAccent,
    heroMuted: colors.heroMuted,
  };
  const contentColorName = CONTENT_COLOR_NAMES[variant];
  return {
    backgroundColor: backgroundColors[variant],
    contentColorName,
    contentColor: colors[contentColorName],
  };
}
