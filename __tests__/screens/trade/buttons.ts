import {fireEvent, screen, waitFor} from '@testing-library/react-native';

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', {name});
}

/** Waits until the button exists and is enabled. */
export async function pressButton(name: string | RegExp) {
  await waitFor(() => expect(screen.getByRole('button', {name})).toBeEnabled());
  fireEvent.press(screen.getByRole('button', {name}));
}
