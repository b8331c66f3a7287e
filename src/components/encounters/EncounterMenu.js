import { useTranslation } from 'react-i18next';
import ListGroup from '@components/ui/ListGroup';
import ListRow from '@components/ui/ListRow';
import Sheet from '@components/ui/Sheet';

export default function EncounterMenu({
  encounter,
  onRecordNextVisit,
  onDelete,
  onClose,
}) {
  const { t } = useTranslation('encounters');

  const runAction = action => {
    onClose();
    action(encounter);
  };

  return (
    <Sheet title={encounter.patientLabel} onClose={onClose}>
      <ListGroup>
        {encounter.setting === 'hospital' && (
          <ListRow
            icon="microphone-plus"
            label={t('menu.recordNextVisit')}
            onPress={() => runAction(onRecordNextVisit)}
          />
        )}
        <ListRow
          icon="trash-can-outline"
          tone="danger"
          label={t('menu.delete')}
          onPress={() => runAction(onDelete)}
        />
      </ListGroup>
    </Sheet>
  );
}
