import {fromBase64} from '@exodus/bytes/base64.js';
import type {PDFDocument, PDFRef} from 'pdf-lib';
import {AppError} from '../../domain/AppError';
import type {FontName} from '../../platform/adapters';
import type {PrintFont, PrintFonts} from '../fonts';
import type {PageElement, PngImage} from '../page';
import type {PageResources} from './contentStream';

export interface EmbeddedResources extends PageResources {
  /** The resource dictionary that all pages share. */
  dictionaryRef: PDFRef;
}

async function embedFont(
  document: PDFDocument,
  {bytes, parsedFont}: PrintFont,
) {
  // Reusing the parsed font keeps its decoded tables from one job to the next.
  document.registerFontkit({create: () => parsedFont});
  const font = await document.embedFont(bytes, {subset: true});
  const codesByText = new Map<string, string>();

  // One character at a time, so that no ligature forms.
  function encodeText(text: string): string {
    let codes = codesByText.get(text);
    if (codes === undefined) {
      const characters = [...text];
      codes =
        characters.length === 1
          ? font.encodeText(text).asString()
          : characters.map(encodeText).join('');
      codesByText.set(text, codes);
    }
    return codes;
  }
  return {ref: font.ref, encodeText};
}

async function embedImage(
  document: PDFDocument,
  {pngBase64}: PngImage,
): Promise<PDFRef> {
  try {
    return (await document.embedPng(fromBase64(pngBase64))).ref;
  } catch (error) {
    throw new AppError(
      'printing.errors.imageUnreadable',
      `pngBase64 cannot be decoded: ${error}`,
    );
  }
}

/** Embeds each font and image that `elements` use, once. */
export async function embedResources(
  document: PDFDocument,
  fonts: PrintFonts,
  elements: readonly PageElement[],
): Promise<EmbeddedResources> {
  const embeddedFonts: Partial<
    Record<FontName, Awaited<ReturnType<typeof embedFont>>>
  > = {};
  const imageNames = new Map<PngImage, string>();
  const dictionary = {
    Font: {} as Record<string, PDFRef>,
    XObject: {} as Record<string, PDFRef>,
  };
  for (const element of elements) {
    if (element.type === 'text' && !embeddedFonts[element.font]) {
      const font = await embedFont(document, fonts[element.font]);
      embeddedFonts[element.font] = font;
      dictionary.Font[element.font] = font.ref;
    } else if (element.type === 'image' && !imageNames.has(element.image)) {
      const name = `image${imageNames.size}`;
      imageNames.set(element.image, name);
      dictionary.XObject[name] = await embedImage(document, element.image);
    }
  }
  return {
    dictionaryRef: document.context.register(document.context.obj(dictionary)),
    encodeText: (font, text) => embeddedFonts[font]?.encodeText(text) ?? '',
    getImageName: image => imageNames.get(image) ?? '',
  };
}
