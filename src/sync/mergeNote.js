function containsText(note, otherNote) {
  return otherNote.sections.every(({ body }, index) =>
    note.sections[index]?.body.includes(body),
  );
}

/**
 * Returns the note to store when the server's row wins. Text typed on this
 * device is kept for Restore, unless the clinician agreed to replace it with
 * one of `draftRequests`.
 */
export function mergeNote(localNote, serverNote, draftRequests) {
  const note = {
    ...serverNote,
    isEditedHere: false,
    replacedSections: localNote?.replacedSections,
    replacedLanguage: localNote?.replacedLanguage,
  };
  const isRequestedHere = draftRequests.some(
    ({ requestId, baseUpdatedAt }) =>
      requestId === serverNote.modelRequestId &&
      baseUpdatedAt === localNote?.updatedAt,
  );
  if (!localNote?.isEditedHere || isRequestedHere) {
    return note;
  }
  if (containsText(serverNote, localNote)) {
    return { ...note, isEditedHere: true };
  }
  return {
    ...note,
    replacedSections: localNote.sections,
    replacedLanguage: localNote.language,
  };
}
