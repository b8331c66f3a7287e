-- Its one id is in this database's Redis keys, so that deployments can share a Redis, and in
-- its cursors, so that a restore from backup can invalidate them.
CREATE TABLE deployment (
    id text PRIMARY KEY DEFAULT gen_random_uuid()::text
);
INSERT INTO deployment DEFAULT VALUES;

CREATE TABLE users (
    id text COLLATE "C" PRIMARY KEY DEFAULT gen_random_uuid()::text,
    email text NOT NULL UNIQUE,
    display_name text NOT NULL DEFAULT '',
    credential text NOT NULL DEFAULT 'other',
    default_setting text NOT NULL DEFAULT 'clinic',
    spoken_languages text[] NOT NULL DEFAULT '{en}',
    output_language text NOT NULL DEFAULT 'en',
    auto_delete_audio boolean NOT NULL DEFAULT true,
    created_at timestamptz NOT NULL,
    -- The last revision given to one of the user's rows or tombstones. It is
    -- incremented under this row's lock, so revision order is commit order.
    revision bigint NOT NULL DEFAULT 0
);

-- Lets a device with an old token learn that it must wipe its data.
CREATE TABLE account_deletions (
    user_id_hash bytea PRIMARY KEY
);

CREATE TABLE sessions (
    id text COLLATE "C" PRIMARY KEY DEFAULT gen_random_uuid()::text,
    user_id text COLLATE "C" NOT NULL REFERENCES users ON DELETE CASCADE,
    device_name text NOT NULL,
    created_at timestamptz NOT NULL,
    last_seen_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE sign_in_codes (
    email_hash bytea PRIMARY KEY,
    code_hash bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);

-- These counters are not in Redis, so that sign-in works while Redis is down.
CREATE TABLE rate_limit_windows (
    subject_hash bytea NOT NULL,
    limit_name text NOT NULL,
    request_count integer NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (subject_hash, limit_name)
);

-- While most users have few rows, the planner serves a lookup by id from any index that
-- starts with user_id, and so reads all the rows of a user who has many. The indexes below
-- leave it no such choice: they start with another column, or are partial so that only a
-- query on revision can use them.

CREATE TABLE encounters (
    user_id text COLLATE "C" NOT NULL REFERENCES users ON DELETE CASCADE,
    id text COLLATE "C" NOT NULL,
    patient_label text NOT NULL,
    setting text NOT NULL,
    reason text,
    spoken_languages text[] NOT NULL,
    status text NOT NULL,
    started_at timestamptz NOT NULL,
    ended_at timestamptz,
    duration_sec integer NOT NULL,
    admission_id text COLLATE "C",
    failed_chunk_count integer NOT NULL DEFAULT 0,
    updated_at timestamptz NOT NULL,
    revision bigint NOT NULL,
    PRIMARY KEY (user_id, id)
);
CREATE INDEX encounters_by_revision ON encounters (user_id, revision) WHERE revision IS NOT NULL;
CREATE INDEX encounters_by_admission ON encounters (user_id, admission_id)
    WHERE admission_id IS NOT NULL;

CREATE TABLE segments (
    user_id text COLLATE "C" NOT NULL,
    id text COLLATE "C" NOT NULL,
    encounter_id text COLLATE "C" NOT NULL,
    segment_index integer NOT NULL,
    start_ms integer NOT NULL,
    end_ms integer NOT NULL,
    speaker text NOT NULL,
    language text NOT NULL,
    text text NOT NULL,
    source text NOT NULL,
    updated_at timestamptz NOT NULL,
    revision bigint NOT NULL,
    PRIMARY KEY (id, user_id),
    FOREIGN KEY (user_id, encounter_id) REFERENCES encounters ON DELETE CASCADE
);
CREATE INDEX segments_by_revision ON segments (user_id, revision) WHERE revision IS NOT NULL;
CREATE INDEX segments_by_encounter ON segments (encounter_id, user_id);

CREATE TABLE notes (
    user_id text COLLATE "C" NOT NULL,
    id text COLLATE "C" NOT NULL,
    encounter_id text COLLATE "C" NOT NULL,
    type text NOT NULL,
    language text NOT NULL,
    sections jsonb NOT NULL,
    status text NOT NULL,
    version integer NOT NULL,
    model_request_id text,
    drafted_at timestamptz,
    source_encounter_ids text[],
    transcript_version text,
    reading_grade double precision,
    omitted_medications jsonb,
    updated_at timestamptz NOT NULL,
    revision bigint NOT NULL,
    -- Lets a pull size its page without reading the JSON.
    json_size_bytes integer NOT NULL GENERATED ALWAYS AS (
        octet_length(sections::text) + coalesce(octet_length(omitted_medications::text), 0)
    ) STORED,
    PRIMARY KEY (id, user_id),
    FOREIGN KEY (user_id, encounter_id) REFERENCES encounters ON DELETE CASCADE
);
CREATE INDEX notes_by_revision ON notes (user_id, revision) WHERE revision IS NOT NULL;
CREATE INDEX notes_by_encounter ON notes (encounter_id, user_id);

CREATE TABLE tombstones (
    user_id text COLLATE "C" NOT NULL REFERENCES users ON DELETE CASCADE,
    entity text COLLATE "C" NOT NULL,
    id text COLLATE "C" NOT NULL,
    revision bigint NOT NULL,
    PRIMARY KEY (user_id, entity, id)
);
CREATE INDEX tombstones_by_revision ON tombstones (user_id, revision) WHERE revision IS NOT NULL;
