import { act, screen } from '@testing-library/react-native';
import { useRecordingStore } from '@store/recordingStore';
import * as textDirection from '@utils/textDirection';
import { SCRIPTED_VISIT } from '../../dev/speech/scriptedVisit';
import { speakLines } from '../support/app/userActions';
import { pressButton, pressByRole } from '../support/pressByRole';
import { renderRecording } from '../support/renderRecording';
import { flushPromises } from '../support/speech/setUpPipeline';

const FIRST_LINE = SCRIPTED_VISIT[0].en;
const RELABEL_BUTTON_NAME = 'Clinician. Change to Patient';

let services;

beforeEach(async () => {
  jest.useFakeTimers();
  services = await renderRecording();
});

/** A pause closes the chunk, which stores its segments. */
async function storeFirstLine() {
  await speakLines(services, { lineCount: 1 });
  await screen.findByText(FIRST_LINE);
  await pressButton('Pause');
  await screen.findByRole('button', { name: RELABEL_BUTTON_NAME });
}

describe('controls', () => {
  test('shows the length of the captured audio', async () => {
    await speakLines(services, { lineCount: 3 });

    expect(screen.getByRole('timer')).toHaveTextContent('0:10');
  });

  test('releases the microphone on Pause', async () => {
    await pressButton('Pause');

    await screen.findByText('Paused');
    expect(services.microphone.isStarted()).toBe(false);
  });

  test('opens the microphone again on Resume', async () => {
    await pressButton('Pause');

    await pressButton('Resume');

    await screen.findByText('Recording');
    expect(services.microphone.isStarted()).toBe(true);
  });

  test('offers system settings when Resume has no permission', async () => {
    await pressButton('Pause');
    services.permissions.setStatus('denied');

    await pressButton('Resume');

    expect(
      await screen.findByRole('button', { name: 'Open settings' }),
    ).toBeOnTheScreen();
  });

  test('opens the Notes tab on Stop', async () => {
    await pressButton('Stop');

    expect(await screen.findByRole('tab', { name: 'Notes' })).toBeSelected();
  });
});

describe('live transcript', () => {
  test('shows an utterance before its chunk closes', async () => {
    await speakLines(services, { lineCount: 1 });

    expect(await screen.findByText(FIRST_LINE)).toBeOnTheScreen();
  });

  test('replaces a partial result with its segment', async () => {
    await storeFirstLine();

    expect(screen.getAllByText(FIRST_LINE)).toHaveLength(1);
  });

  test('hides a partial result that a stored segment covers', async () => {
    await speakLines(services, { lineCount: 1 });
    await screen.findByText(FIRST_LINE);
    const { partialResults } = useRecordingStore.getState();
    await pressButton('Pause');
    await screen.findByRole('button', { name: RELABEL_BUTTON_NAME });
    const laterResult = {
      ...partialResults[0],
      id: 'later',
      startMs: 9000,
      endMs: 9500,
      text: 'Later.',
    };

    await act(() =>
      useRecordingStore.setState({
        partialResults: [...partialResults, laterResult],
      }),
    );

    await screen.findByText('Later.');
    expect(screen.getAllByText(FIRST_LINE)).toHaveLength(1);
  });

  test.each([
    ['another screen is open', () => pressButton('Back')],
    [
      'the app is in the background',
      () => act(() => services.appState.setState('background')),
    ],
  ])('recognizes no partial result while %s', async (_name, hideScreen) => {
    const recognizeChunk = jest.spyOn(services.recognizer, 'recognizeChunk');
    await hideScreen();

    await speakLines(services, { lineCount: 2 });
    await act(flushPromises);

    expect(recognizeChunk).not.toHaveBeenCalled();
  });

  test('relabels a speaker in one tap', async () => {
    await storeFirstLine();

    await pressButton(RELABEL_BUTTON_NAME);

    expect(await screen.findByText('Patient')).toBeOnTheScreen();
  });

  test('switches to the language of a pressed chip', async () => {
    await storeFirstLine();
    await pressByRole('radio', 'Spanish');
    await screen.findByRole('radio', { name: 'Spanish', checked: true });

    await pressButton('Language: English');

    expect(screen.getByRole('radio', { name: 'English' })).toBeChecked();
  });

  test('renders no row for a level or timer update', async () => {
    // SegmentRow calls this once in each render.
    const rowRenderSpy = jest.spyOn(textDirection, 'getDirectionStyle');
    await speakLines(services, { lineCount: 1 });
    await screen.findByText(FIRST_LINE);
    const renderCount = rowRenderSpy.mock.calls.length;

    await act(() =>
      useRecordingStore.setState({ level: 0.9, elapsedMs: 9000 }),
    );

    expect(renderCount).toBeGreaterThan(0);
    expect(rowRenderSpy).toHaveBeenCalledTimes(renderCount);
  });
});
