import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import EncounterStatusPill from '@components/encounters/EncounterStatusPill';
import SettingPill from '@components/encounters/SettingPill';
import UnfinishedRecordingCard from '@components/recording/UnfinishedRecordingCard';
import StatusPill from '@components/ui/StatusPill';
import Text from '@components/ui/Text';
import { spacing } from '@theme';
import { getAdmissionDay } from '@utils/formatDate';
import MissingAudioNotice from './MissingAudioNotice';
import TranscriptionNotice from './TranscriptionNotice';

/** Heads both tabs of Encounter detail, and says why the transcript is incomplete. */
export default function EncounterSummary({ encounter }) {
  const { t } = useTranslation('transcript');
  const { setting, status, reason, isRecordedHere } = encounter;
  const day = getAdmissionDay(encounter);
  const isAwaitingTranscript = ['captured', 'transcribing'].includes(status);

  return (
    <View style={styles.summary}>
      <View style={styles.pills}>
        <SettingPill setting={setting} />
        {day !== null && (
          <StatusPill label={t('common:admissionDay', { day })} />
        )}
        <EncounterStatusPill status={status} />
      </View>
      {reason ? <Text color="textMuted">{reason}</Text> : null}
      <UnfinishedRecordingCard encounter={encounter} />
      {isRecordedHere && isAwaitingTranscript && (
        <TranscriptionNotice encounterId={encounter.id} />
      )}
      {encounter.failedChunkCount > 0 && (
        <MissingAudioNotice encounterId={encounter.id} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
