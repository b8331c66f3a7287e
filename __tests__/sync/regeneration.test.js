import { getNote } from '@database/noteRepository';

import {
  recordAndRequestDraft,
  requestDraft,
  waitForDraft,
  waitForFailure,
} from '../support/sync/draftActions';
import { interceptNextCall } from '../support/sync/interceptors';
import { typeNoteBody } from '../support/sync/localActions';
import { setUpTestAccount } from '../support/sync/setUpTestAccount';

const fixture = setUpTestAccount();

afterEach(() => fixture.server.configureDrafter({}));

describe('a regeneration', () => {
  async function draftAndEditNote() {
    const { phone } = fixture;
    const { id } = await waitForDraft(
      phone,
      await recordAndRequestDraft(fixture.phone),
    );
    phone.network.setOnline(false);
    await typeNoteBody(phone.database, id, 'Typed before.');
    return getNote(phone.database, id);
  }

  function regenerateNote({ encounterId, updatedAt }) {
    return requestDraft(fixture.phone, encounterId, {
      language: 'es',
      baseUpdatedAt: updatedAt,
    });
  }

  test('replaces the edited text that the clinician confirmed', async () => {
    const note = await draftAndEditNote();

    await regenerateNote(note);

    expect(await waitForDraft(fixture.phone, note.encounterId)).toMatchObject({
      language: 'es',
      replacedSections: null,
    });
  });

  test('keeps the previous text when it fails', async () => {
    const { phone, server } = fixture;
    const note = await draftAndEditNote();
    await server.configureDrafter({ isFailing: true });

    await regenerateNote(note);
    await waitForFailure(phone, note.encounterId);

    expect(await getNote(phone.database, note.id)).toEqual(note);
  });

  test('does not replace text typed while the job ran', async () => {
    const { phone, account } = fixture;
    const note = await draftAndEditNote();
    interceptNextCall(phone, 'draftNote', async ({ send }) => {
      const reply = await send();
      await typeNoteBody(phone.database, note.id, 'Typed meanwhile.');
      return reply;
    });

    await regenerateNote(note);
    await waitForDraft(phone, note.encounterId);

    await phone.sync();
    const { notes } = await account.readServerRows();
    expect(notes).toMatchObject([{ sections: [{ body: 'Typed meanwhile.' }] }]);
  });
});
