import {act, fireEvent, screen} from '@testing-library/react-native';

/** Presses a button and lets pending work finish, without awaiting its handler. */
export async function press(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', {name});
  await act(async () => {
    fireEvent.press(button);
  });
}
