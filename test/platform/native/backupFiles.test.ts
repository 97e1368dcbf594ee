import fc from 'fast-check';
import {backupFiles} from '../../../src/platform/native/backupFiles';
import {fakeFileSystem, storedFiles} from './fakeFileSystem';
import {createNativeError} from './nativeError';

jest.mock('react-native-fs', () => require('./fakeFileSystem').fakeFileSystem);

test('reads back any text', async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({unit: 'binary'}), async text => {
      storedFiles.clear();
      await backupFiles.writeBackupFile('a.json', text);

      expect(await backupFiles.readBackupFile('a.json')).toBe(text);
    }),
  );
});

test('reads back a file of several chunks', async () => {
  const text = 'Café 💵'.repeat(50_000);

  await backupFiles.writeBackupFile('a.json', text);

  expect(await backupFiles.readBackupFile('a.json')).toBe(text);
});

test('lists no files before the first backup', async () => {
  expect(await backupFiles.listBackupFiles()).toEqual([]);
});

test('keeps concurrent writes apart', async () => {
  await Promise.all([
    backupFiles.writeBackupFile('a.json', 'é'),
    backupFiles.writeBackupFile('b.json', 'four'),
  ]);

  expect(await backupFiles.listBackupFiles()).toEqual([
    {fileName: 'a.json', sizeBytes: 2},
    {fileName: 'b.json', sizeBytes: 4},
  ]);
});

test('never replaces an existing backup', async () => {
  await backupFiles.writeBackupFile('a.json', 'first');

  await expect(backupFiles.writeBackupFile('a.json', 'second')).rejects.toThrow(
    'already exists',
  );

  expect(await backupFiles.readBackupFile('a.json')).toBe('first');
});

test('leaves no file after an interrupted write', async () => {
  jest.spyOn(fakeFileSystem, 'appendFile').mockImplementation(async path => {
    storedFiles.set(path, Buffer.from('{"acc'));
    throw createNativeError('EUNSPECIFIED', 'write failed: EIO');
  });

  await expect(backupFiles.writeBackupFile('a.json', '{}')).rejects.toThrow(
    'EIO',
  );

  expect(storedFiles.size).toBe(0);
});

test('rejects a short write that the library resolves', async () => {
  jest.spyOn(fakeFileSystem, 'appendFile').mockResolvedValue(undefined);

  await expect(backupFiles.writeBackupFile('a.json', '{}')).rejects.toThrow(
    'Wrote 0 of 2 bytes',
  );
});

test('names a full disk, which iOS reports as ENOENT', async () => {
  jest
    .spyOn(fakeFileSystem, 'writeFile')
    .mockRejectedValue(createNativeError('ENOENT'));
  jest.spyOn(fakeFileSystem, 'getFSInfo').mockResolvedValue({freeSpace: 1});

  await expect(backupFiles.writeBackupFile('a.json', '{}')).rejects.toThrow(
    'ENOSPC',
  );
});

test('deletes a backup', async () => {
  await backupFiles.writeBackupFile('a.json', '{}');

  await backupFiles.deleteBackupFile('a.json');

  expect(await backupFiles.listBackupFiles()).toEqual([]);
});

test('resolves when deleting a missing backup', async () => {
  await expect(backupFiles.deleteBackupFile('a.json')).resolves.toBeUndefined();
});

test.each(['', '..', '../a.json'])(
  'refuses the file name "%s"',
  async fileName => {
    await expect(backupFiles.deleteBackupFile(fileName)).rejects.toThrow(
      'fileName must name a file in the backup directory',
    );
  },
);
