import { useTranslation } from 'react-i18next';
import VisitRow from '@components/admission/VisitRow';
import ListGroup from '@components/ui/ListGroup';
import ListRow from '@components/ui/ListRow';
import { listSourceEncounterIds } from '@notes/citations';

export default function SourceEncounters({ details, onOpenTranscript }) {
  const { t } = useTranslation('notes');

  const renderRow = encounterId => {
    const encounter = details.sourceEncounters.find(
      ({ id }) => id === encounterId,
    );
    return encounter ? (
      <VisitRow
        key={encounterId}
        encounter={encounter}
        onPress={() => onOpenTranscript(encounterId)}
      />
    ) : (
      <ListRow
        key={encounterId}
        icon="link-off"
        tone="neutral"
        label={t('sources.deletedEncounter')}
      />
    );
  };

  return (
    <ListGroup title={t('sources.encounters')}>
      {listSourceEncounterIds(details.note).map(renderRow)}
    </ListGroup>
  );
}
