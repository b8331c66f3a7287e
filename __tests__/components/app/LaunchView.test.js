import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../support/createTestServices';
import { insertEncounter } from '../../support/factories';
import { pressButton } from '../../support/pressByRole';
import { launchApp } from '../../support/renderApp';
import { storeSession } from '../../support/storeSession';

test('Retry opens the stored encounters after a keychain read error', async () => {
  const services = createTestServices();
  await storeSession(services, { seed: insertEncounter });
  jest
    .spyOn(services.keychain, 'getSecret')
    .mockRejectedValueOnce(new Error('keychain is unavailable'));
  await launchApp(services);
  await screen.findByText('Windrow couldn’t open');

  await pressButton('Retry');

  expect(await screen.findByText('JD, room 4')).toBeOnTheScreen();
});
