import { act, screen } from '@testing-library/react-native';
import {
  openNewEncounter,
  startRecording,
  typeText,
} from '../support/app/userActions';
import { createTestServices } from '../support/createTestServices';
import { BASE_TIME_MS, buildUser, insertEncounter } from '../support/factories';
import { pressButton, pressByRole } from '../support/pressByRole';
import { renderApp } from '../support/renderApp';

const DAY_MS = 24 * 60 * 60 * 1000;

let services;

beforeEach(() => {
  jest.useFakeTimers({ now: BASE_TIME_MS + DAY_MS });
  services = createTestServices();
});

async function openForm({ patientLabel, user } = {}) {
  await renderApp({ services, user });
  await openNewEncounter(patientLabel);
}

const findStartButton = ({ disabled }) =>
  screen.findByRole('button', { name: 'Start', disabled });

describe('fields', () => {
  test('starts with the defaults of the profile', async () => {
    await openForm({
      user: buildUser({ defaultSetting: 'hospital', spokenLanguages: ['es'] }),
    });

    expect(screen.getByRole('radio', { name: 'Hospital' })).toBeChecked();
    expect(
      screen.getByRole('checkbox', { checked: true }),
    ).toHaveAccessibleName('Spanish');
  });

  test.each([
    ['Patient label', 'blank', '  ', /^Enter a label/],
    ['Patient label', 'too long', 'a'.repeat(61), /60 characters or fewer/],
    [
      'Reason for visit (optional)',
      'too long',
      'a'.repeat(501),
      /500 characters or fewer/,
    ],
  ])(
    'shows an error when %s is %s',
    async (label, _name, text, expectedError) => {
      await openForm();
      await typeText(label, text);

      await pressButton('Start');

      expect(await screen.findByRole('alert')).toHaveTextContent(expectedError);
    },
  );

  test('shows an error when no language is chosen', async () => {
    await openForm();
    await pressByRole('checkbox', 'English');

    await pressButton('Start');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Choose at least one language.',
    );
  });

  test('accepts a label of 60 emoji between spaces', async () => {
    const patientLabel = '🩺'.repeat(60);
    await openForm({ patientLabel: ` ${patientLabel} ` });

    await startRecording();

    expect(
      screen.getByRole('heading', { name: patientLabel }),
    ).toBeOnTheScreen();
  });

  test('keeps typed text when the clinician declines to discard it', async () => {
    await openForm({ patientLabel: 'AB' });

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Patient label')).toHaveDisplayValue('AB');
  });

  test('says when a chosen language is not on the phone', async () => {
    services.recognizer.isLanguageAvailable.mockImplementation(
      async language => language === 'en',
    );
    await openForm();

    await pressByRole('checkbox', 'Spanish');

    expect(
      screen.getByText('Not ready to transcribe offline'),
    ).toBeOnTheScreen();
  });
});

describe('Start', () => {
  test('is enabled on return from system settings with the permission granted', async () => {
    services.permissions.setStatus('denied');
    await openForm();
    await findStartButton({ disabled: true });

    await act(() => services.appState.setState('background'));
    services.permissions.setStatus('granted');
    await act(() => services.appState.setState('active'));

    expect(await findStartButton({ disabled: false })).toBeOnTheScreen();
  });

  test.each([
    [499, 'Storage is running low', false],
    [99, 'Not enough storage to record', true],
  ])(
    'with %i MB free, shows "%s" and has disabled %s',
    async (freeMegabytes, expectedTitle, disabled) => {
      services.deviceInfo.getFreeStorageBytes = async () => freeMegabytes * 1e6;

      await openForm();

      await screen.findByText(expectedTitle);
      expect(await findStartButton({ disabled })).toBeOnTheScreen();
    },
  );

  test('says when the microphone cannot open', async () => {
    services.microphone.start = jest
      .fn()
      .mockRejectedValue(new Error('input is busy'));
    await openForm();

    await pressButton('Start');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /microphone isn’t available/,
    );
  });

  test('is disabled until the other recording is stopped', async () => {
    await openForm();
    await startRecording();
    await pressButton('Back');
    await openNewEncounter();
    await findStartButton({ disabled: true });

    await pressButton('Stop that recording');

    expect(await findStartButton({ disabled: false })).toBeOnTheScreen();
  });
});

describe('the next visit of an admission', () => {
  beforeEach(async () => {
    await renderApp({
      services,
      seed: database =>
        insertEncounter(database, {
          patientLabel: 'MG, bed 2',
          setting: 'hospital',
          spokenLanguages: ['es'],
        }),
    });
    await pressButton(/MG, bed 2/);
    await pressByRole('tab', 'Notes');
    await pressButton('Record next visit');
    await screen.findByLabelText('Patient label');
  });

  test('has the label and languages of the previous encounter', () => {
    expect(screen.getByLabelText('Patient label')).toHaveDisplayValue(
      'MG, bed 2',
    );
    expect(
      screen.getByRole('checkbox', { checked: true }),
    ).toHaveAccessibleName('Spanish');
  });

  test('joins the admission', async () => {
    await startRecording();
    await pressButton('Stop');

    expect(await screen.findAllByText('Day 2')).not.toEqual([]);
  });
});
