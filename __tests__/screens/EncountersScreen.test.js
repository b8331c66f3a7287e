import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { updateEncounter } from '@database/encounterRepository';
import { listSyncOps, rejectSyncOp } from '@database/syncOpRepository';
import { ENCOUNTER_PAGE_SIZE } from '@hooks/useEncounterPages';
import { useSyncStore } from '@store/syncStore';
import { createFakeDeviceInfo } from '../../dev/standIns/createFakeDeviceInfo';
import { createTestServices } from '../support/createTestServices';
import { BASE_TIME_MS, insertEncounter } from '../support/factories';
import { pressButton, pressByRole } from '../support/pressByRole';
import { renderApp } from '../support/renderApp';

const EMPTY_TEXT = 'No encounters yet — tap New encounter.';
const DAY_MS = 24 * 60 * 60 * 1000;

function renderEncounters(...overridesList) {
  return renderApp({
    async seed(database) {
      for (const overrides of overridesList) {
        await insertEncounter(database, overrides);
      }
    },
  });
}

async function enterSearchText(searchText) {
  await fireEvent.changeText(await screen.findByRole('searchbox'), searchText);
}

afterEach(() => {
  jest.useRealTimers();
});

test('shows the empty state', async () => {
  await renderEncounters();

  expect(await screen.findByText(EMPTY_TEXT)).toBeOnTheScreen();
});

test('shows restore progress in place of the empty state', async () => {
  await renderEncounters();
  await screen.findByText(EMPTY_TEXT);

  await act(() =>
    useSyncStore.setState({ isRestoring: true, restoredEncounterCount: 12 }),
  );

  expect(screen.getByText(/12 encounters so far/)).toBeOnTheScreen();
  expect(screen.queryByText(EMPTY_TEXT)).toBeNull();
});

test.each([
  ['ipad', 'Offline — recordings stay on this iPad'],
  ['tablet', 'Offline — recordings stay on this tablet'],
  ['phone', 'Offline — recordings stay on this phone'],
])('names the %s in the offline banner', async (deviceKind, expectedText) => {
  const deviceInfo = createFakeDeviceInfo({ deviceKind });

  await renderApp({ services: createTestServices({ deviceInfo }) });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a row shows the label, duration, setting and status', async () => {
  await renderEncounters({ setting: 'clinic', durationSec: 720 });

  expect(
    await screen.findByRole('button', { name: /JD, room 4/ }),
  ).toHaveTextContent(/12 min.*Clinic.*Ready/);
});

test('a hospital row shows its day of the admission', async () => {
  const admission = { setting: 'hospital', admissionId: 'admission-1' };

  await renderEncounters(
    { ...admission, startedAt: BASE_TIME_MS },
    { ...admission, startedAt: BASE_TIME_MS + 2 * DAY_MS, reason: 'Rounds' },
  );

  expect(
    await screen.findByRole('button', { name: /Rounds/ }),
  ).toHaveTextContent(/Day 3/);
});

test('moves an encounter from Today to Earlier after local midnight', async () => {
  jest.useFakeTimers({ now: new Date('2026-03-05T23:59') });
  await renderEncounters({ startedAt: Date.now() });
  await screen.findByRole('heading', { name: 'Today' });

  await act(() => jest.advanceTimersByTime(2 * 60 * 1000));

  expect(screen.getByRole('heading', { name: 'Earlier' })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Today' })).toBeNull();
});

test('loads the next page at the end of the list', async () => {
  const firstPage = Array.from({ length: ENCOUNTER_PAGE_SIZE }, () => ({}));
  await renderEncounters(...firstPage, {
    patientLabel: 'Oldest',
    startedAt: BASE_TIME_MS - DAY_MS,
  });
  await screen.findByRole('heading', { name: 'Earlier' });

  await fireEvent.scroll(screen.getByTestId('encounter-list'), {
    nativeEvent: { contentOffset: { y: 2500 } },
  });

  expect(await screen.findByText('Oldest')).toBeOnTheScreen();
});

test('Retry returns a failed sync to pending', async () => {
  await renderApp({
    async seed(database) {
      const { id } = await insertEncounter(database);
      await updateEncounter(database, id, { reason: 'Cough' });
      const [syncOp] = await listSyncOps(database, id);
      await rejectSyncOp(database, syncOp.id, 'invalid_request');
    },
  });
  await screen.findByRole('img', { name: 'Sync failed' });

  await pressButton('Retry');

  expect(
    await screen.findByRole('img', { name: 'Sync pending' }),
  ).toBeOnTheScreen();
});

describe('filters', () => {
  beforeEach(() =>
    renderEncounters(
      { patientLabel: 'Muñoz, bed 2', setting: 'hospital' },
      { patientLabel: 'JD, room 4', setting: 'clinic' },
    ),
  );

  test('the setting filter hides the other setting', async () => {
    await pressByRole('radio', 'Hospital');

    await waitFor(() => expect(screen.queryByText('JD, room 4')).toBeNull());
    expect(screen.getByText('Muñoz, bed 2')).toBeOnTheScreen();
  });

  test('search ignores case and accents', async () => {
    await enterSearchText(' MUNOZ ');

    await waitFor(() => expect(screen.queryByText('JD, room 4')).toBeNull());
    expect(screen.getByText('Muñoz, bed 2')).toBeOnTheScreen();
  });

  test('a search with no match offers to show all encounters', async () => {
    await enterSearchText('zzz');

    await pressButton('Show all encounters');

    expect(await screen.findByText('JD, room 4')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  beforeEach(async () => {
    await renderEncounters({ id: 'encounter-1' });
    await screen.findByText('JD, room 4');
  });

  const swipeRow = translationX =>
    act(() =>
      fireGestureHandler(getByGestureTestId('swipe-encounter-1'), [
        { translationX: 0 },
        { translationX },
      ]),
    );

  test('a swipe reveals Delete, which asks for confirmation', async () => {
    await swipeRow(-120);

    await pressButton('Delete');

    expect(await screen.findByText('Delete this encounter?')).toBeOnTheScreen();
  });

  test('the menu deletes an encounter with no swipe', async () => {
    await pressButton('More actions');
    await pressButton('Delete encounter');
    await pressButton('Delete');

    expect(await screen.findByText(EMPTY_TEXT)).toBeOnTheScreen();
  });

  test('Cancel keeps the encounter', async () => {
    await pressButton('More actions');
    await pressButton('Delete encounter');
    await pressButton('Cancel');

    expect(screen.getByText('JD, room 4')).toBeOnTheScreen();
  });
});
