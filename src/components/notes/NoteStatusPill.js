import { useTranslation } from 'react-i18next';
import StatusPill from '@components/ui/StatusPill';

const statusAppearances = {
  queued: { tone: 'neutral', icon: 'clock-outline' },
  drafting: { tone: 'info', icon: 'creation' },
  draft: { tone: 'warning', icon: 'pencil-outline' },
  final: { tone: 'success', icon: 'lock-outline' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
};

export default function NoteStatusPill({ status, style }) {
  const { t } = useTranslation('notes');

  return (
    <StatusPill
      label={t(`status.${status}`)}
      style={style}
      {...statusAppearances[status]}
    />
  );
}
