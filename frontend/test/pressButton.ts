import { act, fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime } from './advanceTime';

/** Presses the button whose accessible name matches `name`, and flushes the promises it starts. */
export async function pressButton(name) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

/** Presses the button `name`, then the button of the same name in its confirmation dialog. */
export async function pressConfirmedButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(300);
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await advanceTime(300);
}
