import type {Page} from '@playwright/test';
import {
  fontSize as fontSizes,
  MAX_DISPLAY_FONT_SCALE,
} from '../../src/theme/tokens';

/**
 * Enlarges the text on screen as a phone's text size setting does, which react-native-web lacks.
 * Icons, the header and the tab bar keep their size, as they do on a phone. Not simulated: `adjustsFontSizeToFit`, `allowFontScaling={false}`, and layouts that read `fontScale`.
 */
export function scaleText(page: Page, fontScale: number): Promise<void> {
  return page.evaluate(
    ({textScale, displayScale, displaySize}) => {
      const elements = [
        ...document.querySelectorAll<HTMLElement>(
          '[dir="auto"]:not([data-scaled]), select:not([data-scaled])',
        ),
      ];
      const styledElements = elements.map(element => {
        const {fontFamily, fontSize, lineHeight} = getComputedStyle(element);
        return {element, fontFamily, fontSize, lineHeight};
      });
      for (const {
        element,
        fontFamily,
        fontSize,
        lineHeight,
      } of styledElements) {
        if (
          !fontFamily.includes('MaterialIcons') &&
          !element.style.fontFamily.includes('system-ui')
        ) {
          const scale =
            parseFloat(fontSize) >= displaySize ? displayScale : textScale;
          element.dataset.scaled = '';
          element.style.fontSize = `calc(${fontSize} * ${scale})`;
          element.style.lineHeight =
            lineHeight === 'normal'
              ? lineHeight
              : `calc(${lineHeight} * ${scale})`;
        }
      }
    },
    {
      textScale: fontScale,
      displayScale: MAX_DISPLAY_FONT_SCALE,
      displaySize: fontSizes.display,
    },
  );
}
