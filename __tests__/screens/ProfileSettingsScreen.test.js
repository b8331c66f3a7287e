import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../support/pressByRole';
import { renderApp } from '../support/renderApp';

beforeEach(async () => {
  await renderApp();
  await pressButton('Settings');
  await pressButton(/Dana Lee, MD/);
  const input = await screen.findByLabelText('Display name');
  await fireEvent.changeText(input, 'Dana Park');
});

test('returns to Settings with the saved name', async () => {
  await pressButton('Save');

  expect(await screen.findByText('Dana Park, MD')).toBeOnTheScreen();
});

test('keeps the typed name when leaving is cancelled', async () => {
  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Dana Park');
});

test('keeps the stored name when the change is discarded', async () => {
  await pressButton('Back');
  await pressButton('Discard');

  expect(await screen.findByText('Dana Lee, MD')).toBeOnTheScreen();
});
