import {readdirSync} from 'node:fs';
import Papa from 'papaparse';
import {FIXTURE_DIRECTORY, readFixture, readText} from '../support/importing';

// Every fixture holds these transactions, in the form of one bank or program.
const EXPECTED_ROWS = [
  ['2027-01-04', -1_250, 'Café Lune'],
  ['2027-01-05', 215_000, 'Payroll, Inc'],
  ['2027-01-15', -120_540, 'CHECK 1042'],
  ['2027-01-21', -4_807, 'Corner Market'],
];

const FILE_NAMES = readdirSync(FIXTURE_DIRECTORY);
const CSV_FILE_NAMES = FILE_NAMES.filter(name => name.endsWith('.csv'));
const FILE_NAMES_WITHOUT_CHECK_NO = [
  'budgeting-app.csv',
  'decimal-comma.csv',
  'summary-above-table.csv',
  'unsigned-with-type.csv',
];

async function readFigures(text: string) {
  const {rows} = await readText(text);
  return rows.map(({date, amount, payee}) => [date, amount, payee]).sort();
}

function rewriteCells(text, changeRows, options = {}) {
  const delimiter = text.includes(';') ? ';' : ',';
  const {data} = Papa.parse(text.trimEnd(), {delimiter});
  return Papa.unparse(changeRows(data), options);
}

const keepRows = rows => rows;

test.each(FILE_NAMES)('reads %s', async fileName => {
  expect(await readFigures(readFixture(fileName))).toEqual(EXPECTED_ROWS);
});

test.each(
  FILE_NAMES.filter(name => !FILE_NAMES_WITHOUT_CHECK_NO.includes(name)),
)('reads the check number of %s', async fileName => {
  const {rows} = await readText(readFixture(fileName));

  expect(rows.flatMap(row => row.checkNo ?? [])).toEqual([1042]);
});

describe.each([
  ['Windows line ends', text => text.replace(/\n/g, '\r\n')],
  ['classic Mac line ends', text => text.replace(/\n/g, '\r')],
  ['a byte order mark', text => `\ufeff${text}`],
  ['no final line end', text => text.trimEnd()],
  ['an empty line after each line', text => text.replace(/\n/g, '\n\n')],
])('with %s', (_variant, changeText) => {
  test.each(FILE_NAMES)('reads %s', async fileName => {
    const text = changeText(readFixture(fileName));

    expect(await readFigures(text)).toEqual(EXPECTED_ROWS);
  });
});

describe.each([
  ['semicolons', text => rewriteCells(text, keepRows, {delimiter: ';'})],
  ['tabs', text => rewriteCells(text, keepRows, {delimiter: '\t'})],
  ['vertical bars', text => rewriteCells(text, keepRows, {delimiter: '|'})],
  [
    'a space after each comma',
    text => rewriteCells(text, keepRows, {delimiter: ', ', quotes: true}),
  ],
  ['title rows', text => `Export\nAccount:,Checking\n\n${text}`],
  ['a footer', text => `${text}\nEnd of statement\n`],
  [
    'the columns reversed',
    text =>
      rewriteCells(text, rows => {
        const width = Math.max(...rows.map(cells => cells.length));
        return rows.map(cells =>
          Array.from(
            {length: width},
            (_, index) => cells[width - 1 - index] ?? '',
          ),
        );
      }),
  ],
])('with %s', (_variant, changeText) => {
  test.each(CSV_FILE_NAMES)('reads %s', async fileName => {
    const text = changeText(readFixture(fileName));

    expect(await readFigures(text)).toEqual(EXPECTED_ROWS);
  });
});

test.each(FILE_NAMES)(
  'reads the amounts of %s in lower case',
  async fileName => {
    const text = readFixture(fileName).toLowerCase().replace('cdata', 'CDATA');

    expect((await readFigures(text)).map(([, amount]) => amount)).toEqual([
      -1_250, 215_000, -120_540, -4_807,
    ]);
  },
);
