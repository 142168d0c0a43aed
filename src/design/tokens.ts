export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const RADIUS = { sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, pill: 999 } as const;

export const TOUCH_TARGET = 44;

/** On tablets, content is centered at this width. */
export const MAX_CONTENT_WIDTH = 720;

export const DURATION_MS = { fast: 160, normal: 240 } as const;
