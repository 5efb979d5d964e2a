export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, huge: 32 } as const;
export const GUTTER = space.xl;
export const radius = { xs: 6, sm: 10, md: 12, lg: 16, xl: 24, sheet: 32, full: 999 } as const;

/** The smallest side of anything that can be tapped. */
export const TOUCH_TARGET = 44;

export const shadow = {
  card: "0 2px 8px rgba(0, 0, 0, 0.05)",
  raised: "0 4px 16px rgba(0, 0, 0, 0.14)",
} as const;

export const spring = {
  press: { damping: 20, stiffness: 300, mass: 1 },
  release: { damping: 12, stiffness: 180, mass: 1 },
} as const;

export const duration = { fast: 200, standard: 300 } as const;
