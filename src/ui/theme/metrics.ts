export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const RADII = { small: 10, control: 14, card: 18, hero: 22, sheet: 28, full: 999 } as const;

export const MIN_TOUCH_TARGET = 44;

/** Excludes the bottom inset. */
export const TAB_BAR_HEIGHT = 60;

export const ANIMATION_DURATION_MS = 200;

/** From the start of one tap to the start of the next. */
export const DOUBLE_TAP_INTERVAL_MS = 350;

export const SHADOWS = {
  raised: '0 1px 3px rgba(4, 33, 31, 0.14)',
  floating: '0 6px 16px rgba(4, 33, 31, 0.24)',
} as const;

/** Returns the `hitSlop` that extends a control of `size` points to the minimum touch target. */
export function getHitSlop(size: number): number {
  return Math.max(0, (MIN_TOUCH_TARGET - size) / 2);
}
