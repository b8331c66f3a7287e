import { screen, waitFor } from '@testing-library/react-native';
import { typeText } from '../../support/app/userActions';
import { pressButton, pressByRole } from '../../support/pressByRole';
import { launchApp } from '../../support/renderApp';
import {
  renderEncounter,
  SPOKEN_ANSWER,
  SPOKEN_ORDER,
} from '../../support/renderEncounter';

let services;

beforeEach(async () => {
  services = await renderEncounter();
});

describe('a pressed segment', () => {
  beforeEach(() => pressButton(SPOKEN_ORDER));

  test('is marked as edited after a correction', async () => {
    await typeText('What was said', 'Take five milligrams.');
    await pressButton('Done');

    expect(await screen.findByText('Take five milligrams.')).toBeOnTheScreen();
    expect(screen.getByText('Edited · 0:00')).toBeOnTheScreen();
  });

  test('keeps its text when the field is emptied', async () => {
    await typeText('What was said', 'T');
    await typeText('What was said', '');
    await pressButton('Done');

    expect(await screen.findByText('Edited · 0:00')).toBeOnTheScreen();
    expect(screen.getByText(SPOKEN_ORDER)).toBeOnTheScreen();
  });

  test('can be given the speaker Other', async () => {
    await pressByRole('radio', 'Other');
    await pressButton('Done');

    expect(
      await screen.findByRole('button', { name: 'Other. Change to Clinician' }),
    ).toBeOnTheScreen();
  });

  test('is deleted after confirmation', async () => {
    await pressButton('Delete line');
    await pressButton('Delete');

    await screen.findByText(SPOKEN_ANSWER);
    await waitFor(() => expect(screen.queryByText(SPOKEN_ORDER)).toBeNull());
  });
});

describe('typed details', () => {
  beforeEach(async () => {
    await pressButton('Add details');
    await typeText('Details', 'K');
    await typeText('Details', 'K 4.1');
  });

  test('become one segment marked as typed', async () => {
    await pressButton('Done');

    expect(await screen.findByText('K 4.1')).toBeOnTheScreen();
    expect(screen.getAllByText('Typed')).toHaveLength(1);
  });

  test('survive a restart before Done is pressed', async () => {
    await screen.unmount();
    await waitFor(() => expect(services.database.isOpen()).toBe(false));

    await launchApp(services);
    await pressButton(/^JD, room 4/);

    expect(await screen.findByText('K 4.1')).toBeOnTheScreen();
  });
});
