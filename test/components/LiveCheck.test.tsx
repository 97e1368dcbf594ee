import {ThemeProvider} from '@rneui/themed';
import {render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {LiveCheck} from '../../src/components/printing/LiveCheck';
import {i18n} from '../../src/locales/i18n';
import {ServiceProvider} from '../../src/store/ServiceProvider';
import {THEMES} from '../../src/theme/theme';
import {buildAccount, buildCheck} from '../support/builders';
import {createTestContext} from '../support/ledger';

async function readLiveCheck(account, check?) {
  const {context} = await createTestContext();
  render(
    <ServiceProvider context={context}>
      <ThemeProvider theme={THEMES.light}>
        <I18nextProvider i18n={i18n}>
          <LiveCheck
            account={buildAccount(account)}
            check={check && buildCheck(check)}
          />
        </I18nextProvider>
      </ThemeProvider>
    </ServiceProvider>,
  );
  return (await screen.findByRole('img', {name: /DOLLARS/})).props[
    'aria-label'
  ];
}

test('shows the next check of the account, unfilled', async () => {
  expect(await readLiveCheck({nextCheckNo: 1043})).toContain('⑈01043⑈');
});

test('shows the typed amount in words', async () => {
  expect(await readLiveCheck({}, {amount: 120_540})).toContain(
    'One thousand two hundred five and 40/100',
  );
});

test('leaves half-typed values blank', async () => {
  const text = await readLiveCheck(
    {ownerLine1: '', routing: '12', accountNo: '', nextCheckNo: NaN},
    {amount: NaN, date: '2027-0'},
  );

  expect(text).not.toMatch(/NaN|Invalid|100(?! Example)/);
});

test('leaves out a MICR line that has no order yet', async () => {
  expect(
    await readLiveCheck({size: 'personal', micrOrder: null}),
  ).not.toContain('⑆');
});
