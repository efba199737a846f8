export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { sm: 8, md: 16, card: 22, sheet: 28, pill: 999 } as const;

export const MIN_TOUCH_TARGET = 48;

/** The widest that a single column of content grows on a tablet. */
export const MAX_COLUMN_WIDTH = 680;

export const MOTION_DURATION_MS = 180;
