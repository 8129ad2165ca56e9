import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', {name});
}

/** Waits until the button exists and is enabled. */
export async function pressButton(name: string | RegExp) {
  await waitFor(() => expect(screen.getByRole('button', {name})).toBeEnabled());
  // An action that settles without a request updates the button in a microtask.
  await act(async () => {
    fireEvent.press(screen.getByRole('button', {name}));
  });
}
