import { StyleSheet, View } from 'react-native';
import EncounterPills from '@components/encounters/EncounterPills';
import UnfinishedRecordingCard from '@components/recording/UnfinishedRecordingCard';
import Text from '@components/ui/Text';
import { spacing } from '@theme';
import MissingAudioNotice from './MissingAudioNotice';
import MissingSpeechModelNotice from './MissingSpeechModelNotice';

/** Heads both tabs of Encounter detail, and says why the transcript is incomplete. */
export default function EncounterSummary({ encounter }) {
  const { id, reason, failedChunkCount } = encounter;

  return (
    <View style={styles.summary}>
      <EncounterPills encounter={encounter} />
      {reason ? <Text color="textMuted">{reason}</Text> : null}
      <UnfinishedRecordingCard encounter={encounter} />
      <MissingSpeechModelNotice encounterId={id} />
      {failedChunkCount > 0 && <MissingAudioNotice encounterId={id} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
});
