import { fireEvent, screen } from '@testing-library/react-native';
import { createTestServices } from '../../support/createTestServices';
import { pressButton } from '../../support/pressByRole';
import { renderApp } from '../../support/renderApp';

let services;

beforeEach(async () => {
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  services = createTestServices();
  // Settings calls this while it renders.
  services.deviceInfo.getAppVersion = () => {
    throw new Error('getAppVersion failed');
  };
  await renderApp({ services });
});

afterEach(() => {
  console.error.mockRestore();
});

test('Retry reopens Encounters after a render error', async () => {
  await pressButton('Settings');
  await screen.findByText('This screen stopped working');

  await pressButton('Retry');

  expect(await screen.findByText('Encounters')).toBeOnTheScreen();
});

test('a render error leaves a recording running', async () => {
  const stopMicrophone = jest.spyOn(services.microphone, 'stop');
  await pressButton('New encounter');
  await fireEvent.changeText(
    await screen.findByLabelText('Patient label'),
    'AB',
  );
  await pressButton(/^Start/);
  await screen.findByRole('button', { name: /^Stop/ });
  await pressButton('Back');

  await pressButton('Settings');

  expect(
    await screen.findByText(/recording is still running/),
  ).toBeOnTheScreen();
  expect(stopMicrophone).not.toHaveBeenCalled();
});
