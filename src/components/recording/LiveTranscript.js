import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import SpeechModelNotice from '@components/speechModels/SpeechModelNotice';
import SegmentRow from '@components/transcript/SegmentRow';
import Chip from '@components/ui/Chip';
import ErrorView from '@components/ui/ErrorView';
import Text from '@components/ui/Text';
import { useAutoScroll } from '@hooks/useAutoScroll';
import { useChangeSpeaker } from '@hooks/useChangeSpeaker';
import { useEncounterRecording } from '@hooks/useEncounterRecording';
import { useLiveTranscript } from '@hooks/useLiveTranscript';
import { useRuntime } from '@hooks/useRuntime';
import { useSnackbar } from '@hooks/useSnackbar';
import { spacing } from '@theme';
import { getLanguageName } from '@utils/languageTags';

const getRowKey = row => row.id;

export default function LiveTranscript({ encounter }) {
  const { t, i18n } = useTranslation('recording');
  const { recorder } = useRuntime();
  const showSnackbar = useSnackbar();
  const changeSpeaker = useChangeSpeaker();
  const { activeLanguage } = useEncounterRecording(encounter.id);
  const { rows, error, refetch } = useLiveTranscript(encounter.id);
  const { isFollowing, resumeFollowing, listProps } = useAutoScroll(
    rows.length > 0,
  );

  const switchLanguage = useCallback(
    ({ language }) => {
      recorder.setActiveLanguage(language);
      showSnackbar(
        t('languageSwitched', {
          language: getLanguageName(language, i18n.language),
        }),
      );
    },
    [i18n.language, recorder, showSnackbar, t],
  );

  // A partial result is not stored, so it has no `source` and cannot be relabelled.
  const renderRow = ({ item }) => (
    <SegmentRow
      segment={item}
      isProvisional={!item.source}
      onChangeSpeaker={item.source ? changeSpeaker : undefined}
      onPressLanguage={activeLanguage ? switchLanguage : undefined}
    />
  );

  const emptyView = error ? (
    <ErrorView error={error} onRetry={refetch} />
  ) : (
    <View style={styles.empty}>
      <Text variant="bodyStrong" align="center">
        {t('empty.title')}
      </Text>
      <Text variant="small" color="textMuted" align="center">
        {t('empty.message')}
      </Text>
    </View>
  );

  return (
    <View style={styles.container}>
      <FlashList
        {...listProps}
        aria-label={t('liveTranscript')}
        data={rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        ListEmptyComponent={emptyView}
        ListFooterComponent={
          <SpeechModelNotice
            languages={activeLanguage ? [activeLanguage] : []}
            message={t('waitingForModel')}
          />
        }
        ListFooterComponentStyle={styles.footer}
      />
      {!isFollowing && rows.length > 0 && (
        <Chip
          isSelected
          icon="arrow-down"
          label={t('jumpToLatest')}
          onPress={resumeFollowing}
          style={styles.jumpButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  empty: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxxl,
  },
  footer: { paddingBottom: spacing.xs },
  jumpButton: { position: 'absolute', bottom: spacing.md, alignSelf: 'center' },
});
