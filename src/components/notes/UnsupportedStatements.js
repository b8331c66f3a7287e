import { useTranslation } from 'react-i18next';
import {
  addUnsupportedStatement,
  dismissUnsupportedStatement,
} from '@notes/unresolvedStatements';
import UnresolvedStatement from './UnresolvedStatement';

export default function UnsupportedStatements({
  sectionIndex,
  details,
  editor,
  onOpenTranscript,
}) {
  const { t } = useTranslation('notes');
  const { unsupportedStatements = [] } = details.note.sections[sectionIndex];

  return unsupportedStatements.map((statement, index) => (
    <UnresolvedStatement
      key={index}
      title={t('unresolved.heldBack', {
        reason: t([`reasons.${statement.reason}`, 'reasons.entailment']),
      })}
      statement={statement}
      details={details}
      onAdd={() =>
        editor.applyEdit(note =>
          addUnsupportedStatement(note, sectionIndex, statement),
        )
      }
      onDismiss={() =>
        editor.applyEdit(note =>
          dismissUnsupportedStatement(note, sectionIndex, statement),
        )
      }
      onOpenTranscript={onOpenTranscript}
    />
  ));
}
