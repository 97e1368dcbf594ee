import {screen, waitFor} from '@testing-library/react-native';
import {themePreferenceSetting} from '../../src/services/themePreference';
import {createTestContext} from '../support/ledger';
import {
  openTab,
  pressControl,
  pressInDialog,
  renderApp,
} from '../support/renderApp';

test('stores the chosen theme', async () => {
  const {adapters, context} = await createTestContext();
  await renderApp(adapters);
  await openTab('Settings');

  await pressControl(/Theme/);
  await pressInDialog('Dark');
  await waitFor(() => expect(screen.queryByText('Same as device')).toBeNull());

  expect(await screen.findByRole('button', {name: 'Dark'})).toBeOnTheScreen();
  expect(await themePreferenceSetting.read(context)).toBe('dark');
});
