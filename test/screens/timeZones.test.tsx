/** @jest-environment ./test/support/timeZoneEnvironment.js */
/* global setTimeZone */
import {screen} from '@testing-library/react-native';
import {saveFavorite} from '../../src/services/favorites';
import {saveTransaction} from '../../src/services/transactions';
import {buildCheck} from '../support/builders';
import {exportCsvFile} from '../support/csvExport';
import {createTestLedger} from '../support/ledger';
import {
  openTab,
  pressControl,
  pressInDialog,
  renderApp,
} from '../support/renderApp';

// At each `now` the local date is in another year than the UTC date.
describe.each([
  {
    timeZone: 'Pacific/Honolulu',
    offsetMinutes: 600,
    now: '2027-01-01T09:30:00.000Z',
    today: '2026-12-31',
    fieldLabel: 'Date, Thu, Dec 31, 2026',
    dayLabel: 'Thursday, December 31',
    monthLabel: 'December 2026',
  },
  {
    timeZone: 'Pacific/Kiritimati',
    offsetMinutes: -840,
    now: '2026-12-31T10:30:00.000Z',
    today: '2027-01-01',
    fieldLabel: 'Date, Fri, Jan 1, 2027',
    dayLabel: 'Friday, January 1',
    monthLabel: 'January 2027',
  },
])(
  'in $timeZone',
  ({timeZone, offsetMinutes, now, today, fieldLabel, dayLabel, monthLabel}) => {
    beforeAll(() => setTimeZone(timeZone));

    async function createYearEndLedger() {
      const ledger = await createTestLedger();
      const {adapters, context, accountId} = ledger;
      adapters.clock.setNow(now);
      for (const date of ['2026-12-31', '2027-01-01']) {
        await saveTransaction(
          context,
          buildCheck({accountId, date, payee: `Paid ${date}`}),
        );
      }
      return ledger;
    }

    test('runs at the offset of the zone', () => {
      expect(new Date(now).getTimezoneOffset()).toBe(offsetMinutes);
    });

    test('recalls a favorite with the local date', async () => {
      const {adapters, context, accountId} = await createYearEndLedger();
      await saveFavorite(context, buildCheck({accountId}));
      await renderApp(adapters);

      await pressControl(/^Checking/);
      await pressControl('Favorites');
      await pressControl(/^City Water/);

      expect(await screen.findByLabelText(fieldLabel)).toBeOnTheScreen();
    });

    test('opens the calendar on the local date with its transactions', async () => {
      await renderApp((await createYearEndLedger()).adapters);

      await pressControl(/^Checking/);
      await pressControl('Calendar view');

      expect(
        await screen.findByRole('button', {
          name: `${dayLabel}: $0.00 in, $25.00 out`,
          selected: true,
        }),
      ).toBeOnTheScreen();
      expect(await screen.findByText(/^Paid /)).toHaveTextContent(
        `Paid ${today}`,
      );
    });

    test('reports the local month as this month', async () => {
      await renderApp((await createYearEndLedger()).adapters);

      await openTab('Reports');
      await pressControl('Last 12 months');
      await pressInDialog(/This month/);
      await screen.findByRole('button', {name: 'This month'});

      expect(await screen.findByLabelText(/: income /)).toHaveAccessibleName(
        `${monthLabel}: income $0.00, expenses $25.00`,
      );
    });

    test('exports the dates as entered, in a file named for the local date', async () => {
      const {fileName, rows} = await exportCsvFile(await createYearEndLedger());

      expect(rows.map(row => row.Date)).toEqual(['2026-12-31', '2027-01-01']);
      expect(fileName).toBe(`checkwright-${today}.csv`);
    });
  },
);
