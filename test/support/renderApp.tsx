import {fireEvent, render, screen, within} from '@testing-library/react-native';
import App from '../../App';

/** Launches the app on `adapters`. Seed its data first, through the context of `createTestLedger`. */
export async function renderApp(adapters) {
  render(<App adapters={adapters} />);
  await screen.findByLabelText('Settings');
}

/** Presses the enabled control with this role and accessible name, once it has appeared. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(
    await screen.findByRole(role, {name, disabled: false, busy: false}),
  );
}

/** Presses a button in the open dialog. */
export async function pressInDialog(name: string | RegExp) {
  fireEvent.press(
    await within(await screen.findByTestId('dialog')).findByRole('button', {
      name,
    }),
  );
}

export async function openTab(
  name: 'Accounts' | 'Print' | 'Reports' | 'Settings',
) {
  fireEvent.press(await screen.findByLabelText(name));
}

/** Replaces the text of the fields with these labels. */
export async function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}
