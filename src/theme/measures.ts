export const space = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  gutter: 16,
} as const;

export const radius = { control: 8, row: 12, card: 16, sheet: 20, round: 999 } as const;

export const shadow = {
  card: { boxShadow: '0 2px 4px rgba(46, 38, 18, 0.08)' },
  floating: { boxShadow: '0 6px 20px rgba(20, 24, 18, 0.2)' },
  upward: { boxShadow: '0 -2px 8px rgba(46, 38, 18, 0.07)' },
} as const;

export const size = {
  /** The least height and width of anything that can be tapped. */
  touch: 48,
  /** Below the status inset. */
  header: 58,
  /** Above the bottom inset. */
  tabBar: 58,
  thumbnail: 80,
  icon: { xs: 16, sm: 20, md: 24, lg: 28 },
  avatar: { sm: 36, md: 42, lg: 48, xl: 76 },
  disc: { sm: 32, md: 44, lg: 56, xl: 96 },
} as const;
