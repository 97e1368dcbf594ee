import fc from 'fast-check';
import {formatDate} from '../../src/domain/dates';
import {parseDateCandidates} from '../../src/importing/fileDates';
import {buildCsv, readText} from '../support/importing';

async function readDates(dateTexts: string[], options?) {
  const text = buildCsv(...dateTexts.map(date => `${date},Shop,-1.00`));
  const file = await readText(text, options);
  return {...file, dates: file.rows.map(row => row.date)};
}

test.each([
  '1/5/2027',
  '01-05-27',
  " 1/ 5'27",
  "1/5'2027",
  '01052027',
  '2027-01-05',
  '2027/1/5',
  '2027.01.05',
  '20270105',
  '20270105235959.000[-8:PST]',
  '2027-01-05T23:59:59-08:00',
  '2027-01-05T00:00:00.000Z',
  '1/5/2027 11:59 PM',
  'Jan 5, 2027',
  'JAN. 5th 2027',
  'Tuesday, January 5, 2027',
  '5 January 2027',
  '05-Jan-27',
  '05JAN2027',
])('reads "%s" as January 5, 2027', text => {
  expect(parseDateCandidates(text).monthFirst).toBe('2027-01-05');
});

test.each([
  '2/30/2027',
  '2027-13-01',
  '0/5/2027',
  '1/5',
  '46392',
  'Foo 5, 2027',
  '1/5/202',
  '1/5/2',
])('finds no date in "%s"', text => {
  expect(parseDateCandidates(text)).toEqual({monthFirst: null, dayFirst: null});
});

test.each([
  ['6/1/94', '1994-06-01'],
  ['6/1/15', '2015-06-01'],
  ["6/1' 4", '2004-06-01'],
])('completes the year of "%s"', (text, expected) => {
  expect(parseDateCandidates(text).monthFirst).toBe(expected);
});

test('reads every date back from each spelling', () => {
  const dateArbitrary = fc
    .date({
      min: new Date('1970-01-01'),
      max: new Date('2069-12-31'),
      noInvalidDate: true,
    })
    .map(date => date.toISOString().slice(0, 10));
  const formatArbitrary = fc.constantFrom(
    'M/D/YY',
    'MM/DD/YYYY',
    'YYYYMMDD',
    'MMDDYYYY',
    'D MMM YYYY',
    'MMMM D, YYYY',
  );

  fc.assert(
    fc.property(dateArbitrary, formatArbitrary, (date, format) => {
      expect(parseDateCandidates(formatDate(date, format)).monthFirst).toBe(
        date,
      );
    }),
  );
});

test('reads ambiguous dates month first, and says so', async () => {
  const {dateReading} = await readDates(['01/02/2027']);

  expect(dateReading).toEqual({
    order: 'monthFirst',
    isAmbiguous: true,
    example: {text: '01/02/2027', date: '2027-01-02'},
  });
});

test('reads every date day first when one of them requires it', async () => {
  const {dates} = await readDates(['01/02/2027', '13/02/2027']);

  expect(dates).toEqual(['2027-02-01', '2027-02-13']);
});

test('reads ambiguous dates with points day first', async () => {
  expect((await readDates(['01.02.2027'])).dates).toEqual(['2027-02-01']);
});

test('reports a date in the other order rather than switching for one row', async () => {
  const {unreadRows} = await readDates([
    '01/20/2027',
    '01/21/2027',
    '22/01/2027',
  ]);

  expect(unreadRows).toMatchObject([{position: 4, reason: 'invalidDate'}]);
});

test('applies the order that the user chose', async () => {
  const {dates} = await readDates(['01/02/2027'], {dateOrder: 'dayFirst'});

  expect(dates).toEqual(['2027-02-01']);
});

test('prefers what the file shows to a remembered order', async () => {
  const {layoutKey} = await readDates([]);

  const {dates} = await readDates(['01/02/2027', '01/20/2027'], {
    settingsByLayout: {[layoutKey]: {dateOrder: 'dayFirst'}},
  });

  expect(dates).toEqual(['2027-01-02', '2027-01-20']);
});
