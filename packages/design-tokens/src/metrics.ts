/** All lengths are in points. */
export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;

export const radii = { tile: 12, control: 14, panel: 16, card: 18, dialog: 24, pill: 999 } as const;

export const MIN_TOUCH_TARGET = 44;
export const DESKTOP_MIN_WIDTH = 900;
export const contentWidths = { dialog: 400, regular: 720, wide: 1180 } as const;
