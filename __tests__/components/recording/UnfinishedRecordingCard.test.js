import { screen } from '@testing-library/react-native';
import { insertEncounter } from '../../support/factories';
import { pressButton } from '../../support/pressByRole';
import { renderApp } from '../../support/renderApp';

beforeEach(() => {
  jest.useFakeTimers();
});

describe('an encounter paused on this phone', () => {
  beforeEach(async () => {
    await renderApp({
      seed: database =>
        insertEncounter(database, { status: 'paused', isRecordedHere: true }),
    });
    await pressButton('Not now');
    await pressButton(/JD, room 4/);
  });

  test('resumes from its stored duration', async () => {
    await pressButton('Resume');

    await screen.findByRole('button', { name: 'Pause' });
    expect(screen.getByRole('timer')).toHaveTextContent('2:00');
  });

  test('becomes ready on Stop', async () => {
    await pressButton('Stop');

    expect(await screen.findByText('Ready')).toBeOnTheScreen();
  });
});

describe.each(['paused', 'captured'])(
  'an encounter %s on another device',
  status => {
    beforeEach(async () => {
      await renderApp({
        seed: database => insertEncounter(database, { status }),
      });
      await pressButton(/JD, room 4/);
      await screen.findByText('Not finished on another device');
    });

    test('offers no Resume', () => {
      expect(screen.queryByRole('button', { name: 'Resume' })).toBeNull();
    });

    test('becomes ready once the clinician confirms', async () => {
      await pressButton('Finish with the text so far');
      await pressButton('Finish');

      expect(await screen.findByText('Ready')).toBeOnTheScreen();
    });
  },
);
