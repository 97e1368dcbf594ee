import type {Page} from '@playwright/test';
import path from 'node:path';
import {PNG} from 'pngjs';
import type {Box} from '../../src/printing/page';

const PDFJS_DIRECTORY = path.dirname(require.resolve('pdfjs-dist'));

/** Draws `region` of a PDF's first page with PDF.js in the browser, `pixelWidth` pixels wide. */
export async function rasterizePdf(
  page: Page,
  pdfBytes: Uint8Array,
  region: Box,
  pixelWidth: number,
): Promise<PNG> {
  await page.route('**/pdfjs/*', route =>
    route.fulfill({
      path: path.join(PDFJS_DIRECTORY, path.basename(route.request().url())),
    }),
  );
  await page.addScriptTag({url: '/pdfjs/pdf.mjs', type: 'module'});
  const dataUrl = await page.evaluate(
    async ({bytes, x, y, width, height, scale}) => {
      const {pdfjsLib} = window;
      pdfjsLib.GlobalWorkerOptions.workerSrc = '/pdfjs/pdf.worker.mjs';
      const pdf = await pdfjsLib.getDocument({data: Uint8Array.from(bytes)})
        .promise;
      const pdfPage = await pdf.getPage(1);
      const canvas = document.createElement('canvas');
      canvas.width = Math.round(width * scale);
      canvas.height = Math.round(height * scale);
      await pdfPage.render({
        canvasContext: canvas.getContext('2d'),
        viewport: pdfPage.getViewport({
          scale,
          offsetX: -x * scale,
          offsetY: -y * scale,
        }),
      }).promise;
      return canvas.toDataURL();
    },
    {bytes: [...pdfBytes], ...region, scale: pixelWidth / region.width},
  );
  return PNG.sync.read(Buffer.from(dataUrl.replace(/^.*,/, ''), 'base64'));
}
