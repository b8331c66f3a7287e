import { useTranslation } from 'react-i18next';
import StatusPill from '@components/ui/StatusPill';

const statusAppearances = {
  recording: { tone: 'danger', icon: 'record-circle-outline' },
  paused: { tone: 'warning', icon: 'pause' },
  captured: { tone: 'warning', icon: 'clock-outline' },
  transcribing: { tone: 'info', icon: 'waveform' },
  ready: { tone: 'success', icon: 'check' },
};

export default function EncounterStatusPill({ status }) {
  const { t } = useTranslation('encounters');

  return (
    <StatusPill label={t(`status.${status}`)} {...statusAppearances[status]} />
  );
}
