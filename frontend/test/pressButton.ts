import { act, fireEvent, screen } from 'expo-router/testing-library';

/** Presses the button whose accessible name matches `name`, and flushes the promises it starts. */
export async function pressButton(name) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}
