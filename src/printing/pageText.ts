import type {Box, PageElement} from './page';

/** Returns the text that starts within `region`, in drawing order, without the asterisks that pad an amount. */
export function readRegionText(
  elements: readonly PageElement[],
  region: Box,
): string {
  return elements
    .filter(
      ({x, y}) =>
        x >= region.x &&
        x <= region.x + region.width &&
        y >= region.y &&
        y <= region.y + region.height,
    )
    .map(element =>
      element.type === 'text' ? element.text.replace(/^\*+/, '') : '',
    )
    .filter(Boolean)
    .join(', ');
}
