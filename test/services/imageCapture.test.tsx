import {ImageFormat} from '@shopify/react-native-skia';
import type {ImageRole} from '../../src/domain/records';
import {decodePhoto} from '../../src/printing/images/rasterImages';
import {getAccountImages} from '../../src/services/accountImages';
import {saveAccount} from '../../src/services/accounts';
import {
  createDrawnSignature,
  pickAccountImage,
} from '../../src/services/imageCapture';
import {buildAccount, createTestContext} from '../support/ledger';
import {
  addExifOrientation,
  createPngBase64,
  measureInkShare,
  readPngColor,
  type Rgba,
} from '../support/photos';

const BLACK: Rgba = [0, 0, 0, 255];
const WHITE: Rgba = [255, 255, 255, 255];
const TRANSPARENT: Rgba = [0, 0, 0, 0];

async function pickImage(role: ImageRole, base64: string) {
  const {adapters, context} = await createTestContext();
  adapters.imagePicker.result = base64;
  return (await pickAccountImage(context, role))!;
}

describe('a logo', () => {
  test('is null when the picker is cancelled', async () => {
    const {context} = await createTestContext();

    expect(await pickAccountImage(context, 'logo')).toBeNull();
  });

  test('is scaled down in proportion', async () => {
    const logo = await pickImage(
      'logo',
      createPngBase64(480, 160, () => BLACK),
    );

    expect(logo).toMatchObject({width: 240, height: 80});
  });

  test('is not scaled up', async () => {
    const logo = await pickImage(
      'logo',
      createPngBase64(40, 30, () => BLACK),
    );

    expect(logo).toMatchObject({width: 40, height: 30});
  });

  test('keeps its transparency', async () => {
    const logo = await pickImage(
      'logo',
      createPngBase64(40, 30, x => (x < 20 ? BLACK : TRANSPARENT)),
    );

    expect(measureInkShare(logo.pngBase64)).toBe(0.5);
  });

  test('can be saved with the account', async () => {
    const {context} = await createTestContext();
    const logo = await pickImage(
      'logo',
      createPngBase64(40, 30, () => BLACK),
    );

    const account = await saveAccount(context, buildAccount({images: {logo}}));

    expect((await getAccountImages(context, account)).logo).toMatchObject(logo);
  });

  test.each([
    [1, 80, 40, 0.1, 0.1],
    [2, 80, 40, 0.9, 0.1],
    [3, 80, 40, 0.9, 0.9],
    [4, 80, 40, 0.1, 0.9],
    [5, 40, 80, 0.1, 0.1],
    [6, 40, 80, 0.9, 0.1],
    [7, 40, 80, 0.9, 0.9],
    [8, 40, 80, 0.1, 0.9],
  ])(
    'with EXIF orientation %i is upright',
    async (orientation, width, height, xShare, yShare) => {
      const blackTopLeft = createPngBase64(80, 40, (x, y) =>
        x < 40 && y < 20 ? BLACK : WHITE,
      );
      const jpeg = decodePhoto(blackTopLeft).encodeToBytes(
        ImageFormat.JPEG,
        95,
      );

      const logo = await pickImage(
        'logo',
        addExifOrientation(jpeg, orientation),
      );

      expect(logo).toMatchObject({width, height});
      expect(readPngColor(logo.pngBase64, xShare, yShare)[0]).toBeLessThan(20);
    },
  );

  test('is refused when the file is not an image', async () => {
    await expect(
      pickImage('logo', Buffer.from('%PDF-1.7').toString('base64')),
    ).rejects.toMatchObject({
      code: 'images.errors.unreadable',
    });
  });
});

describe('a photographed signature', () => {
  /** A wave 300 pixels wide and 54 high, which covers about 7% of its bounds. */
  function isInk(x: number, y: number) {
    return x >= 150 && x < 450 && Math.abs(y - 225 - 25 * Math.sin(x / 20)) < 2;
  }

  function createPhoto(
    getBrightness: (x: number, y: number) => number,
    isDark = isInk,
  ) {
    return createPngBase64(600, 450, (x, y) => {
      const grain = ((x * 7919 + y * 104_729) % 13) - 6;
      const level = getBrightness(x, y) * (isDark(x, y) ? 0.3 : 1) + grain;
      return [level, level * 0.96, level * 0.85, 255];
    });
  }

  test.each<[string, (x: number, y: number) => number]>([
    ['even light', () => 235],
    ['dim light', () => 110],
    ['light that fades across the sheet', x => 240 - x / 4],
    ['a hard shadow across the ink', (x, y) => (x + y < 525 ? 235 : 115)],
    [
      'a dark desk around the sheet',
      (x, y) => (x < y / 20 || y > 350 ? 20 + (x % 30) : 235),
    ],
    ['ruled lines', (_, y) => (y % 30 === 0 ? 195 : 235)],
  ])('keeps only its ink, cropped, with %s', async (_, getBrightness) => {
    const {pngBase64, width, height} = await pickImage(
      'signature',
      createPhoto(getBrightness),
    );

    expect(Math.abs(width - 307)).toBeLessThan(4);
    expect(Math.abs(height - 61)).toBeLessThan(4);
    expect(measureInkShare(pngBase64)).toBeCloseTo(0.065, 2);
  });

  test('is cropped without a distant speck', async () => {
    const photo = createPhoto(
      () => 235,
      (x, y) => isInk(x, y) || Math.hypot(x - 40, y - 45) < 2,
    );

    expect((await pickImage('signature', photo)).width).toBeLessThan(312);
  });

  test('keeps both words of a name with a wide gap', async () => {
    const photo = createPhoto(
      () => 235,
      (x, y) => isInk(x, y) && (x < 190 || x > 260),
    );

    expect((await pickImage('signature', photo)).width).toBeGreaterThan(300);
  });

  test('keeps its ink when the background is already transparent', async () => {
    const scan = createPngBase64(600, 450, (x, y) =>
      isInk(x, y) ? BLACK : TRANSPARENT,
    );

    expect(
      measureInkShare((await pickImage('signature', scan)).pngBase64),
    ).toBeCloseTo(0.065, 2);
  });

  test('is refused when the sheet is blank', async () => {
    const photo = createPhoto(
      x => 240 - x / 4,
      () => false,
    );

    await expect(pickImage('signature', photo)).rejects.toMatchObject({
      code: 'images.errors.noSignature',
    });
  });
});

describe('a drawn signature', () => {
  test('is cropped and scaled to the printed height', () => {
    const signature = createDrawnSignature([
      [
        {x: 100, y: 100},
        {x: 200, y: 150},
      ],
    ]);

    expect(signature).toMatchObject({width: 350, height: 180});
  });

  test('is black ink on a transparent background', () => {
    const {pngBase64} = createDrawnSignature([
      [
        {x: 100, y: 100},
        {x: 200, y: 150},
      ],
    ]);

    expect(readPngColor(pngBase64, 0.5, 0.5)).toEqual(BLACK);
    expect(readPngColor(pngBase64, 0.9, 0.1)).toEqual(TRANSPARENT);
  });

  test('includes a tap as a dot', () => {
    const {pngBase64} = createDrawnSignature([
      [
        {x: 100, y: 100},
        {x: 200, y: 150},
      ],
      [{x: 200, y: 100}],
    ]);

    expect(readPngColor(pngBase64, 345 / 350, 5 / 180)).toEqual(BLACK);
  });

  test('is refused when it is a single tap', () => {
    expect(() => createDrawnSignature([[{x: 100, y: 100}]])).toThrow(
      expect.objectContaining({code: 'images.errors.emptyDrawing'}),
    );
  });
});
