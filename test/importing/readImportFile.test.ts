import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_ROW_COUNT,
} from '../../src/importing/importLimits';
import {readImportFile} from '../../src/importing/readImportFile';
import {buildCsv, buildOfx, buildQif, readText} from '../support/importing';

test.each([
  ['emptyFile', ' \n'],
  ['spreadsheet', 'PK\x03\x04\x14\x00'],
  ['spreadsheet', '\xd0\xcf\x11\xe0'],
  ['pdf', '%PDF-1.7'],
  ['backupFile', '{"schemaVersion": 2}'],
  ['webPage', '<!DOCTYPE html><html>'],
  ['unknownFormat', 'Dear customer'],
])('refuses with %s', async (name, text) => {
  await expect(
    readImportFile(Buffer.from(text, 'latin1')),
  ).rejects.toMatchObject({
    code: `importing.errors.${name}`,
  });
});

test('refuses a file beyond the size limit', async () => {
  await expect(
    readImportFile(new Uint8Array(MAX_IMPORT_BYTES + 1)),
  ).rejects.toMatchObject({
    code: 'importing.errors.fileTooLarge',
  });
});

test.each([
  ['CSV', buildCsv('1/4/27,Shop,-5\n'.repeat(MAX_IMPORT_ROW_COUNT + 1))],
  ['OFX', buildOfx('<STMTTRN>'.repeat(MAX_IMPORT_ROW_COUNT))],
  ['QIF', buildQif('T1|^|'.repeat(MAX_IMPORT_ROW_COUNT))],
])('refuses a %s file beyond the row limit', async (_format, text) => {
  await expect(readText(text)).rejects.toMatchObject({
    code: 'importing.errors.tooManyRows',
  });
});

test.each([
  ['Windows-1252', text => Buffer.from(text, 'latin1')],
  ['UTF-16', text => Buffer.from(`\ufeff${text}`, 'utf16le')],
])('reads a %s file', async (_encoding, encodeText) => {
  const file = await readImportFile(encodeText(buildCsv('1/4/27,Café,-5')));

  expect(file.accounts[0].rows[0].payee).toBe('Café');
});

test('shortens a payee beyond the limit, and says so', async () => {
  const {rows} = await readText(buildCsv(`1/4/27,${'x'.repeat(199)}😀,-5`));

  expect(rows).toMatchObject([
    {payee: 'x'.repeat(199), warning: 'textShortened'},
  ]);
});
