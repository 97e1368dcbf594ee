import type {PDFDocument, PDFRef} from 'pdf-lib';
import type {FontName} from '../../platform/adapters';
import type {PrintFont, PrintFonts} from '../fonts';
import type {PageElement, PngImage} from '../page';
import type {PageResources} from './contentStream';
import {embedImage} from './pdfImages';

export interface EmbeddedResources extends PageResources {
  /** The resource dictionary that all pages share. */
  dictionaryRef: PDFRef;
}

async function embedFont(
  document: PDFDocument,
  {bytes, parsedFont}: PrintFont,
) {
  // pdf-lib shapes text with `layout`. This one maps each character to its glyph, as Skia does, so no ligature forms.
  const unshapedFont = Object.assign(Object.create(parsedFont), {
    layout: (text: string) => ({glyphs: parsedFont.glyphsForString(text)}),
  });
  document.registerFontkit({create: () => unshapedFont});
  const font = await document.embedFont(bytes, {subset: true});
  const codesByText = new Map<string, string>();

  function encodeText(text: string): string {
    const codes = codesByText.get(text) ?? font.encodeText(text).asString();
    codesByText.set(text, codes);
    return codes;
  }
  return {ref: font.ref, encodeText};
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
      dictionary.XObject[name] = embedImage(document.context, element.image);
    }
  }
  return {
    dictionaryRef: document.context.register(document.context.obj(dictionary)),
    encodeText: (font, text) => embeddedFonts[font]?.encodeText(text) ?? '',
    getImageName: image => imageNames.get(image) ?? '',
  };
}
