import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../support/pressByRole';
import {
  CITED_STATEMENT,
  renderNoteEditor,
  SPOKEN_ORDER,
} from '../../support/renderEncounter';

describe('an unsupported statement', () => {
  const text = 'Lisinopril 50 mg at night.';
  let services;

  beforeEach(async () => {
    services = await renderNoteEditor({
      section: {
        unsupportedStatements: [
          { text, segmentIds: ['order'], reason: 'dose' },
        ],
      },
    });
  });

  test('is shown with its reason and its source', () => {
    expect(screen.getByText('Held back: check the dose')).toBeOnTheScreen();
    expect(screen.getByText(SPOKEN_ORDER)).toBeOnTheScreen();
  });

  test('becomes a line with no source on Add', async () => {
    await pressButton(`Add: ${text}`);

    expect(await screen.findByText('Your text · no source')).toBeOnTheScreen();
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('is removed on Dismiss', async () => {
    await pressButton(`Dismiss: ${text}`);

    await waitFor(() => expect(screen.queryByText(text)).toBeNull());
  });

  test.each(['Finalize', 'Copy', 'Share'])(
    'is brought to the clinician on %s',
    async name => {
      await pressButton(name);

      expect(await screen.findByText('Review first')).toBeOnTheScreen();
      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  test('is absent from a copy that leaves it out', async () => {
    await pressButton('Copy');

    await pressButton('Leave out and copy');

    await screen.findByText('Note copied');
    expect(services.clipboard.setText).toHaveBeenCalledWith(
      expect.not.stringContaining(text),
    );
  });
});

test('an omitted medication opens for editing in the chosen section', async () => {
  await renderNoteEditor({
    note: { omittedMedications: [{ text: 'aspirin', segmentIds: ['answer'] }] },
  });

  await pressButton('Add: aspirin');
  await pressButton('Situation');

  expect(
    await screen.findByDisplayValue(`${CITED_STATEMENT.text}\naspirin`),
  ).toBeOnTheScreen();
});
