export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  gutter: 16,
};

export const radii = {badge: 4, control: 8, card: 12, sheet: 16, round: 999};

export const sizes = {control: 48, header: 52, touchTarget: 44};
