import {fromBase64} from '@exodus/bytes/base64.js';
import {utf8fromString} from '@exodus/bytes/utf8.js';
import {formatAmountInWords} from '../../src/domain/amountInWords';
import {parseBackupFile} from '../../src/domain/backup/parseBackupFile';
import {serializeBackupFile} from '../../src/domain/backup/serializeBackupFile';
import {getCategoryNameKey} from '../../src/domain/categories';
import {CSV_HEADER, formatCsvRows} from '../../src/domain/csvFormat';
import {buildCsvRow} from '../../src/domain/csvRows';
import {formatDate, isIsoDate} from '../../src/domain/dates';
import {decodeText} from '../../src/domain/decodeText';
import {formatCurrency, parseAmountCents} from '../../src/domain/money';
import {buildReport} from '../../src/domain/reports';
import {buildSearchText} from '../../src/domain/search';
import {compareRecordVersions} from '../../src/domain/sync/recordVersions';
import {planImport} from '../../src/importing/planImport';
import {readImportFile} from '../../src/importing/readImportFile';
import {describeError} from '../../src/locales/describeError';
import type {FontName} from '../../src/platform/adapters';
import {IDENTITY_CALIBRATION} from '../../src/printing/calibration';
import {layOutCheck} from '../../src/printing/check/layOutCheck';
import {loadPrintFonts} from '../../src/printing/fonts';
import {paginateItems} from '../../src/printing/pagination';
import {writePdf} from '../../src/printing/pdf/writePdf';
import {getStockGeometry} from '../../src/printing/stockGeometry';
import {buildAccount, buildCheck} from '../../test/support/builders';

export type FontsBase64 = Record<FontName, string>;

const TIMESTAMP = '2027-01-10T12:00:00.000Z';
const BACKUP_TEXT = JSON.stringify({
  schemaVersion: 1,
  createdAt: TIMESTAMP,
  accounts: [{...buildAccount(), id: 'a'}],
  transactions: [
    {
      ...buildCheck({
        accountId: 'a',
        payee: ' Café\tRémy ',
        memo: '=1+1',
        amount: 120_540,
        checkNo: 1043,
      }),
      id: 't',
      state: 'recorded',
    },
  ],
});
const BANK_FILES = [
  'Date;Description;Amount\n31.01.2027;Café;-1.205,40\n',
  "!Type:Bank\nD1/ 5'27\nT-12.00\nN1043\nPCafé\n^\n",
  '<OFX><STMTRS><BANKTRANLIST><STMTTRN><DTPOSTED>20270105<TRNAMT>-12.00<FITID>1<NAME>A &amp; B</STMTTRN></BANKTRANLIST></STMTRS></OFX>',
];

/** Runs one sample through each module that does no I/O. Every JavaScript engine must return the same JSON. */
export async function collectPureModuleResults(fontsBase64: FontsBase64) {
  const backup = await parseBackupFile(BACKUP_TEXT);
  const account = backup.records.account[0]!;
  const transaction = backup.records.transaction[0]!;
  const csvText =
    CSV_HEADER +
    formatCsvRows([
      buildCsvRow({
        transaction,
        accountName: account.name,
        runningBalance: -120_540,
        categories: new Map(),
      }),
    ]);
  const files = await Promise.all(
    [csvText, ...BANK_FILES].map(text => readImportFile(utf8fromString(text))),
  );
  const fonts = await loadPrintFonts({
    loadFontBytes: async name => fromBase64(fontsBase64[name]),
  });
  const pages = paginateItems(
    [
      layOutCheck(
        {fonts, account, images: {}},
        {...transaction, checkNo: 1043, splits: []},
      ),
    ],
    getStockGeometry(account),
  );
  const pdfBytes = await writePdf(pages, {
    title: 'Check 1043',
    fonts,
    calibration: IDENTITY_CALIBRATION,
  });
  return {
    money: [
      parseAmountCents('$1,205.4'),
      formatCurrency(-99_999_999_999),
      formatAmountInWords(77_777_777_777),
    ],
    dates: [
      isIsoDate('2027-02-29'),
      isIsoDate('2028-02-29'),
      formatDate('2027-01-10', 'ddd, MMM D, YYYY'),
    ],
    text: [
      buildSearchText(transaction),
      getCategoryNameKey(' CAFÉ  s'),
      decodeText(Uint8Array.of(0x80, 0xe9)),
      decodeText(Uint8Array.of(0xff, 0xfe, 0xe9, 0)),
    ],
    backupText: await serializeBackupFile(backup),
    refusal: await parseBackupFile(
      BACKUP_TEXT.replace('123456780', '123456789'),
    ).catch(describeError),
    versionOrder: compareRecordVersions(transaction, {
      ...transaction,
      printedAt: TIMESTAMP,
    }),
    report: buildReport(
      [{categoryId: 'c', month: '2027-01', income: 1, expense: 2}],
      new Set(['c']),
    ),
    csvText,
    plans: await Promise.all(
      files.map(file => planImport(file.accounts[0]!.rows, file.layoutKey, [])),
    ),
    pages,
    pdfSignature: decodeText(pdfBytes.subarray(0, 8)),
  };
}
