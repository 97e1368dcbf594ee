import {execFileSync} from 'node:child_process';
import path from 'node:path';

/** One line of text. `x` and `y` are the start of its baseline, in points from the page's top-left corner. */
export interface PdfText {
  text: string;
  x: number;
  y: number;
  width: number;
}

export interface PdfPage {
  width: number;
  height: number;
  texts: PdfText[];
  imageCount: number;
}

/** Reads a PDF with PDF.js. It runs in a child process because Jest cannot load that ES module. */
export function readPdf(pdfBytes: Uint8Array): PdfPage[] {
  return JSON.parse(
    execFileSync(
      process.execPath,
      [path.join(__dirname, 'extractPdfText.mjs')],
      {input: pdfBytes, encoding: 'utf8', maxBuffer: Infinity},
    ),
  );
}

export function listTexts(page: PdfPage): string[] {
  return page.texts.map(({text}) => text);
}

export function listMicrLines(page: PdfPage): PdfText[] {
  return page.texts.filter(({text}) => text.includes('⑆'));
}

/** Returns the distance in inches from the sheet's right edge to the right edge of the line's first transit symbol. */
export function measureTransitPosition({text, x, width}: PdfText): number {
  return (612 - x - ((text.indexOf('⑆') + 1) * width) / text.length) / 72;
}
