import { listUnresolvedStatements } from './unresolvedStatements';

/** Returns every statement of `note`, supported or unresolved. */
export function listStatements(note) {
  return [
    ...note.sections.flatMap(section => section.statements ?? []),
    ...listUnresolvedStatements(note),
  ];
}

export function listCitedSegmentIds(note) {
  return [
    ...new Set(listStatements(note).flatMap(({ segmentIds }) => segmentIds)),
  ];
}

/** `sourceEncounterIds` is optional in the API; without it, a note has one source. */
export function listSourceEncounterIds(note) {
  return note.sourceEncounterIds?.length
    ? note.sourceEncounterIds
    : [note.encounterId];
}

/** Returns `{segmentId, segment, encounter, isDeleted}` for each citation of `statement`. */
export function listSources(statement, { citedSegments, sourceEncounters }) {
  return [...new Set(statement.segmentIds)].map(segmentId => {
    const segment = citedSegments.find(({ id }) => id === segmentId);
    const encounter = sourceEncounters.find(
      ({ id }) => id === segment?.encounterId,
    );
    return { segmentId, segment, encounter, isDeleted: !encounter };
  });
}
