import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Dialog from '@components/ui/Dialog';
import { listEncountersRecordedHere } from '@database/encounterRepository';
import { useDatabaseQuery } from '@hooks/useDatabaseQuery';
import { useRuntime } from '@hooks/useRuntime';
import { useRecordingStore } from '@store/recordingStore';
import InterruptionDialog from './InterruptionDialog';

/** Returns the id of the newest paused encounter while the recorder holds none, or null. */
async function findRecoveredEncounterId(database, recorder) {
  const encounters = await listEncountersRecordedHere(database, ['paused']);
  return recorder.getState().encounterId
    ? null
    : (encounters.at(-1)?.id ?? null);
}

/** The dialogs for a recording that paused or stopped by itself, or that a kill left unfinished. */
export default function RecordingNotices({ onOpenRecording, onOpenEncounter }) {
  const { t } = useTranslation('recording');
  const { recorder } = useRuntime();
  const notice = useRecordingStore(state => state.notice);
  const [isRecoveryClosed, setIsRecoveryClosed] = useState(false);
  const { data: recoveredEncounterId } = useDatabaseQuery({
    queryKey: ['recoveredEncounterId'],
    // Read once a mount: a later pause is the clinician's own, or has a `notice`.
    tables: [],
    queryFn: database => findRecoveredEncounterId(database, recorder),
  });
  const dismissNotice = () => recorder.dismissNotice();

  if (notice?.kind === 'interrupted') {
    // No `onStopped`: an open Recording screen leaves for the encounter by itself.
    return (
      <InterruptionDialog
        {...notice}
        onResumed={onOpenRecording}
        onClose={dismissNotice}
      />
    );
  }
  if (notice) {
    const openEncounter = () => {
      dismissNotice();
      onOpenEncounter(notice.encounterId);
    };
    return (
      <Dialog
        title={t(`notices.${notice.kind}.title`)}
        message={t(`notices.${notice.kind}.message`)}
        onDismiss={dismissNotice}
        actions={[
          { label: t('notices.openEncounter'), onPress: openEncounter },
          {
            label: t('common:close'),
            variant: 'plain',
            onPress: dismissNotice,
          },
        ]}
      />
    );
  }
  if (recoveredEncounterId && !isRecoveryClosed) {
    return (
      <InterruptionDialog
        kind="recovered"
        encounterId={recoveredEncounterId}
        onResumed={onOpenRecording}
        onStopped={onOpenEncounter}
        onClose={() => setIsRecoveryClosed(true)}
      />
    );
  }
  return null;
}
