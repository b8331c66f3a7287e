import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ListGroup from '@components/ui/ListGroup';
import ListRow from '@components/ui/ListRow';
import Sheet from '@components/ui/Sheet';
import {
  addOmittedMedication,
  dismissOmittedMedication,
} from '@notes/unresolvedStatements';
import UnresolvedStatement from './UnresolvedStatement';

function OmittedMedication({ statement, details, editor, onOpenTranscript }) {
  const { t } = useTranslation('notes');
  const [isChoosingSection, setIsChoosingSection] = useState(false);

  const addToSection = sectionIndex => {
    setIsChoosingSection(false);
    // The section opens for editing, because the statement is a name with no dose.
    editor.applyEdit(
      note => addOmittedMedication(note, sectionIndex, statement),
      sectionIndex,
    );
  };

  return (
    <>
      <UnresolvedStatement
        title={t('unresolved.omitted')}
        statement={statement}
        details={details}
        onAdd={() => setIsChoosingSection(true)}
        onDismiss={() =>
          editor.applyEdit(note => dismissOmittedMedication(note, statement))
        }
        onOpenTranscript={onOpenTranscript}
      />
      <Sheet
        isVisible={isChoosingSection}
        title={t('unresolved.chooseSection')}
        onClose={() => setIsChoosingSection(false)}
      >
        <ListGroup>
          {details.note.sections.map(({ heading }, sectionIndex) => (
            <ListRow
              key={sectionIndex}
              label={heading}
              onPress={() => addToSection(sectionIndex)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}

export default function OmittedMedications(props) {
  return props.details.note.omittedMedications?.map(statement => (
    <OmittedMedication key={statement.text} statement={statement} {...props} />
  ));
}
