export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { control: 10, card: 16, dialog: 22, sheet: 24, pill: 999 } as const;

export const DURATION_MS = { fast: 150, normal: 250, slow: 350 } as const;

export const SHADOWS = {
  card: '0 1px 3px rgba(15, 23, 42, 0.08)',
  floating: '0 8px 20px rgba(15, 23, 42, 0.18)',
} as const;

export const MIN_TOUCH_TARGET = 44;
export const MAX_CONTENT_WIDTH = 720;
export const NARROW_SCREEN_WIDTH = 375;
export const WIDE_SCREEN_WIDTH = 600;
export const TAB_BAR_HEIGHT = 68;
export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.45;
