-- A row lives as long as its encounter, so that a requestId never runs twice. It holds no clinical text.
CREATE TABLE draft_requests (
    user_id text COLLATE "C" NOT NULL,
    id text COLLATE "C" NOT NULL,
    encounter_id text COLLATE "C" NOT NULL,
    note_type text NOT NULL,
    language text NOT NULL,
    time_zone text NOT NULL,
    base_updated_at timestamptz,
    -- The user's revision when the request arrived. A later tombstone of the note cancels the draft.
    requested_at_revision bigint NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    -- The running worker renews this. Once it has passed, another worker may claim the job.
    lease_expires_at timestamptz NOT NULL DEFAULT '-infinity',
    is_finished boolean NOT NULL DEFAULT false,
    error_code text NOT NULL DEFAULT '',
    error_message text NOT NULL DEFAULT '',
    -- No index starts with user_id, for the reason given in the first migration.
    PRIMARY KEY (id, user_id),
    FOREIGN KEY (user_id, encounter_id) REFERENCES encounters ON DELETE CASCADE
);
CREATE INDEX draft_requests_by_encounter ON draft_requests (encounter_id, user_id);
CREATE INDEX unfinished_draft_requests ON draft_requests (lease_expires_at) WHERE NOT is_finished;
