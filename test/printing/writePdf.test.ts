import {PDFDocument, PDFName, PDFRawStream} from 'pdf-lib';
import {PNG} from 'pngjs';
import {IDENTITY_CALIBRATION} from '../../src/printing/calibration';
import {fitImage, markAsStock} from '../../src/printing/elements';
import {measureText} from '../../src/printing/fonts';
import {writePdf} from '../../src/printing/pdf/writePdf';
import {layOutText} from '../../src/printing/textLayout';
import {createPngImage} from '../support/pngImages';
import {loadTestFonts} from '../support/printing';
import {listTexts, readPdf} from '../support/readPdf';

const FIELD = {x: 100, y: 200, width: 400, size: 10};
const IMAGE_BOX = {x: 0, y: 0, width: 100, height: 100};

let fonts;
beforeAll(async () => {
  fonts = await loadTestFonts();
});

function writePages(pageElements, calibration = IDENTITY_CALIBRATION) {
  return writePdf(
    pageElements.map(elements => ({elements, itemBounds: []})),
    {title: 'Test', fonts, calibration},
  );
}

async function writeAndRead(elements, calibration?) {
  return readPdf(await writePages([elements], calibration))[0];
}

test('text that looks like PDF syntax stays text', async () => {
  const text = String.raw`) Tj ET <41> \( /Evil Do % Łódź`;

  expect(listTexts(await writeAndRead(layOutText(fonts, text, FIELD)))).toEqual(
    [text],
  );
});

test('text is as wide as it was measured, with no kerning or ligatures', async () => {
  const page = await writeAndRead(layOutText(fonts, 'AVAToffice', FIELD));

  expect(page.texts[0].width).toBeCloseTo(
    measureText(fonts.regular, 'AVAToffice', 10),
    2,
  );
});

test('preview-only elements are left out', async () => {
  expect(
    listTexts(
      await writeAndRead(markAsStock(layOutText(fonts, 'DATE', FIELD))),
    ),
  ).toEqual([]);
});

test('calibration scales from the top-left corner and then offsets', async () => {
  const page = await writeAndRead(layOutText(fonts, 'A', FIELD), {
    offsetX: 2,
    offsetY: -3,
    scaleX: 1.05,
    scaleY: 1.02,
  });

  expect(page.texts).toMatchObject([
    {x: expect.closeTo(107), y: expect.closeTo(201)},
  ]);
});

test('an image on several pages is embedded once', async () => {
  const elements = [fitImage(createPngImage(), IMAGE_BOX)];
  const {context} = await PDFDocument.load(
    await writePages([elements, elements, elements]),
  );

  const colorImages = context
    .enumerateIndirectObjects()
    .filter(
      ([, object]) =>
        object instanceof PDFRawStream && object.dict.has(PDFName.of('SMask')),
    );
  expect(colorImages).toHaveLength(1);
});

test('a large image is compressed', async () => {
  const size = {width: 600, height: 600};
  const image = {
    ...size,
    pngBase64: PNG.sync
      .write(new PNG(size), {filterType: 0})
      .toString('base64'),
  };

  const pdfBytes = await writePages([[fitImage(image, IMAGE_BOX)]]);

  expect(pdfBytes.length).toBeLessThan(20_000);
  expect(readPdf(pdfBytes)[0].imageCount).toBe(1);
});

test.each([
  ['truncated', base64 => base64.slice(0, 400)],
  ['corrupt', base64 => `${base64.slice(0, 200)}AAAAAAAA${base64.slice(208)}`],
])('a %s image is refused', async (_, damageFile) => {
  const image = createPngImage();
  const element = fitImage(
    {...image, pngBase64: damageFile(image.pngBase64)},
    IMAGE_BOX,
  );

  await expect(writePages([[element]])).rejects.toMatchObject({
    code: 'printing.errors.imageUnreadable',
  });
});
