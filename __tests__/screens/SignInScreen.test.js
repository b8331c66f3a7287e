import { fireEvent, screen } from '@testing-library/react-native';
import { TOKEN_SECRET } from '@runtime/secretNames';
import { createFakeDeviceInfo } from '../../dev/standIns/createFakeDeviceInfo';
import { createFakeNetwork } from '../../dev/standIns/createFakeNetwork';
import { createTestServices } from '../support/createTestServices';
import { pressButton } from '../support/pressByRole';
import { launchApp } from '../support/renderApp';
import { storeSession } from '../support/storeSession';

async function submitEmail(email) {
  await fireEvent.changeText(
    await screen.findByLabelText('Work e-mail'),
    email,
  );
  await pressButton('Send code');
}

test('asks for a connection when offline', async () => {
  await launchApp(createTestServices());

  expect(await screen.findByText('Connect once to sign in')).toBeOnTheScreen();
});

test('asks for a connection when the server is unreachable', async () => {
  await launchApp(createTestServices({ network: createFakeNetwork(true) }));

  await submitEmail('dr.lee@example.org');

  expect(await screen.findByText('Connect once to sign in')).toBeOnTheScreen();
});

test.each(['', 'dr.lee', 'dr.lee@example', 'dr lee@example.org'])(
  'rejects the address %j',
  async email => {
    await launchApp(createTestServices());

    await submitEmail(email);

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /Enter an e-mail address/,
    );
  },
);

test('explains an expired session and prefills its address', async () => {
  const services = createTestServices();
  await storeSession(services);
  await services.keychain.removeSecret(TOKEN_SECRET);

  await launchApp(services);

  expect(await screen.findByText('Your session has ended')).toBeOnTheScreen();
  expect(screen.getByLabelText('Work e-mail')).toHaveDisplayValue(
    'dr.lee@example.org',
  );
});

test('is in Spanish on a Spanish device', async () => {
  const deviceInfo = createFakeDeviceInfo({ languageTags: ['es-MX'] });

  await launchApp(createTestServices({ deviceInfo }));

  expect(
    await screen.findByRole('button', { name: 'Enviar código' }),
  ).toBeOnTheScreen();
});
