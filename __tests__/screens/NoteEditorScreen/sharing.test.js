import { screen, waitFor } from '@testing-library/react-native';
import { AI_BANNER, typeText } from '../../support/app/userActions';
import { pressButton } from '../../support/pressByRole';
import {
  CITED_STATEMENT,
  renderNoteEditor,
} from '../../support/renderEncounter';

let services;

async function copyNote() {
  await pressButton('Copy');
  await screen.findByText('Note copied');
  return services.clipboard.setText.mock.lastCall[0];
}

async function sharePdf() {
  await pressButton('Share');
  await pressButton(/^PDF/);
  await waitFor(() => expect(services.shareSheet.shareFile).toHaveBeenCalled());
  return services.shareSheet.shareFile.mock.lastCall[0].filePath;
}

beforeEach(async () => {
  services = await renderNoteEditor();
});

test('copies a draft with the AI banner', async () => {
  expect(await copyNote()).toContain(AI_BANNER);
});

test('copies a final note without the AI banner', async () => {
  await pressButton('Finalize');
  await screen.findByText('Finalized');

  expect(await copyNote()).not.toContain(AI_BANNER);
});

test('copies the text of a field that is still open', async () => {
  await pressButton('Edit Situation');
  await typeText('Situation', "BP <140 & >90'; --");

  expect(await copyNote()).toContain("Situation:\nBP <140 & >90'; --");
});

test('shares plain text', async () => {
  await pressButton('Share');

  await pressButton(/^Plain text/);

  await waitFor(() =>
    expect(services.shareSheet.shareText).toHaveBeenCalledWith({
      title: 'Handoff note',
      text: expect.stringContaining(CITED_STATEMENT.text),
    }),
  );
});

test('shares the rendered PDF', async () => {
  const bytes = await services.fileSystem.readFile(await sharePdf());

  expect(new TextDecoder().decode(bytes)).toContain(CITED_STATEMENT.text);
});

test('removes a shared PDF on Finalize', async () => {
  const filePath = await sharePdf();

  await pressButton('Finalize');

  await waitFor(() =>
    expect(services.fileSystem.listFilePaths()).not.toContain(filePath),
  );
});
