// The API has ISO 8601 times and optional fields. The app has epoch
// milliseconds, which compare correctly, and a value for every field.
const TIME_FIELDS = new Set([
  'baseUpdatedAt',
  'createdAt',
  'draftedAt',
  'endedAt',
  'lastSeenAt',
  'startedAt',
  'updatedAt',
]);

function convertFields(row, fields, convertTime) {
  const convertedRow = {};
  for (const field of fields) {
    const value = row[field];
    const isTime =
      TIME_FIELDS.has(field) && value !== null && value !== undefined;
    convertedRow[field] = isTime ? convertTime(value) : value;
  }
  return convertedRow;
}

/** Keeps the non-null fields that `schema` declares, so local fields stay on the device. */
export function encodeRow(row, schema) {
  const fields = Object.keys(schema.shape).filter(field => row[field] !== null);
  return convertFields(row, fields, timeMs => new Date(timeMs).toISOString());
}

export function decodeRow(row) {
  return convertFields(row, Object.keys(row), Date.parse);
}

export function decodeEncounter(encounter) {
  return {
    reason: null,
    endedAt: null,
    admissionId: null,
    failedChunkCount: 0,
    ...decodeRow(encounter),
  };
}

export function decodeNote(note) {
  return {
    modelRequestId: null,
    sourceEncounterIds: [],
    omittedMedications: [],
    ...decodeRow(note),
    sections: note.sections.map(
      ({ heading, body, statements = [], unsupportedStatements = [] }) => ({
        heading,
        body,
        statements,
        unsupportedStatements,
      }),
    ),
  };
}
