-- Rows as schema version 1 stored them. Never edit this file: every later migration
-- must keep them readable as schema_version_1_pull.json.
INSERT INTO users (id, email, display_name, credential, default_setting, spoken_languages, output_language,
                   auto_delete_audio, created_at, revision)
VALUES ('user-1', 'lee@example.org', 'Dr. Lee', 'DO', 'hospital', '{en,es}', 'es', false, '2026-03-01T08:00:00Z', 6);

INSERT INTO encounters (user_id, id, patient_label, setting, spoken_languages, status, started_at, duration_sec,
                        updated_at, revision)
VALUES ('user-1', 'without-admission', 'J.D. room 4', 'hospital', '{en}', 'ready', '2026-03-02T10:00:00Z', 120,
        '2026-03-02T10:02:00.001Z', 1);

INSERT INTO encounters (user_id, id, patient_label, setting, reason, spoken_languages, status, started_at, ended_at,
                        duration_sec, admission_id, failed_chunk_count, updated_at, revision)
VALUES ('user-1', 'with-admission', 'M.Á. cama 2', 'hospital', 'Neumonía', '{es-MX,en}', 'ready',
        '2026-03-03T09:00:00Z', '2026-03-03T09:05:00Z', 300, 'with-admission', 1, '2026-03-03T09:05:30Z', 2);

INSERT INTO segments (user_id, id, encounter_id, segment_index, start_ms, end_ms, speaker, language, text, source,
                      updated_at, revision)
VALUES ('user-1', 'segment-1', 'without-admission', 0, 500, 4200, 'clinician', 'en',
        'Take lisinopril ten milligrams with your metformin.', 'onDevice', '2026-03-02T10:00:30Z', 3);

INSERT INTO notes (user_id, id, encounter_id, type, language, sections, status, version, model_request_id, drafted_at,
                   source_encounter_ids, transcript_version, reading_grade, omitted_medications, updated_at, revision)
VALUES ('user-1', 'without-admission-afterVisit', 'without-admission', 'afterVisit', 'es',
        '[{
            "heading": "Sus medicinas",
            "body": "Tome lisinopril 10 mg.",
            "statements": [{"text": "Tome lisinopril 10 mg.", "segmentIds": ["segment-1"], "reviewText": "Take lisinopril 10 mg."}],
            "unsupportedStatements": [{"text": "Tome aspirina.", "segmentIds": [], "reason": "citation"}]
        }]',
        'final', 2, 'request-1', '2026-03-02T10:03:00Z', '{without-admission}', '1:1772445630000', 5.5,
        '[{"text": "metformin", "segmentIds": ["segment-1"]}]', '2026-03-02T10:04:00Z', 4);

INSERT INTO tombstones (user_id, entity, id, revision) VALUES ('user-1', 'segment', 'segment-2', 6);
