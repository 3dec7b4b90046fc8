export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const RADII = { cover: 3, control: 8, card: 12, sheet: 24, full: 999 } as const;

export const TOUCH_TARGET_SIZE = 48;

export const INDICATOR_SPRING = { damping: 24, stiffness: 220, mass: 0.9 } as const;
