import { useTranslation } from 'react-i18next';
import { ApiError } from '@api/ApiError';
import { MIN_DRAFT_WORD_COUNT } from '@constants/limits';
import {
  listSourceEncounters,
  queueDraftRequest,
} from '@database/draftRequestRepository';
import { countTranscriptWords } from '@database/segmentRepository';
import { hasMissingAudio } from '@notes/noteNotices';
import { areEncountersReady } from '@notes/noteState';
import { useConfirm } from './useConfirm';
import { useRuntime } from './useRuntime';

/** An unfinished transcript can still grow, so the sync engine counts its words later. */
async function isTranscriptTooShort(database, encounters) {
  const encounterIds = encounters.map(({ id }) => id);
  return (
    areEncountersReady(encounters) &&
    (await countTranscriptWords(database, encounterIds)) < MIN_DRAFT_WORD_COUNT
  );
}

/**
 * Returns `requestDraft(request)`, which takes the fields of `queueDraftRequest`
 * and resolves to whether it was queued. It rejects with `transcript_too_short`.
 */
export function useRequestDraft() {
  const { t } = useTranslation('notes');
  const { database } = useRuntime();
  const confirm = useConfirm();

  const confirmMissingAudio = () =>
    confirm({
      title: t('missingAudio.confirmTitle'),
      message: t('missingAudio.confirmMessage'),
      confirmLabel: t('missingAudio.confirm'),
    });

  return async function requestDraft(request) {
    const { encounterId, type } = request;
    const encounters = await listSourceEncounters(database, encounterId, type);
    if (await isTranscriptTooShort(database, encounters)) {
      throw new ApiError({ code: 'transcript_too_short' });
    }
    if (hasMissingAudio(encounters) && !(await confirmMissingAudio())) {
      return false;
    }
    await queueDraftRequest(database, request);
    return true;
  };
}
