export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24} as const;

export const radius = {control: 8, card: 12, sheet: 20, pill: 999} as const;

export const fontSize = {
  caption: 12,
  label: 14,
  body: 16,
  heading: 18,
  title: 22,
  display: 34,
} as const;

/** Text of `fontSize.display` and above is already large, so the device's text size enlarges it by at most this. */
export const MAX_DISPLAY_FONT_SCALE = 1.2;

export const iconSize = {sm: 16, md: 20, lg: 24, xl: 44} as const;

export const sizes = {
  touchTarget: 44,
  button: 48,
  row: 56,
  chip: 34,
  iconBadge: 40,
  heroBadge: 88,
  floatingButton: 56,
  /** From this window width on, screens use their two-column layouts. */
  tabletBreakpoint: 768,
  sidePane: 340,
  dialog: 440,
  column: 640,
  page: 1120,
} as const;

export const opacity = {pressed: 0.6, disabled: 0.4} as const;

export const TRANSITION_MS = 180;
