import RNPrint from 'react-native-print';
import {printer} from '../../../src/platform/native/printer';
import {fakeFileSystem, storedFiles} from './fakeFileSystem';
import {createNativeError} from './nativeError';

jest.mock('react-native-fs', () => require('./fakeFileSystem').fakeFileSystem);
jest.mock('react-native-print', () => ({print: jest.fn()}));

const JOB = {name: 'Check 1001', pdfBytes: new Uint8Array([37, 80, 68, 70])};

test('prints the PDF from a plain path, in portrait', async () => {
  let printedText;
  RNPrint.print.mockImplementation(async ({filePath}) => {
    printedText = storedFiles.get(filePath).toString();
  });

  await printer.printPdf(JOB);

  expect(printedText).toBe('%PDF');
  expect(RNPrint.print).toHaveBeenLastCalledWith({
    filePath: expect.stringMatching(/^\/cache\//),
    jobName: 'Check 1001',
    isLandscape: false,
  });
});

test.each([
  ['Check 1001', 'submitted'],
  [undefined, 'cancelled'],
  [null, 'cancelled'],
])('maps the result %s to %s and deletes the PDF', async (result, expected) => {
  RNPrint.print.mockResolvedValue(result);

  expect(await printer.printPdf(JOB)).toBe(expected);
  expect(storedFiles.size).toBe(0);
});

test.each([
  ['EUNSPECIFIED', 'failed'],
  ['RNPrint', 'failed'],
  ['E_PRINT_STATE_UNKNOWN', 'unknown'],
])('maps the error %s to %s and deletes the PDF', async (code, expected) => {
  RNPrint.print.mockRejectedValue(createNativeError(code));

  expect(await printer.printPdf(JOB)).toBe(expected);
  expect(storedFiles.size).toBe(0);
});

test('reports a submitted job even if the PDF cannot be deleted', async () => {
  RNPrint.print.mockResolvedValue('Check 1001');
  jest.spyOn(fakeFileSystem, 'unlink').mockRejectedValue(new Error('EIO'));

  expect(await printer.printPdf(JOB)).toBe('submitted');
});

test('opens no dialog when the PDF cannot be written', async () => {
  RNPrint.print.mockClear();
  jest.spyOn(fakeFileSystem, 'writeFile').mockRejectedValue(new Error('EIO'));

  await expect(printer.printPdf(JOB)).rejects.toThrow('EIO');
  expect(RNPrint.print).not.toHaveBeenCalled();
});
