import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '@components/ui/Button';
import ListGroup from '@components/ui/ListGroup';
import { listAdmissionEncounters } from '@database/encounterRepository';
import { useDatabaseQuery } from '@hooks/useDatabaseQuery';
import VisitRow from './VisitRow';

export default function AdmissionVisits({ encounter }) {
  const { t } = useTranslation('transcript');
  const navigation = useNavigation();
  const { data: visits = [] } = useDatabaseQuery({
    queryKey: ['admissionEncounters', encounter.admissionId],
    tables: ['encounters'],
    queryFn: database =>
      listAdmissionEncounters(database, encounter.admissionId),
  });

  return (
    <>
      <Button
        variant="secondary"
        icon="microphone-plus"
        label={t('admission.recordNext')}
        onPress={() =>
          navigation.navigate('NewEncounter', {
            previousEncounterId: encounter.id,
          })
        }
      />
      {visits.length > 1 && (
        <ListGroup title={t('admission.title')}>
          {visits.map(visit => (
            <VisitRow
              key={visit.id}
              encounter={visit}
              isCurrent={visit.id === encounter.id}
              onPress={() =>
                navigation.push('EncounterDetail', { encounterId: visit.id })
              }
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
