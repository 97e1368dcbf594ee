import {Duplex, PDFDocument, PDFName, PrintScaling} from 'pdf-lib';
import {yieldToEventLoop} from '../../domain/yieldToEventLoop';
import type {Calibration} from '../calibration';
import type {PrintFonts} from '../fonts';
import {PAGE_HEIGHT, PAGE_WIDTH, type Page} from '../page';
import {formatContentStream} from './contentStream';
import {embedResources} from './pdfResources';

const PAGES_PER_YIELD = 10;

export interface PdfOptions {
  title: string;
  fonts: PrintFonts;
  calibration: Calibration;
  /** Called with the written share of the pages, from 0 to 1. */
  onProgress?(fraction: number): void;
}

/** Returns a vector PDF of Letter pages, without the preview-only elements. */
export async function writePdf(
  pages: readonly Page[],
  {title, fonts, calibration, onProgress}: PdfOptions,
): Promise<Uint8Array> {
  const document = await PDFDocument.create({updateMetadata: false});
  document.setTitle(title);
  const preferences = document.catalog.getOrCreateViewerPreferences();
  preferences.setPrintScaling(PrintScaling.None);
  preferences.setDuplex(Duplex.Simplex);

  const printedPages = pages.map(page =>
    page.elements.filter(element => !element.isPreviewOnly),
  );
  const resources = await embedResources(document, fonts, printedPages.flat());
  for (const [index, elements] of printedPages.entries()) {
    if (index % PAGES_PER_YIELD === PAGES_PER_YIELD - 1) {
      onProgress?.(index / pages.length);
      await yieldToEventLoop();
    }
    // Not compressed: on Hermes, deflating takes longer than the rest of the job.
    const stream = document.context.stream(
      formatContentStream(elements, calibration, resources),
    );
    const {node} = document.addPage([PAGE_WIDTH, PAGE_HEIGHT]);
    node.set(PDFName.Resources, resources.dictionaryRef);
    node.set(PDFName.Contents, document.context.register(stream));
  }
  const pdfBytes = await document.save({
    useObjectStreams: false,
    objectsPerTick: Infinity,
  });
  onProgress?.(1);
  return pdfBytes;
}
