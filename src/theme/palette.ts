/** Every color that is used for text has a contrast of at least 4.5:1 on `background`, `card` and its own tint. */
export const lightPalette = {
  /** The fill of headers and buttons. */
  primary: '#1976d2',
  onPrimary: '#ffffff',
  /** Primary text and icons. */
  accent: '#1565c0',
  accentTint: '#e3f0fc',
  background: '#f5f5f5',
  card: '#ffffff',
  /** The fill of inputs and tracks on a card. */
  inset: '#f0f1f3',
  divider: '#e0e0e0',
  /** The outline of a control, and placeholder text. */
  outline: '#707070',
  text: '#333333',
  secondaryText: '#666666',
  moneyIn: '#2e7d32',
  moneyInTint: '#edf7ee',
  moneyOut: '#c62828',
  moneyOutTint: '#fdecea',
  warning: '#a15c00',
  warningTint: '#fff4e0',
  chartIn: '#4caf50',
  chartOut: '#f44336',
  paper: '#ffffff',
  ink: '#1a1a1a',
  scrim: 'rgba(0, 0, 0, 0.5)',
  shadow: 'rgba(0, 0, 0, 0.22)',
  pressed: 'rgba(0, 0, 0, 0.06)',
  messageBackground: '#303030',
  messageText: '#ffffff',
  messageAction: '#90caf9',
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;

export const darkPalette: Palette = {
  ...lightPalette,
  accent: '#64b5f6',
  accentTint: '#172c40',
  background: '#121212',
  card: '#1e1e1e',
  inset: '#2c2c2c',
  divider: '#383838',
  outline: '#8c8c8c',
  text: '#e0e0e0',
  secondaryText: '#a0a0a0',
  moneyIn: '#81c784',
  moneyInTint: '#1c2f1e',
  moneyOut: '#ef9a9a',
  moneyOutTint: '#3a2020',
  warning: '#ffb74d',
  warningTint: '#382b14',
  scrim: 'rgba(0, 0, 0, 0.7)',
  shadow: 'rgba(0, 0, 0, 0.6)',
  pressed: 'rgba(255, 255, 255, 0.08)',
  messageBackground: '#3d3d3d',
};

/** Returns `color` (`#rrggbb`) at 16% opacity, as the fill behind an icon of that color. */
export function getTint(color: string): string {
  return `${color}29`;
}
