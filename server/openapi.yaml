openapi: 3.0.3
info:
  title: Windrow API
  version: 1.0.0
  description: |
    Accounts, text sync and note drafting. No call accepts audio.
    Row ids are scoped to the token's user. A request body is at most 2 MiB
    after decompression. String lengths count Unicode code points.
security:
  - bearerAuth: []

paths:
  /auth/code:
    post:
      operationId: requestSignInCode
      summary: Mail a six-digit code that expires after 10 minutes.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeRequest' }
      responses:
        '204': { description: 'Accepted, whether or not the account exists.' }
        default: { $ref: '#/components/responses/ErrorReply' }
  /auth/verify:
    post:
      operationId: verifySignInCode
      summary: Exchange a code for a session token. A wrong or expired code gets 401.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInVerification' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInResult' }
        default: { $ref: '#/components/responses/ErrorReply' }
  /auth/refresh:
    post:
      operationId: refreshToken
      summary: Extend the current session to 30 days from now.
      responses:
        '200':
          description: A new token for the same session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RefreshedToken' }
        default: { $ref: '#/components/responses/ErrorReply' }

  /sessions:
    get:
      operationId: listSessions
      summary: List the signed-in devices.
      responses:
        '200':
          description: The user's unexpired sessions.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SessionList' }
        default: { $ref: '#/components/responses/ErrorReply' }
  /sessions/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    delete:
      operationId: revokeSession
      summary: End a session and its sockets. The id `current` names the caller's.
      responses:
        '204': { description: The session no longer exists. }
        default: { $ref: '#/components/responses/ErrorReply' }

  /me:
    get:
      operationId: getProfile
      summary: Read the signed-in user.
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/ErrorReply' }
    put:
      operationId: updateProfile
      summary: Replace the profile fields.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Profile' }
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/ErrorReply' }
    delete:
      operationId: deleteAccount
      summary: Delete the account and all of its rows.
      responses:
        '204': { description: The account no longer exists. }
        default: { $ref: '#/components/responses/ErrorReply' }

  /encounters/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    put:
      operationId: upsertEncounter
      summary: Store an encounter if its updatedAt is the newest. A deleted one gets 410.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Encounter' }
      responses:
        '200':
          description: The row that won.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Encounter' }
        default: { $ref: '#/components/responses/ErrorReply' }
    delete:
      operationId: deleteEncounter
      summary: Delete an encounter with its segments and notes. Repeatable.
      responses:
        '204': { description: The id has a tombstone. }
        default: { $ref: '#/components/responses/ErrorReply' }
  /encounters/{id}/segments:
    parameters:
      - $ref: '#/components/parameters/PathId'
    put:
      operationId: upsertSegments
      summary: Store a batch of one encounter's segments, or store none of them.
      description: |
        A gzip body is recognized by its first two bytes, with or without
        `Content-Encoding`, since Android removes that header. 404 when the
        encounter is unknown, 410 when it was deleted, and 400 when an id is
        repeated or belongs to another encounter.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SegmentBatch' }
      responses:
        '200':
          description: The parts of the upload that did not win.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SegmentBatchResult' }
        default: { $ref: '#/components/responses/ErrorReply' }
  /segments/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    put:
      operationId: upsertSegment
      summary: Store a segment if its updatedAt is the newest. A deleted one gets 410.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TranscriptSegment' }
      responses:
        '200':
          description: The row that won.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TranscriptSegment' }
        default: { $ref: '#/components/responses/ErrorReply' }
    delete:
      operationId: deleteSegment
      summary: Delete a segment. Repeatable.
      responses:
        '204': { description: The id has a tombstone. }
        default: { $ref: '#/components/responses/ErrorReply' }

  /notes/draft:
    post:
      operationId: draftNote
      summary: Draft a note and wait for it.
      description: |
        409 when a source encounter is not ready, 422 under 20 words, 502 or 504
        when the model fails, 503 when the job queue is down. 504 with code
        `draft_pending` means that the job is still running.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DraftRequest' }
      responses:
        '200':
          description: The new draft, or the stored note when it does not match baseUpdatedAt.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Note' }
        default: { $ref: '#/components/responses/ErrorReply' }
  /notes/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    put:
      operationId: upsertNote
      summary: Store a note if its updatedAt is the newest. A deleted one gets 410.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Note' }
      responses:
        '200':
          description: The row that won.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Note' }
        default: { $ref: '#/components/responses/ErrorReply' }
    delete:
      operationId: deleteNote
      summary: Delete a note. Repeatable.
      responses:
        '204': { description: The id has a tombstone. }
        default: { $ref: '#/components/responses/ErrorReply' }

  /sync:
    get:
      operationId: pullChanges
      summary: Read one page of the changes after a cursor, in commit order.
      parameters:
        - name: since
          in: query
          description: The previous page's cursor. Omit it, or leave it empty, to read everything.
          allowEmptyValue: true
          schema: { type: string, maxLength: 64 }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SyncPage' }
        default: { $ref: '#/components/responses/ErrorReply' }
  /events:
    get:
      operationId: streamEvents
      summary: Open a WebSocket that sends the user's cursor at once, and whenever it moves.
      description: |
        The server pings every 30 seconds. It closes with code 4401 when the
        session ends, and with 1001 when it shuts down.
      responses:
        '101':
          description: Each message is one JSON value of this schema.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CursorEvent' }
        default: { $ref: '#/components/responses/ErrorReply' }

  /speech-models:
    get:
      operationId: listSpeechModels
      summary: Read the manifest of the speech models that the operator imported.
      responses:
        '200':
          description: The manifest.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SpeechModelManifest' }
        default: { $ref: '#/components/responses/ErrorReply' }
  /speech-models/{id}/files/{name}:
    parameters:
      - $ref: '#/components/parameters/PathId'
      - name: name
        in: path
        required: true
        schema: { $ref: '#/components/schemas/FileName' }
    get:
      operationId: downloadSpeechModelFile
      summary: Download one file of a speech model. Accepts `Range`.
      responses:
        '200':
          description: The whole file.
          content:
            application/octet-stream:
              schema: { type: string, format: binary }
        '206':
          description: The requested range.
          content:
            application/octet-stream:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/ErrorReply' }

  /healthz:
    get:
      operationId: checkLiveness
      security: []
      responses:
        '200': { description: The process is serving. }
  /readyz:
    get:
      operationId: checkReadiness
      security: []
      responses:
        '200': { description: The instance can serve sync. }
        default: { $ref: '#/components/responses/ErrorReply' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    PathId:
      name: id
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }

  responses:
    ErrorReply:
      description: The call failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }

  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message:
          type: string
          description: For developers. It names the field, and never quotes clinical text.
    ErrorCode:
      type: string
      enum:
        - invalid_request # 400
        - unauthorized # 401
        - invalid_code # 401
        - account_deleted # 401
        - not_found # 404
        - encounter_not_ready # 409
        - deleted # 410
        - payload_too_large # 413
        - transcript_too_short # 422
        - rate_limited # 429, with Retry-After
        - internal # 500
        - model_failed # 502; the job failed
        - queue_unavailable # 503
        - mail_unavailable # 503
        - database_unavailable # 503
        - model_timeout # 504; the job failed
        - draft_pending # 504; the job is still running

    Id:
      type: string
      pattern: '^[A-Za-z0-9_-]{1,128}$'
    FileName:
      type: string
      pattern: '^[A-Za-z0-9][A-Za-z0-9._-]{0,127}$'
    LanguageTag:
      type: string
      description: A BCP 47 tag in any case. Replies use the canonical case.
      pattern: '^[A-Za-z]{2,3}([-_][A-Za-z0-9]{1,8}){0,4}$'
    SpokenLanguages:
      type: array
      minItems: 1
      maxItems: 4
      items: { $ref: '#/components/schemas/LanguageTag' }
    Setting:
      type: string
      enum: [hospital, clinic]
    Credential:
      type: string
      enum: [MD, DO, NP, PA, RN, other]

    SignInCodeRequest:
      type: object
      required: [email]
      properties:
        email:
          type: string
          description: Trimmed and lower-cased by the server.
          maxLength: 320
    SignInVerification:
      type: object
      required: [email, code]
      properties:
        email: { type: string, maxLength: 320 }
        code:
          type: string
          description: Six digits. Spaces and hyphens are ignored.
          maxLength: 32
        deviceName: { type: string, maxLength: 100 }
    SignInResult:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    RefreshedToken:
      type: object
      required: [token]
      properties:
        token: { type: string }
    Session:
      type: object
      required: [id, deviceName, createdAt, lastSeenAt, current]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        deviceName: { type: string }
        createdAt: { type: string, format: date-time }
        lastSeenAt: { type: string, format: date-time }
        current: { type: boolean }
    SessionList:
      type: object
      required: [sessions]
      properties:
        sessions:
          type: array
          items: { $ref: '#/components/schemas/Session' }

    Profile:
      type: object
      required: [displayName, credential, defaultSetting, spokenLanguages, outputLanguage]
      properties:
        displayName: { type: string, minLength: 1, maxLength: 100 }
        credential: { $ref: '#/components/schemas/Credential' }
        defaultSetting: { $ref: '#/components/schemas/Setting' }
        spokenLanguages: { $ref: '#/components/schemas/SpokenLanguages' }
        outputLanguage: { $ref: '#/components/schemas/LanguageTag' }
        autoDeleteAudio:
          type: boolean
          description: Unchanged when omitted. True for a new account.
    User:
      type: object
      required: [id, email, displayName, credential, defaultSetting, spokenLanguages, outputLanguage, autoDeleteAudio, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        email: { type: string }
        displayName:
          type: string
          description: Empty until profile setup.
        credential: { $ref: '#/components/schemas/Credential' }
        defaultSetting: { $ref: '#/components/schemas/Setting' }
        spokenLanguages: { $ref: '#/components/schemas/SpokenLanguages' }
        outputLanguage: { $ref: '#/components/schemas/LanguageTag' }
        autoDeleteAudio: { type: boolean }
        createdAt: { type: string, format: date-time }

    EncounterStatus:
      type: string
      description: The value `deleted` stays on the phone, which sends DELETE instead.
      enum: [recording, paused, captured, transcribing, ready, deleted]
    Encounter:
      type: object
      description: Its id has at most 100 characters, because its notes' ids extend it.
      required: [id, patientLabel, setting, spokenLanguages, status, startedAt, durationSec, updatedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        userId:
          type: string
          description: Set from the token. Ignored in a request.
        patientLabel:
          type: string
          description: 1 to 60 code points after trimming and NFC normalization.
          minLength: 1
        setting: { $ref: '#/components/schemas/Setting' }
        reason: { type: string, nullable: true, maxLength: 500 }
        spokenLanguages: { $ref: '#/components/schemas/SpokenLanguages' }
        status: { $ref: '#/components/schemas/EncounterStatus' }
        startedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time, nullable: true }
        durationSec: { type: integer, minimum: 0, maximum: 2147483647 }
        admissionId:
          type: string
          nullable: true
          description: Shared by the encounters of one hospital stay.
          pattern: '^[A-Za-z0-9_-]{1,128}$'
        failedChunkCount: { type: integer, minimum: 0, maximum: 2147483647 }
        updatedAt: { type: string, format: date-time }

    Speaker:
      type: string
      enum: [clinician, patient, other]
    SegmentSource:
      type: string
      enum: [onDevice, edited, typed]
    TranscriptSegment:
      type: object
      description: An encounter holds at most 10,000 segments, ordered by startMs, index and id.
      required: [id, encounterId, index, startMs, endMs, speaker, language, text, source, updatedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        encounterId: { $ref: '#/components/schemas/Id' }
        index: { type: integer, minimum: 0, maximum: 2147483647 }
        startMs: { type: integer, minimum: 0, maximum: 2147483647 }
        endMs: { type: integer, minimum: 0, maximum: 2147483647 }
        speaker: { $ref: '#/components/schemas/Speaker' }
        language: { $ref: '#/components/schemas/LanguageTag' }
        text: { type: string, maxLength: 4000 }
        source: { $ref: '#/components/schemas/SegmentSource' }
        updatedAt: { type: string, format: date-time }
    SegmentBatch:
      type: object
      required: [segments]
      properties:
        segments:
          type: array
          maxItems: 500
          items: { $ref: '#/components/schemas/TranscriptSegment' }
    SegmentBatchResult:
      type: object
      required: [segments, deletedIds]
      properties:
        segments:
          type: array
          description: The stored rows that beat the upload and differ from it.
          items: { $ref: '#/components/schemas/TranscriptSegment' }
        deletedIds:
          type: array
          description: The uploaded ids that have a tombstone.
          items: { $ref: '#/components/schemas/Id' }

    NoteType:
      type: string
      enum: [discharge, afterVisit, handoff, progress]
    NoteStatus:
      type: string
      description: The server stores only `draft` and `final`. The other values stay on the phone.
      enum: [queued, drafting, draft, final, failed]
    Statement:
      type: object
      required: [text, segmentIds]
      properties:
        text: { type: string, maxLength: 4000 }
        segmentIds:
          type: array
          items: { $ref: '#/components/schemas/Id' }
        reviewText:
          type: string
          description: The statement in the clinician's language.
          maxLength: 4000
        reason:
          type: string
          description: |
            Why the statement is unsupported: citation, number, dose, unit,
            frequency, medication, laterality, negation, superseded,
            translation, entailment or length.
          maxLength: 200
    Section:
      type: object
      required: [heading, body]
      properties:
        heading: { type: string, maxLength: 200 }
        body:
          type: string
          description: As drafted, the text of each of `statements`, one per line.
          maxLength: 20000
        statements:
          type: array
          items: { $ref: '#/components/schemas/Statement' }
        unsupportedStatements:
          type: array
          items: { $ref: '#/components/schemas/Statement' }
    Note:
      type: object
      description: Its id is `<encounterId>-<type>`.
      required: [id, encounterId, type, language, sections, status, version, updatedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        encounterId: { $ref: '#/components/schemas/Id' }
        type: { $ref: '#/components/schemas/NoteType' }
        language: { $ref: '#/components/schemas/LanguageTag' }
        sections:
          type: array
          maxItems: 20
          items: { $ref: '#/components/schemas/Section' }
        status: { $ref: '#/components/schemas/NoteStatus' }
        errorMessage: { type: string, nullable: true, maxLength: 500 }
        version: { type: integer, minimum: 1, maximum: 2147483647 }
        modelRequestId: { type: string, nullable: true, maxLength: 128 }
        draftedAt: { type: string, format: date-time, nullable: true }
        sourceEncounterIds:
          type: array
          description: The encounters that the draft was made from, oldest first.
          items: { $ref: '#/components/schemas/Id' }
        transcriptVersion:
          type: string
          nullable: true
          description: |
            `<count>:<sum>` when drafted: the count of the source encounters'
            segments, and the sum of their updatedAt in epoch milliseconds.
          maxLength: 128
        readingGrade: { type: number, format: double, nullable: true }
        omittedMedications:
          type: array
          description: Medications that were spoken but are absent from the note.
          items: { $ref: '#/components/schemas/Statement' }
        updatedAt: { type: string, format: date-time }
    DraftRequest:
      type: object
      required: [encounterId, type, language]
      properties:
        encounterId: { $ref: '#/components/schemas/Id' }
        type: { $ref: '#/components/schemas/NoteType' }
        language: { $ref: '#/components/schemas/LanguageTag' }
        requestId: { $ref: '#/components/schemas/Id' }
        baseUpdatedAt:
          type: string
          format: date-time
          nullable: true
          description: The updatedAt of the note that the clinician agreed to replace.
        timeZone:
          type: string
          description: The IANA zone in which the visits are dated. UTC when omitted.
          maxLength: 64

    Entity:
      type: string
      enum: [encounter, segment, note]
    Deletion:
      type: object
      description: An encounter's deletion also covers its segments and notes.
      required: [entity, id]
      properties:
        entity: { $ref: '#/components/schemas/Entity' }
        id: { $ref: '#/components/schemas/Id' }
    SyncPage:
      type: object
      required: [encounters, segments, notes, deletions, cursor, hasMore]
      properties:
        encounters:
          type: array
          items: { $ref: '#/components/schemas/Encounter' }
        segments:
          type: array
          items: { $ref: '#/components/schemas/TranscriptSegment' }
        notes:
          type: array
          items: { $ref: '#/components/schemas/Note' }
        deletions:
          type: array
          items: { $ref: '#/components/schemas/Deletion' }
        cursor: { type: string }
        hasMore: { type: boolean }
        isReset:
          type: boolean
          description: |
            True when `since` predates a restore from backup, and otherwise absent.
            The page then starts from the beginning. The server may have lost
            changes that it acknowledged, so the device should upload all of its rows.
    CursorEvent:
      type: object
      required: [cursor]
      properties:
        cursor: { type: string }

    SpeechModelFile:
      type: object
      required: [name, sizeBytes, sha256]
      properties:
        name: { $ref: '#/components/schemas/FileName' }
        sizeBytes: { type: integer, minimum: 1 }
        sha256: { type: string, pattern: '^[0-9a-f]{64}$' }
    SpeechModel:
      type: object
      required: [id, modelType, languages, files]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        modelType:
          type: string
          description: The sherpa-onnx model family, such as moonshine, nemo_transducer or whisper.
        languages:
          type: array
          minItems: 1
          items: { $ref: '#/components/schemas/LanguageTag' }
        files:
          type: array
          minItems: 1
          items: { $ref: '#/components/schemas/SpeechModelFile' }
    SpeechModelManifest:
      type: object
      required: [models]
      properties:
        models:
          type: array
          items: { $ref: '#/components/schemas/SpeechModel' }
