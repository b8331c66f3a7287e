import { screen, userEvent } from '@testing-library/react-native';

/** Waits for the control with `role` and accessible `name`, and presses it. */
export async function pressByRole(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export const pressButton = name => pressByRole('button', name);
