import {createLine, createOutline} from '../elements';
import {removeMissingCharacters, type PrintFonts} from '../fonts';
import type {PageElement} from '../page';
import {layOutText, type TextField} from '../textLayout';
import type {SlipRow} from './slipFields';

const PADDING = 3;
const VALUE_SIZE = 8;
const CAPTION_SIZE = 6;
const CAPTION_COLOR = '#555555';
// Half the height of a digit, so that the text is centered in its row.
const BASELINE_OFFSET = 2.8;

function getField(row: SlipRow, left: number, width: number): TextField {
  return {
    x: row.x + left + PADDING,
    y: row.y + row.height / 2 + BASELINE_OFFSET,
    width: width - 2 * PADDING,
    size: VALUE_SIZE,
  };
}

export function layOutRowForm(
  fonts: PrintFonts,
  row: SlipRow,
  caption: string,
): PageElement[] {
  const dividerX = row.x + row.width - row.valueWidth;
  return [
    createOutline(row),
    createLine({x: dividerX, y: row.y}, {x: dividerX, y: row.y + row.height}),
    ...layOutText(fonts, caption, {
      ...getField(row, 0, row.captionWidth + PADDING),
      size: CAPTION_SIZE,
      color: CAPTION_COLOR,
    }),
  ];
}

export function layOutRowValue(
  fonts: PrintFonts,
  row: SlipRow,
  value: string,
  font: TextField['font'] = 'regular',
): PageElement[] {
  return layOutText(fonts, value, {
    ...getField(row, row.width - row.valueWidth, row.valueWidth),
    align: 'right',
    font,
  });
}

/** The bank does not need the description, so it is cut or loses an emoji rather than stop the slip from printing. */
export function layOutRowDescription(
  fonts: PrintFonts,
  row: SlipRow,
  description: string,
): PageElement[] {
  const width = row.width - row.captionWidth - row.valueWidth;
  if (width <= 0) {
    return [];
  }
  return layOutText(
    fonts,
    removeMissingCharacters(fonts.regular, description),
    {
      ...getField(row, row.captionWidth, width),
      isTruncatable: true,
    },
  );
}
