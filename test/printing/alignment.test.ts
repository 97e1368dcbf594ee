import fc from 'fast-check';
import {calculateCalibration} from '../../src/printing/alignment/alignmentMarks';
import {parseLength} from '../../src/printing/alignment/lengths';
import {
  getDepositMicrLine,
  layOutMicrLine,
  MICR_PITCH,
} from '../../src/printing/micrLine';
import {getStockGeometry} from '../../src/printing/stockGeometry';
import {buildAccount} from '../support/builders';

describe('parseLength', () => {
  test.each([
    ['1', 72],
    ['1.0625', 76.5],
    ['.75', 54],
    ['1,25', 90],
    ['1 1/16', 76.5],
    [' 1-1/16" ', 76.5],
    ['15/16 in', 67.5],
    ['7½', 540],
    ['7 ⅜', 531],
  ])('reads %j inches as %d points', (text, points) => {
    expect(parseLength(text, 'inches')).toBe(points);
  });

  test('reads millimeters', () => {
    expect(parseLength('25,4 mm', 'millimeters')).toBeCloseTo(72);
  });

  test.each(['', 'one', '-1', '1/0', '71/2', '1 1', '1.2.3', '1e1', '25 mm'])(
    'refuses %j as inches',
    text => {
      expect(parseLength(text, 'inches')).toBeNull();
    },
  );
});

describe('calculateCalibration', () => {
  test('moves the page against a shift', () => {
    expect(calculateCalibration({A: 76.5, B: 544.5, C: 63, D: 711})).toEqual({
      offsetX: -4.5,
      offsetY: 9,
      scaleX: 1,
      scaleY: 1,
    });
  });

  test('refuses a scale of 85%', () => {
    expect(() => calculateCalibration({A: 107, B: 505, C: 72, D: 720})).toThrow(
      expect.objectContaining({
        code: 'alignment.errors.implausibleScale',
        parameters: {nearMark: 'A', farMark: 'B', percent: 85},
      }),
    );
  });

  test('refuses a shrink after which the last MICR line would lie beyond the page', () => {
    expect(() => calculateCalibration({A: 72, B: 540, C: 67, D: 670})).toThrow(
      expect.objectContaining({code: 'alignment.errors.beyondCorrection'}),
    );
  });

  describe('with a simulated printer, measured to the nearest 1/32 in', () => {
    // A print dialog scales the page about its center, and the paper feed shifts it.
    const createAxis = (pageLength: number) =>
      fc
        .record({
          percent: fc.integer({min: 94, max: 102}),
          shiftShare: fc.double({min: -1, max: 1, noNaN: true}),
        })
        .map(({percent, shiftShare}) => {
          const margin = (pageLength * (1 - percent / 100)) / 2;
          // The paper that the page no longer covers is less than the margin of a check.
          const shift = shiftShare * Math.min(18, Math.max(0, 20 - margin));
          return (position: number) =>
            margin + shift + (position * percent) / 100;
        });
    const printer = fc.record({
      printX: createAxis(612),
      printY: createAxis(792),
    });
    const readRuler = (points: number) => Math.round(points / 2.25) * 2.25;

    function correctPrinter({printX, printY}) {
      const {offsetX, offsetY, scaleX, scaleY} = calculateCalibration({
        A: readRuler(printX(72)),
        B: readRuler(printX(540)),
        C: readRuler(printY(72)),
        D: readRuler(printY(720)),
      });
      return {
        printX: x => printX(offsetX + scaleX * x),
        printY: y => printY(offsetY + scaleY * y),
      };
    }

    test.each(['personal', 'business'] as const)(
      'puts every %s MICR line within 1/32 in of its position',
      size => {
        const {itemSize, slots} = getStockGeometry({size, perPage: 3});
        const line = layOutMicrLine(
          getDepositMicrLine(buildAccount()),
          itemSize,
        );
        fc.assert(
          fc.property(
            printer,
            fc.constantFrom(...slots),
            fc.nat(line.text.length),
            (uncorrected, slot, characterIndex) => {
              const {printX, printY} = correctPrinter(uncorrected);
              const x = slot.x + line.x + characterIndex * MICR_PITCH;
              const y = slot.y + line.y;

              expect(Math.abs(printX(x) - x)).toBeLessThan(2.25);
              expect(Math.abs(printY(y) - y)).toBeLessThan(2.25);
            },
          ),
          {numRuns: 500},
        );
      },
    );

    test('restores the MICR pitch to within 0.001 in', () => {
      fc.assert(
        fc.property(printer, uncorrected => {
          const {printX} = correctPrinter(uncorrected);

          expect(Math.abs(printX(MICR_PITCH) - printX(0) - 9)).toBeLessThan(
            0.072,
          );
        }),
      );
    });
  });
});
