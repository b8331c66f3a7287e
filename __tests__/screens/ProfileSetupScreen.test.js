import { fireEvent, screen } from '@testing-library/react-native';
import { useSessionStore } from '@store/sessionStore';
import { buildUser } from '../support/factories';
import { pressButton, pressByRole } from '../support/pressByRole';
import { renderApp } from '../support/renderApp';

beforeEach(() => renderApp({ user: buildUser({ displayName: '' }) }));

async function enterDisplayName(displayName) {
  const input = await screen.findByLabelText('Display name');
  await fireEvent.changeText(input, displayName);
}

test('saves every field and opens Encounters', async () => {
  await enterDisplayName(' Ana Ruiz ');
  await pressByRole('radio', 'NP');
  await pressByRole('radio', 'Hospital');
  await pressByRole('checkbox', 'Spanish');
  await pressButton('Output language: English');
  await pressByRole('radio', 'Spanish');

  await pressButton('Save and continue');

  await screen.findByRole('heading', { name: 'Encounters' });
  expect(useSessionStore.getState().user).toMatchObject({
    displayName: 'Ana Ruiz',
    credential: 'NP',
    defaultSetting: 'hospital',
    spokenLanguages: ['en', 'es'],
    outputLanguage: 'es',
  });
});

test.each([
  ['blank', '   ', 'Enter your name.'],
  ['101 characters long', 'é'.repeat(101), 'Use 100 characters or fewer.'],
])('rejects a name that is %s', async (_, displayName, expectedMessage) => {
  await enterDisplayName(displayName);

  await pressButton('Save and continue');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

test('requires a spoken language', async () => {
  await pressByRole('checkbox', 'English');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Choose at least one language.',
  );
});

test('disables the other languages once four are selected', async () => {
  await pressButton('More languages');
  for (const name of ['Spanish', 'French', 'Korean']) {
    await pressByRole('checkbox', name);
  }

  expect(screen.getByRole('checkbox', { name: 'Russian' })).toBeDisabled();
});
