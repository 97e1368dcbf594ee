import {expect, type Page} from '@playwright/test';
import pixelmatch from 'pixelmatch';
import {PNG} from 'pngjs';
import {
  clickButton,
  fillFields,
  launchApp,
  openAccount,
  readPrintedPdf,
  test,
} from '../../dev/previewAutomation';
import {
  listMicrLines,
  listTexts,
  measureTransitPosition,
  readPdf,
} from '../support/readPdf';
import {openCheckPreview} from './checkPreview';
import {rasterizePdf} from './rasterizePdf';

const SCREEN_MARGINS = 32;
const MAX_DIFFERENCE = 0.005;
const BUSINESS_CHECK = {x: 0, y: 0, width: 612, height: 252};
const PERSONAL_CHECK = {x: 180, y: 0, width: 432, height: 204};

/** Skia draws a frame after the element appears, so this waits for ink. */
async function capturePreview(page: Page): Promise<PNG> {
  const canvas = page.getByRole('img', {name: /⑆/}).last().locator('canvas');
  let picture;
  await expect(async () => {
    picture = PNG.sync.read(await canvas.screenshot());
    expect(picture.data.some(value => value < 64)).toBe(true);
  }).toPass();
  return picture;
}

function measureDifference(first: PNG, second: PNG): number {
  return (
    pixelmatch(first.data, second.data, null, first.width, first.height, {
      threshold: 0.2,
    }) /
    (first.width * first.height)
  );
}

/** Returns the height in pixels of the ink in the bottom sixth of a check, which is the MICR line. */
function measureMicrHeight({data, width, height}: PNG): number {
  const rows = Array.from({length: Math.floor(height / 6)}, (_, index) =>
    data.subarray(
      4 * width * (height - 1 - index),
      4 * width * (height - index),
    ),
  );
  return rows.filter(row => row.some(value => value < 160)).length;
}

test('a fresh install prints a check with its text in the right positions', async ({
  page,
}) => {
  await launchApp(page);
  await clickButton(page, 'Add account');
  await page.getByRole('radio', {name: 'Business'}).click();
  await fillFields(page, {
    'Account name': 'Studio',
    'Name on checks': 'Example Studio LLC',
    'Bank name': 'Example Bank',
    'Routing number': '123456780',
    'Account number': '0098765432',
    'Next check number': '1043',
  });
  await clickButton(page, 'Save');
  await openAccount(page, 'Studio');
  await clickButton(page, 'Add entry');
  await fillFields(page, {Amount: '1,205.4', 'Pay to': 'City Water'});
  await clickButton(page, 'Print');
  await page.getByRole('radio', {name: 'Middle'}).click();
  await clickButton(page, 'Print');

  const [sheet, ...otherSheets] = readPdf(await readPrintedPdf(page));
  const [micrLine] = listMicrLines(sheet);
  expect(otherSheets).toEqual([]);
  expect(listTexts(sheet)).toEqual(
    expect.arrayContaining([
      'VOID',
      'Example Studio LLC',
      '**1,205.40',
      'One thousand two hundred five and 40/100',
    ]),
  );
  expect(sheet.texts.find(({text}) => text === 'City Water')).toMatchObject({
    x: expect.closeTo(84.2),
    y: expect.closeTo(356.4),
  });
  expect(micrLine).toMatchObject({
    text: '⑈01043⑈ ⑆123456780⑆ 0098765432⑈',
    y: 486,
  });
  expect(measureTransitPosition(micrLine)).toBeCloseTo(5.5625, 3);
  await expect(page.getByText('Printed', {exact: true})).toBeVisible();
});

// Each preview width gives the check a whole number of pixels in height.
for (const {accountName, region, previewWidth, scenarios} of [
  {
    accountName: 'Business',
    region: BUSINESS_CHECK,
    previewWidth: 561,
    scenarios: ['checkPapers', 'unlocked'],
  },
  {
    accountName: 'Personal',
    region: PERSONAL_CHECK,
    previewWidth: 540,
    scenarios: ['checkPapers'],
  },
]) {
  test.describe(`${accountName} check`, () => {
    test.use({
      viewport: {width: previewWidth + SCREEN_MARGINS, height: 900},
      deviceScaleFactor: 3,
    });

    test('the preview matches the PDF, and not the PDF shifted by 2 pt', async ({
      page,
    }) => {
      await launchApp(page, {scenarios});
      await openCheckPreview(page, accountName);
      const preview = await capturePreview(page);
      await clickButton(page, 'Print');
      const pdfBytes = await readPrintedPdf(page);
      const compareWithOffset = async (offsetX, offsetY) =>
        measureDifference(
          preview,
          await rasterizePdf(
            page,
            pdfBytes,
            {...region, x: region.x + offsetX, y: region.y + offsetY},
            preview.width,
          ),
        );

      expect(await compareWithOffset(0, 0)).toBeLessThan(MAX_DIFFERENCE);
      expect(await compareWithOffset(2, 0)).toBeGreaterThan(MAX_DIFFERENCE);
      expect(await compareWithOffset(0, 2)).toBeGreaterThan(MAX_DIFFERENCE);
    });
  });
}

for (const deviceScaleFactor of [1, 3]) {
  test.describe(`pixel ratio ${deviceScaleFactor}`, () => {
    test.use({
      viewport: {width: 561 + SCREEN_MARGINS, height: 900},
      deviceScaleFactor,
    });

    test('print case 3: the geometry does not depend on the pixel ratio', async ({
      page,
    }) => {
      await launchApp(page, {scenarios: ['checkPapers', 'unlocked']});
      await openCheckPreview(page, 'Business');
      const preview = await capturePreview(page);
      await clickButton(page, 'Print');

      const [sheet] = readPdf(await readPrintedPdf(page));
      const [{text, width}] = listMicrLines(sheet);
      expect([sheet.width, sheet.height, width / text.length]).toEqual([
        612, 792, 9,
      ]);
      expect(
        Math.abs(measureMicrHeight(preview) - (8.424 * preview.width) / 612),
      ).toBeLessThan(1.5);
    });
  });
}

test.describe('touch screen', () => {
  test.use({hasTouch: true, deviceScaleFactor: 2});

  test('a pinch enlarges the check', async ({page, context}) => {
    await launchApp(page, {scenarios: ['checkPapers', 'unlocked']});
    await openCheckPreview(page, 'Business');
    const initialHeight = measureMicrHeight(await capturePreview(page));
    const {x, y, width, height} = await page
      .getByRole('img', {name: /⑆/})
      .last()
      .boundingBox();
    const session = await context.newCDPSession(page);
    const touchAt = (type, distance) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: [-1, 1].map(side => ({
          x: x + width / 2 + side * distance,
          y: y + height - 10,
        })),
      });

    await touchAt('touchStart', 20);
    for (const distance of [30, 40, 50, 60, 70, 80, 90]) {
      await touchAt('touchMove', distance);
    }
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });

    await expect(page.getByRole('button', {name: 'Zoom out'})).toBeVisible();
    expect(measureMicrHeight(await capturePreview(page))).toBeGreaterThan(
      1.3 * initialHeight,
    );
  });
});
