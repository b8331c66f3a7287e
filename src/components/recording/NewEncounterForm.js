import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import Button from '@components/ui/Button';
import Screen from '@components/ui/Screen';
import { encounterInputSchema } from '@database/inputSchemas';
import { useDiscardConfirmation } from '@hooks/useDiscardConfirmation';
import { useErrorSnackbar } from '@hooks/useErrorSnackbar';
import { useRecordingReadiness } from '@hooks/useRecordingReadiness';
import { useRuntime } from '@hooks/useRuntime';
import { useRecordingStore } from '@store/recordingStore';
import { useSessionStore } from '@store/sessionStore';
import NewEncounterFields from './NewEncounterFields';
import ReadinessNotices from './ReadinessNotices';

const formSchema = encounterInputSchema.pick({
  patientLabel: true,
  setting: true,
  spokenLanguages: true,
  reason: true,
});

function getDefaultValues(user, previousEncounter) {
  return {
    patientLabel: previousEncounter?.patientLabel ?? '',
    setting: previousEncounter?.setting ?? user.defaultSetting,
    spokenLanguages: (previousEncounter ?? user).spokenLanguages,
    reason: previousEncounter?.reason ?? '',
  };
}

/** With `previousEncounter`, the new encounter is the next visit of its admission. */
export default function NewEncounterForm({ previousEncounter }) {
  const { t } = useTranslation('recording');
  const navigation = useNavigation();
  const { services, recorder } = useRuntime();
  const scrollViewRef = useRef(null);
  const showError = useErrorSnackbar();
  const user = useSessionStore(state => state.user);
  const activeEncounterId = useRecordingStore(state => state.encounterId);
  const { permission, storage, recheck } = useRecordingReadiness();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: getDefaultValues(user, previousEncounter),
  });

  /** Resolves to the new encounter's id, or to null when the permission is refused. */
  async function startEncounter(values) {
    Keyboard.dismiss();
    if ((await services.permissions.requestRecording()) !== 'granted') {
      await recheck();
      return null;
    }
    return recorder.startEncounter({
      ...values,
      previousEncounterId: previousEncounter?.id,
    });
  }

  const start = useMutation({ mutationFn: startEncounter, onError: showError });
  const startedEncounterId = start.data;
  const isStarting = start.isPending || Boolean(startedEncounterId);
  const otherEncounterId = isStarting ? null : activeEncounterId;
  const isDenied = permission === 'denied';
  const isBlocked =
    isDenied || storage === 'insufficient' || Boolean(otherEncounterId);
  const { patientLabel, reason } = formState.dirtyFields;

  useDiscardConfirmation(
    Boolean(patientLabel || reason) && !startedEncounterId,
  );

  // The explanation for a disabled Start is at the top of the form.
  useEffect(() => {
    if (isBlocked) {
      Keyboard.dismiss();
      scrollViewRef.current?.scrollTo({ y: 0 });
    }
  }, [isBlocked]);

  // In an effect, so that the discard confirmation is off before the screen closes.
  useEffect(() => {
    if (startedEncounterId) {
      navigation.replace('Recording', { encounterId: startedEncounterId });
    }
  }, [navigation, startedEncounterId]);

  return (
    <Screen
      title={t('form.title')}
      width="form"
      scrollViewRef={scrollViewRef}
      onBack={navigation.goBack}
      footer={
        <>
          {isDenied && (
            <Button
              variant="secondary"
              icon="cog-outline"
              label={t('permission.openSettings')}
              onPress={() =>
                services.permissions.openSettings().catch(showError)
              }
            />
          )}
          <Button
            icon="microphone"
            label={t('start')}
            isLoading={isStarting}
            disabled={isBlocked}
            onPress={handleSubmit(values => start.mutate(values))}
          />
        </>
      }
    >
      <ReadinessNotices
        isDenied={isDenied}
        storage={storage}
        otherEncounterId={otherEncounterId}
      />
      <NewEncounterFields
        control={control}
        previousEncounter={previousEncounter}
      />
    </Screen>
  );
}
