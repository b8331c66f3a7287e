import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Button from '@components/ui/Button';
import IconButton from '@components/ui/IconButton';
import SegmentedControl from '@components/ui/SegmentedControl';
import { useEncounterRecording } from '@hooks/useEncounterRecording';
import { useRecordingActions } from '@hooks/useRecordingActions';
import { useRuntime } from '@hooks/useRuntime';
import { createThemedStyles, radii, spacing } from '@theme';
import { getLanguageName } from '@utils/languageTags';

// Above this, two labelled buttons do not fit in one row.
const MAX_TWO_LABEL_FONT_SCALE = 1.2;

export default function RecordingControls({ encounter }) {
  const { t, i18n } = useTranslation('recording');
  const styles = useStyles();
  const { recorder } = useRuntime();
  const { fontScale } = useWindowDimensions();
  const { status, activeLanguage } = useEncounterRecording(encounter.id);
  const { pause, resume, stop } = useRecordingActions();

  const languageOptions = encounter.spokenLanguages.map(language => ({
    value: language,
    label: getLanguageName(language, i18n.language),
  }));
  const toggleProps = {
    disabled: pause.isPending || resume.isPending || stop.isPending,
    ...(status === 'recording'
      ? { icon: 'pause', label: t('pause'), onPress: () => pause.mutate() }
      : {
          icon: 'microphone',
          label: t('resume'),
          onPress: () => resume.mutate(encounter.id),
        }),
  };

  return (
    <>
      {activeLanguage && languageOptions.length > 1 && (
        <ScrollView
          horizontal
          alwaysBounceHorizontal={false}
          style={styles.languageScroller}
          contentContainerStyle={styles.languages}
        >
          <SegmentedControl
            label={t('activeLanguage')}
            options={languageOptions}
            value={activeLanguage}
            onChange={recorder.setActiveLanguage}
            style={styles.languages}
          />
        </ScrollView>
      )}
      <View style={styles.buttons}>
        {fontScale > MAX_TWO_LABEL_FONT_SCALE ? (
          <IconButton {...toggleProps} style={styles.iconToggle} />
        ) : (
          <Button {...toggleProps} variant="secondary" style={styles.button} />
        )}
        <Button
          variant="danger"
          icon="stop"
          label={t('stop')}
          isLoading={stop.isPending}
          onPress={() => stop.mutate(encounter.id)}
          style={styles.button}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  languageScroller: { flexGrow: 0, flexShrink: 0, borderRadius: radii.control },
  languages: { flexGrow: 1, flexDirection: 'row', flexWrap: 'nowrap' },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: spacing.xs },
  iconToggle: {
    width: 72,
    height: 'auto',
    borderRadius: radii.control,
    backgroundColor: colors.primaryTint,
  },
}));
