// Times are epoch milliseconds and lists are JSON. There are no foreign keys,
// because a pull can deliver a child row one page before its encounter.
export const createTables = [
  `CREATE TABLE users (
    id TEXT PRIMARY KEY NOT NULL,
    email TEXT NOT NULL,
    display_name TEXT NOT NULL,
    credential TEXT NOT NULL,
    default_setting TEXT NOT NULL,
    spoken_languages TEXT NOT NULL,
    output_language TEXT NOT NULL,
    auto_delete_audio INTEGER NOT NULL,
    created_at INTEGER NOT NULL
  )`,

  `CREATE TABLE encounters (
    id TEXT PRIMARY KEY NOT NULL,
    user_id TEXT,
    patient_label TEXT NOT NULL,
    setting TEXT NOT NULL,
    reason TEXT,
    spoken_languages TEXT NOT NULL,
    status TEXT NOT NULL,
    started_at INTEGER NOT NULL,
    ended_at INTEGER,
    duration_sec INTEGER NOT NULL,
    admission_id TEXT,
    failed_chunk_count INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    search_text TEXT NOT NULL,
    is_recorded_here INTEGER NOT NULL,
    is_on_server INTEGER NOT NULL,
    next_segment_index INTEGER NOT NULL DEFAULT 0
  )`,
  'CREATE INDEX encounters_by_start ON encounters (started_at, id)',
  'CREATE INDEX encounters_by_setting ON encounters (setting, started_at, id)',
  'CREATE INDEX encounters_by_admission ON encounters (admission_id, started_at, id)',
  'CREATE INDEX encounters_by_status ON encounters (status)',

  `CREATE TABLE audio_chunks (
    id TEXT PRIMARY KEY NOT NULL,
    encounter_id TEXT NOT NULL,
    chunk_index INTEGER NOT NULL,
    file_path TEXT NOT NULL,
    duration_sec REAL NOT NULL DEFAULT 0,
    transcribed INTEGER NOT NULL DEFAULT 0,
    language TEXT NOT NULL,
    start_sample INTEGER NOT NULL,
    attempt_count INTEGER NOT NULL DEFAULT 0,
    is_closed INTEGER NOT NULL DEFAULT 0
  )`,
  'CREATE INDEX audio_chunks_by_encounter ON audio_chunks (encounter_id, chunk_index)',
  'CREATE INDEX audio_chunks_by_transcribed ON audio_chunks (transcribed)',

  `CREATE TABLE segments (
    id TEXT PRIMARY KEY NOT NULL,
    encounter_id TEXT NOT NULL,
    "index" INTEGER NOT NULL,
    start_ms INTEGER NOT NULL,
    end_ms INTEGER NOT NULL,
    speaker TEXT NOT NULL,
    language TEXT NOT NULL,
    text TEXT NOT NULL,
    source TEXT NOT NULL,
    updated_at INTEGER NOT NULL
  )`,
  'CREATE INDEX segments_by_encounter ON segments (encounter_id, start_ms, "index", id)',

  `CREATE TABLE notes (
    id TEXT PRIMARY KEY NOT NULL,
    encounter_id TEXT NOT NULL,
    type TEXT NOT NULL,
    language TEXT NOT NULL,
    sections TEXT NOT NULL,
    status TEXT NOT NULL,
    version INTEGER NOT NULL,
    model_request_id TEXT,
    drafted_at INTEGER,
    source_encounter_ids TEXT NOT NULL,
    transcript_version TEXT,
    reading_grade REAL,
    omitted_medications TEXT NOT NULL,
    updated_at INTEGER NOT NULL,
    is_edited_here INTEGER NOT NULL,
    replaced_sections TEXT,
    replaced_language TEXT
  )`,
  'CREATE INDEX notes_by_encounter ON notes (encounter_id)',

  `CREATE TABLE draft_requests (
    note_id TEXT PRIMARY KEY NOT NULL,
    encounter_id TEXT NOT NULL,
    type TEXT NOT NULL,
    language TEXT NOT NULL,
    request_id TEXT NOT NULL,
    base_updated_at INTEGER,
    status TEXT NOT NULL,
    error_code TEXT
  )`,

  `CREATE TABLE sync_ops (
    id TEXT PRIMARY KEY NOT NULL DEFAULT (hex(randomblob(12))),
    entity TEXT NOT NULL,
    entity_id TEXT NOT NULL,
    encounter_id TEXT,
    op TEXT NOT NULL,
    attempts INTEGER NOT NULL DEFAULT 0,
    last_error TEXT,
    is_rejected INTEGER NOT NULL DEFAULT 0,
    UNIQUE (entity, entity_id)
  )`,
  'CREATE INDEX sync_ops_by_encounter ON sync_ops (encounter_id, is_rejected, attempts)',

  `CREATE TABLE tombstones (
    entity TEXT NOT NULL,
    entity_id TEXT NOT NULL,
    PRIMARY KEY (entity, entity_id)
  )`,

  `CREATE TABLE sync_state (
    cursor TEXT NOT NULL,
    is_restored INTEGER NOT NULL
  )`,
  "INSERT INTO sync_state (cursor, is_restored) VALUES ('', 0)",
];
