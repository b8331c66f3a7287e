export type ClientOptions = {
    baseUrl: `${string}://${string}` | (string & {});
};
export type Error = {
    code: ErrorCode;
    /**
     * For developers. It names the field, and never quotes clinical text.
     */
    message: string;
};
export type ErrorCode = 'invalid_request' | 'unauthorized' | 'invalid_code' | 'account_deleted' | 'not_found' | 'encounter_not_ready' | 'deleted' | 'payload_too_large' | 'transcript_too_short' | 'rate_limited' | 'internal' | 'model_failed' | 'queue_unavailable' | 'mail_unavailable' | 'database_unavailable' | 'model_timeout' | 'draft_pending';
export type Id = string;
export type FileName = string;
/**
 * A BCP 47 tag in any case. Replies use the canonical case.
 */
export type LanguageTag = string;
export type SpokenLanguages = Array<LanguageTag>;
export type Setting = 'hospital' | 'clinic';
export type Credential = 'MD' | 'DO' | 'NP' | 'PA' | 'RN' | 'other';
export type SignInCodeRequest = {
    /**
     * Trimmed and lower-cased by the server.
     */
    email: string;
};
export type SignInVerification = {
    email: string;
    /**
     * Six digits. Spaces and hyphens are ignored.
     */
    code: string;
    deviceName?: string;
};
export type SignInResult = {
    token: string;
    user: User;
};
export type RefreshedToken = {
    token: string;
};
export type Session = {
    id: Id;
    deviceName: string;
    createdAt: string;
    lastSeenAt: string;
    current: boolean;
};
export type SessionList = {
    sessions: Array<Session>;
};
export type Profile = {
    displayName: string;
    credential: Credential;
    defaultSetting: Setting;
    spokenLanguages: SpokenLanguages;
    outputLanguage: LanguageTag;
    /**
     * Unchanged when omitted. True for a new account.
     */
    autoDeleteAudio?: boolean;
};
export type User = {
    id: Id;
    email: string;
    /**
     * Empty until profile setup.
     */
    displayName: string;
    credential: Credential;
    defaultSetting: Setting;
    spokenLanguages: SpokenLanguages;
    outputLanguage: LanguageTag;
    autoDeleteAudio: boolean;
    createdAt: string;
};
/**
 * The value `deleted` stays on the phone, which sends DELETE instead.
 */
export type EncounterStatus = 'recording' | 'paused' | 'captured' | 'transcribing' | 'ready' | 'deleted';
/**
 * Its id has at most 100 characters, because its notes' ids extend it.
 */
export type Encounter = {
    id: Id;
    /**
     * Set from the token. Ignored in a request.
     */
    userId?: string;
    /**
     * 1 to 60 code points after trimming and NFC normalization.
     */
    patientLabel: string;
    setting: Setting;
    reason?: string | null;
    spokenLanguages: SpokenLanguages;
    status: EncounterStatus;
    startedAt: string;
    endedAt?: string | null;
    durationSec: number;
    /**
     * Shared by the encounters of one hospital stay.
     */
    admissionId?: string | null;
    failedChunkCount?: number;
    updatedAt: string;
};
export type Speaker = 'clinician' | 'patient' | 'other';
export type SegmentSource = 'onDevice' | 'edited' | 'typed';
/**
 * An encounter holds at most 10,000 segments, ordered by startMs, index and id.
 */
export type TranscriptSegment = {
    id: Id;
    encounterId: Id;
    index: number;
    startMs: number;
    endMs: number;
    speaker: Speaker;
    language: LanguageTag;
    text: string;
    source: SegmentSource;
    updatedAt: string;
};
export type SegmentBatch = {
    segments: Array<TranscriptSegment>;
};
export type SegmentBatchResult = {
    /**
     * The stored rows that beat the upload and differ from it.
     */
    segments: Array<TranscriptSegment>;
    /**
     * The uploaded ids that have a tombstone.
     */
    deletedIds: Array<Id>;
};
export type NoteType = 'discharge' | 'afterVisit' | 'handoff' | 'progress';
/**
 * The server stores only `draft` and `final`. The other values stay on the phone.
 */
export type NoteStatus = 'queued' | 'drafting' | 'draft' | 'final' | 'failed';
export type Statement = {
    text: string;
    segmentIds: Array<Id>;
    /**
     * The statement in the clinician's language.
     */
    reviewText?: string;
    /**
     * Why the statement is unsupported: citation, number, dose, unit,
     * frequency, medication, laterality, negation, superseded,
     * translation, entailment or length.
     *
     */
    reason?: string;
};
export type Section = {
    heading: string;
    /**
     * As drafted, the text of each of `statements`, one per line.
     */
    body: string;
    statements?: Array<Statement>;
    unsupportedStatements?: Array<Statement>;
};
/**
 * Its id is `<encounterId>-<type>`.
 */
export type Note = {
    id: Id;
    encounterId: Id;
    type: NoteType;
    language: LanguageTag;
    sections: Array<Section>;
    status: NoteStatus;
    errorMessage?: string | null;
    version: number;
    modelRequestId?: string | null;
    draftedAt?: string | null;
    /**
     * The encounters that the draft was made from, oldest first.
     */
    sourceEncounterIds?: Array<Id>;
    /**
     * `<count>:<sum>` when drafted: the count of the source encounters'
     * segments, and the sum of their updatedAt in epoch milliseconds.
     *
     */
    transcriptVersion?: string | null;
    readingGrade?: number | null;
    /**
     * Medications that were spoken but are absent from the note.
     */
    omittedMedications?: Array<Statement>;
    updatedAt: string;
};
export type DraftRequest = {
    encounterId: Id;
    type: NoteType;
    language: LanguageTag;
    requestId?: Id;
    /**
     * The updatedAt of the note that the clinician agreed to replace.
     */
    baseUpdatedAt?: string | null;
    /**
     * The IANA zone in which the visits are dated. UTC when omitted.
     */
    timeZone?: string;
};
export type Entity = 'encounter' | 'segment' | 'note';
/**
 * An encounter's deletion also covers its segments and notes.
 */
export type Deletion = {
    entity: Entity;
    id: Id;
};
export type SyncPage = {
    encounters: Array<Encounter>;
    segments: Array<TranscriptSegment>;
    notes: Array<Note>;
    deletions: Array<Deletion>;
    cursor: string;
    hasMore: boolean;
    /**
     * True when `since` predates a restore from backup, and otherwise absent.
     * The page then starts from the beginning. The server may have lost
     * changes that it acknowledged, so the device should upload all of its rows.
     *
     */
    isReset?: boolean;
};
export type CursorEvent = {
    cursor: string;
};
export type SpeechModelFile = {
    name: FileName;
    sizeBytes: number;
    sha256: string;
};
export type SpeechModel = {
    id: Id;
    /**
     * The sherpa-onnx model family, such as moonshine, nemo_transducer or whisper.
     */
    modelType: string;
    languages: Array<LanguageTag>;
    files: Array<SpeechModelFile>;
};
export type SpeechModelManifest = {
    models: Array<SpeechModel>;
};
export type PathId = Id;
export type RequestSignInCodeData = {
    body: SignInCodeRequest;
    path?: never;
    query?: never;
    url: '/auth/code';
};
export type RequestSignInCodeErrors = {
    /**
     * The call failed.
     */
    default: Error;
};
export type RequestSignInCodeError = RequestSignInCodeErrors[keyof RequestSignInCodeErrors];
export type RequestSignInCodeResponses = {
    /**
     * Accepted, whether or not the account exists.
     */
    204: void;
};
export type RequestSignInCodeResponse = RequestSignInCodeResponses[keyof RequestSignInCodeResponses];
export type VerifySignInCodeData = {
    body: SignInVerification;
    path?: never;
    query?: never;
    url: '/auth/verify';
};
export type VerifySignInCodeErrors = {
    /**
     * The call failed.
     */
    default: Error;
};
export type VerifySignInCodeError = VerifySignInCodeErrors[keyof VerifySignInCodeErrors];
export type VerifySignInCodeResponses = {
    /**
     * The new session.
     */
    200: SignInResult;
};
export type VerifySignInCodeResponse = VerifySignInCodeResponses[keyof VerifySignInCodeResponses];
export type RefreshTokenData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/auth/refresh';
};
export type RefreshTokenErrors = {
    /**
     * The call failed.
     */
    default: Error;
};
export type RefreshTokenError = RefreshTokenErrors[keyof RefreshTokenErrors];
export type RefreshTokenResponses = {
    /**
     * A new token for the same session.
     */
    200: RefreshedToken;
};
export type RefreshTokenResponse = RefreshTokenResponses[keyof RefreshTokenResponses];
export type ListSessionsData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/sessions';
};
export type ListSessionsErrors = {
    /**
     * The call failed.
     */
    default: Error;
};
export type ListSessionsError = ListSessionsErrors[keyof ListSessionsErrors];
export type ListSessionsResponses = {
    /**
     * The user's unexpired sessions.
     */
    200: SessionList;
};
export type ListSessionsResponse = ListSessionsResponses[keyof ListSessionsResponses];
export type RevokeSessionData = {
    body?: never;
    path: {
        id: Id;
    };
    query?: never;
    url: '/sessions/{id}';
};
export type RevokeSessionErrors = {
    /**
     * The call failed.
     */
    default: Error;
};
export type RevokeSessionError = RevokeSessionErrors[keyof RevokeSessionErrors];
export type RevokeSessionResponses = {
    /**
     * The session no longer exists.
     */
    204: void;
};
export type RevokeSessionResponse = RevokeSessionResponses[keyof RevokeSessionResponses];
export type DeleteAccountData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me';
};
export type DeleteAccountErrors = {
    /**
     * The call failed.
     */
    default: Error;
};
export type DeleteAccountError = DeleteAccountErrors[keyof DeleteAccountErrors];
export type DeleteAccountResponses = {
    /**
     * The account no longer exists.
     */
    204: void;
};
export type DeleteAccountResponse = DeleteAccountResponses[keyof DeleteAccountResponses];
export type GetProfileData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me';
};
export type GetProfileErrors = {
    /**
     * The call failed.
     */
    default: Error;
};
export type GetProfileError = GetProfileErrors[keyof GetProfileErrors];
export type GetProfileResponses = {
    /**
     * The user.
     */
    200: User;
};
export type GetProfileResponse = GetProfileResponses[keyof GetProfileResponses];
export type UpdateProfileData = {
    body: Profile;
    path?: never;
    query?: never;
    url: '/me';
};
export type UpdateProfileErrors = {
    /**
     * The call failed.
     */
    default: Error;
};
export type UpdateProfileError = UpdateProfileErrors[keyof UpdateProfileErrors];
export type UpdateProfileResponses = {
    /**
     * The user.
     */
    200: User;
};
export type UpdateProfileResponse = UpdateProfileResponses[keyof UpdateProfileResponses];
export type DeleteEncounterData = {
    body?: never;
    path: {
        id: Id;
    };
    query?: never;
    url: '/encounters/{id}';
};
export type DeleteEncounterErrors = {
    /**
     * The call failed.
     */
    default: Error;
};
export type DeleteEncounterError = DeleteEncounterErrors[keyof DeleteEncounterErrors];
export type DeleteEncounterResponses = {
    /**
     * The id has a tombstone.
     */
    204: void;
};
export type DeleteEncounterResponse = DeleteEncounterResponses[keyof DeleteEncounterResponses];
export type UpsertEncounterData = {
    body: Encounter;
    path: {
        id: Id;
    };
    query?: never;
    url: '/encounters/{id}';
};
export type UpsertEncounterErrors = {
    /**
     * The call failed.
     */
    default: Error;
};
export type UpsertEncounterError = UpsertEncounterErrors[keyof UpsertEncounterErrors];
export type UpsertEncounterResponses = {
    /**
     * The row that won.
     */
    200: Encounter;
};
export type UpsertEncounterResponse = UpsertEncounterResponses[keyof UpsertEncounterResponses];
export type UpsertSegmentsData = {
    body: SegmentBatch;
    path: {
        id: Id;
    };
    query?: never;
    url: '/encounters/{id}/segments';
};
export type UpsertSegmentsErrors = {
    /**
     * The call failed.
     */
    default: Error;
};
export type UpsertSegmentsError = UpsertSegmentsErrors[keyof UpsertSegmentsErrors];
export type UpsertSegmentsResponses = {
    /**
     * The parts of the upload that did not win.
     */
    200: SegmentBatchResult;
};
export type UpsertSegmentsResponse = UpsertSegmentsResponses[keyof UpsertSegmentsResponses];
export type DeleteSegmentData = {
    body?: never;
    path: {
        id: Id;
    };
    query?: never;
    url: '/segments/{id}';
};
export type DeleteSegmentErrors = {
    /**
     * The call failed.
     */
    default: Error;
};
export type DeleteSegmentError = DeleteSegmentErrors[keyof DeleteSegmentErrors];
export type DeleteSegmentResponses = {
    /**
     * The id has a tombstone.
     */
    204: void;
};
export type DeleteSegmentResponse = DeleteSegmentResponses[keyof DeleteSegmentResponses];
export type UpsertSegmentData = {
    body: TranscriptSegment;
    path: {
        id: Id;
    };
    query?: never;
    url: '/segments/{id}';
};
export type UpsertSegmentErrors = {
    /**
     * The call failed.
     */
    default: Error;
};
export type UpsertSegmentError = UpsertSegmentErrors[keyof UpsertSegmentErrors];
export type UpsertSegmentResponses = {
    /**
     * The row that won.
     */
    200: TranscriptSegment;
};
export type UpsertSegmentResponse = UpsertSegmentResponses[keyof UpsertSegmentResponses];
export type DraftNoteData = {
    body: DraftRequest;
    path?: never;
    query?: never;
    url: '/notes/draft';
};
export type DraftNoteErrors = {
    /**
     * The call failed.
     */
    default: Error;
};
export type DraftNoteError = DraftNoteErrors[keyof DraftNoteErrors];
export type DraftNoteResponses = {
    /**
     * The new draft, or the stored note when it does not match baseUpdatedAt.
     */
    200: Note;
};
export type DraftNoteResponse = DraftNoteResponses[keyof DraftNoteResponses];
export type DeleteNoteData = {
    body?: never;
    path: {
        id: Id;
    };
    query?: never;
    url: '/notes/{id}';
};
export type DeleteNoteErrors = {
    /**
     * The call failed.
     */
    default: Error;
};
export type DeleteNoteError = DeleteNoteErrors[keyof DeleteNoteErrors];
export type DeleteNoteResponses = {
    /**
     * The id has a tombstone.
     */
    204: void;
};
export type DeleteNoteResponse = DeleteNoteResponses[keyof DeleteNoteResponses];
export type UpsertNoteData = {
    body: Note;
    path: {
        id: Id;
    };
    query?: never;
    url: '/notes/{id}';
};
export type UpsertNoteErrors = {
    /**
     * The call failed.
     */
    default: Error;
};
export type UpsertNoteError = UpsertNoteErrors[keyof UpsertNoteErrors];
export type UpsertNoteResponses = {
    /**
     * The row that won.
     */
    200: Note;
};
export type UpsertNoteResponse = UpsertNoteResponses[keyof UpsertNoteResponses];
export type PullChangesData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * The previous page's cursor. Omit it, or leave it empty, to read everything.
         */
        since?: string;
    };
    url: '/sync';
};
export type PullChangesErrors = {
    /**
     * The call failed.
     */
    default: Error;
};
export type PullChangesError = PullChangesErrors[keyof PullChangesErrors];
export type PullChangesResponses = {
    /**
     * One page.
     */
    200: SyncPage;
};
export type PullChangesResponse = PullChangesResponses[keyof PullChangesResponses];
export type StreamEventsData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/events';
};
export type StreamEventsErrors = {
    /**
     * The call failed.
     */
    default: Error;
};
export type StreamEventsError = StreamEventsErrors[keyof StreamEventsErrors];
export type StreamEventsResponses = {
    /**
     * The call failed.
     */
    default: Error;
};
export type StreamEventsResponse = StreamEventsResponses[keyof StreamEventsResponses];
export type ListSpeechModelsData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/speech-models';
};
export type ListSpeechModelsErrors = {
    /**
     * The call failed.
     */
    default: Error;
};
export type ListSpeechModelsError = ListSpeechModelsErrors[keyof ListSpeechModelsErrors];
export type ListSpeechModelsResponses = {
    /**
     * The manifest.
     */
    200: SpeechModelManifest;
};
export type ListSpeechModelsResponse = ListSpeechModelsResponses[keyof ListSpeechModelsResponses];
export type DownloadSpeechModelFileData = {
    body?: never;
    path: {
        id: Id;
        name: FileName;
    };
    query?: never;
    url: '/speech-models/{id}/files/{name}';
};
export type DownloadSpeechModelFileErrors = {
    /**
     * The call failed.
     */
    default: Error;
};
export type DownloadSpeechModelFileError = DownloadSpeechModelFileErrors[keyof DownloadSpeechModelFileErrors];
export type DownloadSpeechModelFileResponses = {
    /**
     * The whole file.
     */
    200: Blob | File;
    /**
     * The requested range.
     */
    206: Blob | File;
};
export type DownloadSpeechModelFileResponse = DownloadSpeechModelFileResponses[keyof DownloadSpeechModelFileResponses];
export type CheckLivenessData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/healthz';
};
export type CheckLivenessResponses = {
    /**
     * The process is serving.
     */
    200: unknown;
};
export type CheckReadinessData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/readyz';
};
export type CheckReadinessErrors = {
    /**
     * The call failed.
     */
    default: Error;
};
export type CheckReadinessError = CheckReadinessErrors[keyof CheckReadinessErrors];
export type CheckReadinessResponses = {
    /**
     * The instance can serve sync.
     */
    200: unknown;
};
