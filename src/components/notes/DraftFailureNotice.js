import { useTranslation } from 'react-i18next';
import Notice from '@components/ui/Notice';
import { cancelDraftRequest } from '@database/draftRequestRepository';
import { useDatabaseWrite } from '@hooks/useDatabaseWrite';
import { useErrorMessage } from '@hooks/useErrorMessage';

export default function DraftFailureNotice({
  draftRequest,
  onRetry,
  ...noticeProps
}) {
  const { t } = useTranslation('common');
  const getErrorMessage = useErrorMessage();
  const cancelRequest = useDatabaseWrite(cancelDraftRequest);

  return (
    <Notice
      tone="danger"
      message={getErrorMessage({ code: draftRequest.errorCode })}
      actions={[
        { label: t('retry'), onPress: onRetry },
        {
          label: t('cancel'),
          onPress: () => cancelRequest(draftRequest.noteId),
        },
      ]}
      {...noticeProps}
    />
  );
}
