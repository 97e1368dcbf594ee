import {render, screen} from '@testing-library/react-native';
import App from '../../App';
import {createTestLedger} from '../support/ledger';
import {pressControl, renderApp} from '../support/renderApp';

test('a database that fails to open can be tried again', async () => {
  const {adapters} = await createTestLedger();
  jest
    .spyOn(adapters, 'openSqlDriver')
    .mockRejectedValueOnce(new Error('disk I/O error'));
  render(<App adapters={adapters} />);

  await pressControl('Try again');

  expect(await screen.findByText('Checking')).toBeOnTheScreen();
});

test('a failed read shows an error rather than an empty list', async () => {
  const {adapters} = await createTestLedger();
  adapters.sqlite.run('DROP TABLE monthlyTotals');

  await renderApp(adapters);

  expect(await screen.findByText('Couldn’t load this')).toBeOnTheScreen();
  expect(screen.queryByText('Add your first account')).toBeNull();
});
