import {darkPalette, lightPalette} from '../../src/theme/palette';

const TEXT_COLORS = [
  'text',
  'secondaryText',
  'outline',
  'accent',
  'moneyIn',
  'moneyOut',
  'warning',
];
const PAIRS = [
  ...TEXT_COLORS.flatMap(color => [
    [color, 'background'],
    [color, 'card'],
  ]),
  ...['accent', 'moneyIn', 'moneyOut', 'warning'].flatMap(color => [
    [color, `${color}Tint`],
    ['text', `${color}Tint`],
  ]),
  ['secondaryText', 'inset'],
  ['onPrimary', 'primary'],
  ['messageText', 'messageBackground'],
  ['messageAction', 'messageBackground'],
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground, background) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('all %s text has a contrast of at least 4.5', (_, palette) => {
  expect(
    PAIRS.filter(
      ([foreground, background]) =>
        !(getContrast(palette[foreground], palette[background]) >= 4.5),
    ),
  ).toEqual([]);
});
