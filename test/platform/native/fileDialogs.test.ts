import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import Share from 'react-native-share';
import {fileDialogs} from '../../../src/platform/native/fileDialogs';
import {discardTemporaryFiles} from '../../../src/platform/native/fileSystem';
import {storedFiles} from './fakeFileSystem';
import {createNativeError} from './nativeError';

jest.mock('react-native-fs', () => require('./fakeFileSystem').fakeFileSystem);
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

const CSV_FILE = {
  fileName: 'Café A/B #1.csv',
  mimeType: 'text/csv',
  text: '\uFEFFDate,Café',
};

describe('shareFile', () => {
  test('shares a UTF-8 file by an encoded URL', async () => {
    Share.open.mockResolvedValue({success: true, message: 'mail'});

    expect(await fileDialogs.shareFile(CSV_FILE)).toBe('shared');
    const path = decodeURIComponent(
      new URL(Share.open.mock.lastCall[0].url).pathname,
    );
    expect(path).toMatch(/^\/cache\/.*\/Café A-B #1\.csv$/);
    expect(storedFiles.get(path).toString()).toBe('\uFEFFDate,Café');
  });

  test('reports a dismissed share sheet as cancelled', async () => {
    Share.open.mockResolvedValue({success: false, dismissedAction: true});

    expect(await fileDialogs.shareFile(CSV_FILE)).toBe('cancelled');
  });

  test('rejects when the share sheet fails', async () => {
    Share.open.mockRejectedValue(createNativeError('not_available'));

    await expect(fileDialogs.shareFile(CSV_FILE)).rejects.toThrow('available');
  });

  test('leaves the file until the next launch discards it', async () => {
    Share.open.mockResolvedValue({success: true, message: 'mail'});
    await fileDialogs.shareFile(CSV_FILE);

    await discardTemporaryFiles();

    expect(storedFiles.size).toBe(0);
  });
});

describe('saveFileAs', () => {
  test('saves and deletes the temporary file', async () => {
    saveDocuments.mockResolvedValue([{uri: 'content://a', error: null}]);

    expect(await fileDialogs.saveFileAs(CSV_FILE)).toBe('saved');
    expect(storedFiles.size).toBe(0);
  });

  test('reports a cancel', async () => {
    saveDocuments.mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await fileDialogs.saveFileAs(CSV_FILE)).toBe('cancelled');
  });

  test('rejects on a write failure that the library resolves', async () => {
    saveDocuments.mockResolvedValue([{uri: 'content://a', error: 'ENOSPC'}]);

    await expect(fileDialogs.saveFileAs(CSV_FILE)).rejects.toThrow('ENOSPC');
  });
});

describe('pickFile', () => {
  function offerFile(size) {
    pick.mockResolvedValue([{uri: 'content://a', name: 'bank.ofx', size}]);
    keepLocalCopy.mockImplementation(async () => {
      storedFiles.set('/cache/a b/picked-file', Buffer.from([1, 2, 255]));
      return [{status: 'success', localUri: '/cache/a%20b/picked-file'}];
    });
  }

  test('returns the bytes and deletes its copy', async () => {
    offerFile(3);

    expect(await fileDialogs.pickFile({maxSizeBytes: 3})).toEqual({
      status: 'selected',
      fileName: 'bank.ofx',
      bytes: new Uint8Array([1, 2, 255]),
    });
    expect(storedFiles.size).toBe(0);
  });

  test.each([3, null])(
    'refuses a file over the limit whose reported size is %s',
    async size => {
      offerFile(size);

      expect(await fileDialogs.pickFile({maxSizeBytes: 2})).toEqual({
        status: 'tooLarge',
        fileName: 'bank.ofx',
      });
    },
  );

  test('returns no bytes for an empty file, which Android cannot copy', async () => {
    offerFile(0);
    keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'No data'}]);

    expect((await fileDialogs.pickFile({maxSizeBytes: 9})).bytes).toEqual(
      new Uint8Array(),
    );
  });

  test('rejects on a copy failure that the library resolves', async () => {
    offerFile(3);
    keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'ENOSPC'}]);

    await expect(fileDialogs.pickFile({maxSizeBytes: 9})).rejects.toThrow(
      'ENOSPC',
    );
  });

  test('reports a cancel', async () => {
    pick.mockRejectedValue(createNativeError('OPERATION_CANCELED'));

    expect(await fileDialogs.pickFile({maxSizeBytes: 9})).toEqual({
      status: 'cancelled',
    });
  });

  test('rejects when the picker cannot open', async () => {
    pick.mockRejectedValue(createNativeError('NULL_PRESENTER'));

    await expect(fileDialogs.pickFile({maxSizeBytes: 9})).rejects.toThrow(
      'NULL_PRESENTER',
    );
  });
});
