import {act, fireEvent, screen} from '@testing-library/react-native';

/** Does not await the handler, which can be waiting for a dialog or a response. */
async function pressElement(element: Parameters<typeof fireEvent.press>[0]) {
  await act(async () => {
    fireEvent.press(element);
  });
}

/** Waits until the control is present and enabled, then presses it. */
export async function pressEnabled(name: string | RegExp, role = 'button') {
  await pressElement(await screen.findByRole(role, {name, disabled: false}));
}

/** Presses the dialog's action, which can share its name with the opener. */
export async function confirmDialog(title: string, label: string) {
  await screen.findByText(title);
  const buttons = screen.getAllByRole('button', {name: label, disabled: false});
  await pressElement(buttons[buttons.length - 1]);
}
