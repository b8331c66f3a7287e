import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '@components/ui/Button';
import Notice from '@components/ui/Notice';
import Sheet from '@components/ui/Sheet';
import Text from '@components/ui/Text';
import { countUnresolvedStatements } from '@notes/unresolvedStatements';
import OmittedMedications from './OmittedMedications';
import UnsupportedStatements from './UnsupportedStatements';

/** Shows the unresolved statements before `actionName`: 'finalize', 'copy' or 'share'. */
export default function ReviewSheet({
  actionName,
  onContinue,
  onClose,
  ...statementProps
}) {
  const { t } = useTranslation('notes');
  const { note } = statementProps.details;
  const isResolved = countUnresolvedStatements(note) === 0;

  const footer = (
    <Button
      variant={isResolved ? 'primary' : 'secondary'}
      label={
        isResolved
          ? t(`actions.${actionName}`)
          : t(`unresolved.skip.${actionName}`)
      }
      onPress={onContinue}
    />
  );

  return (
    <Sheet title={t('unresolved.title')} onClose={onClose} footer={footer}>
      {isResolved ? (
        <Notice tone="success" message={t('unresolved.done')} />
      ) : (
        <Text color="textMuted">{t('unresolved.message')}</Text>
      )}
      {note.sections.map(
        ({ heading, unsupportedStatements }, sectionIndex) =>
          unsupportedStatements?.length > 0 && (
            <Fragment key={sectionIndex}>
              <Text role="heading" variant="bodyStrong">
                {heading}
              </Text>
              <UnsupportedStatements
                sectionIndex={sectionIndex}
                {...statementProps}
              />
            </Fragment>
          ),
      )}
      <OmittedMedications {...statementProps} />
    </Sheet>
  );
}
