import { useTranslation } from 'react-i18next';
import Notice from '@components/ui/Notice';
import {
  cancelDraftRequest,
  retryDraftRequest,
} from '@database/draftRequestRepository';
import { useDatabaseWrite } from '@hooks/useDatabaseWrite';
import { getNoteState } from '@notes/noteState';
import { useSyncStore } from '@store/syncStore';
import { getLanguageName } from '@utils/languageTags';
import DraftFailureNotice from './DraftFailureNotice';

export default function RegenerationNotice({ details, onRegenerate }) {
  const { t, i18n } = useTranslation('notes');
  const isOnline = useSyncStore(state => state.isOnline);
  const cancelRequest = useDatabaseWrite(cancelDraftRequest);
  const retryRequest = useDatabaseWrite(retryDraftRequest);
  const { note, draftRequest } = details;
  const { status, waitReason } = getNoteState({ ...details, isOnline });
  const language = getLanguageName(draftRequest.language, i18n.language);

  // Replacing text that changed after the request needs a new confirmation.
  const handleRetry = () =>
    draftRequest.baseUpdatedAt === note.updatedAt
      ? retryRequest(note.id)
      : onRegenerate(draftRequest.language);

  if (status === 'failed') {
    return (
      <DraftFailureNotice
        title={t('regenerate.failedTitle')}
        draftRequest={draftRequest}
        onRetry={handleRetry}
      />
    );
  }
  return (
    <Notice
      tone="neutral"
      icon={waitReason ? 'clock-outline' : 'autorenew'}
      title={
        waitReason
          ? t(`waitReason.${waitReason}`)
          : t('regenerate.pendingTitle', { language })
      }
      message={t('regenerate.pendingMessage')}
      actions={[
        { label: t('common:cancel'), onPress: () => cancelRequest(note.id) },
      ]}
    />
  );
}
