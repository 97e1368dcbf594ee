/** The colors that a user can give a category, by the name that a screen reader speaks. */
export const CATEGORY_COLORS = {
  red: '#e53935',
  pink: '#d81b60',
  purple: '#ab47bc',
  violet: '#7e57c2',
  indigo: '#5c6bc0',
  blue: '#1976d2',
  sky: '#039be5',
  cyan: '#0097a7',
  teal: '#00897b',
  green: '#43a047',
  olive: '#689f38',
  gold: '#c49000',
  orange: '#ef6c00',
  brown: '#8d6e63',
  slate: '#607d8b',
} as const;

export type CategoryColorName = keyof typeof CATEGORY_COLORS;

/** Material icon names. */
export const CATEGORY_ICONS = [
  'label',
  'shopping-cart',
  'restaurant',
  'local-cafe',
  'shopping-bag',
  'checkroom',
  'home',
  'bolt',
  'water-drop',
  'wifi',
  'smartphone',
  'build',
  'directions-car',
  'local-gas-station',
  'flight',
  'local-shipping',
  'yard',
  'cleaning-services',
  'favorite',
  'medical-services',
  'fitness-center',
  'shield',
  'pets',
  'child-care',
  'school',
  'movie',
  'music-note',
  'redeem',
  'church',
  'volunteer-activism',
  'work',
  'storefront',
  'inventory-2',
  'computer',
  'campaign',
  'groups',
  'account-balance',
  'receipt-long',
  'credit-card',
  'savings',
  'payments',
  'trending-up',
] as const;

// Coprime with the number of colors, so that it visits them all and neighbors differ in hue.
const COLOR_STRIDE = 4;

/** Returns a color that is not among `usedColors`, or any color once all are used. */
export function selectUnusedColor(usedColors: readonly string[]): string {
  const colors = Object.values(CATEGORY_COLORS);
  const candidates = colors.map(
    (color, index) =>
      colors[((usedColors.length + index) * COLOR_STRIDE) % colors.length] ??
      color,
  );
  return (
    candidates.find(color => !usedColors.includes(color)) ??
    candidates[0] ??
    CATEGORY_COLORS.slate
  );
}
