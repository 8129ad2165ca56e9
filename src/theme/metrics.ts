export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 48,
};

export const radii = {
  tail: 4,
  badge: 6,
  control: 8,
  row: 12,
  chip: 16,
  sheet: 20,
  pill: 999,
};

export const sizes = {
  border: 1,
  borderThick: 2,
  dot: 8,
  progressBar: 5,
  badge: 20,
  chip: 34,
  iconTile: 40,
  touchTarget: 44,
  input: 48,
  button: 50,
  header: 52,
  row: 52,
  tabBar: 56,

  multilineInput: 96,
  illustration: 88,
  mapPin: 36,
  mapPreviewWidth: 340,
  floatingClearance: 88,
  sheetHandle: 36,
  dialogWidth: 400,
  icon: {xs: 13, sm: 16, md: 20, lg: 24, xl: 30, xxl: 44},
  avatar: {xs: 22, sm: 28, md: 36, lg: 44, xl: 88},
  /** Card widths. */
  card: {xs: 30, sm: 40, md: 56, lg: 92, xl: 128, hero: 184},
  cardAspectRatio: 63 / 88,
  /** Windows narrower than this use compact layouts. */
  compactWidth: 360,
  /** Windows shorter than this omit secondary content from fixed panels. */
  compactHeight: 700,
};

export const opacity = {pressed: 0.6, disabled: 0.45};

/** Milliseconds. */
export const durations = {
  short: 150,
  medium: 240,
  modalDismissal: 400,
  pulse: 800,
  foilSweep: 2400,
  foilPause: 1600,
  toast: 3500,
  toastWithAction: 6000,
};

/** Values for the `boxShadow` style. */
export const shadows = {
  raised: '0 1px 3px rgba(0, 0, 0, 0.12)',
  floating: '0 4px 12px rgba(0, 0, 0, 0.28)',
  card: '0 2px 6px rgba(0, 0, 0, 0.35)',
};
