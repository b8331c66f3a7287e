import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import FormScrollView from '@components/ui/FormScrollView';
import { spacing, useColumnStyle } from '@theme';
import NoteNotices from './NoteNotices';
import NoteOptions from './NoteOptions';
import NoteSection from './NoteSection';
import NoteSummary from './NoteSummary';
import OmittedMedications from './OmittedMedications';
import RegenerationNotice from './RegenerationNotice';
import ReplacedTextNotice from './ReplacedTextNotice';
import SourceEncounters from './SourceEncounters';

export default function NoteContent({
  details,
  editor,
  onRegenerate,
  onOpenTranscript,
}) {
  const columnStyle = useColumnStyle();
  const scrollViewRef = useRef(null);
  const [areSourcesShown, setAreSourcesShown] = useState(false);
  const { note, draftRequest } = details;
  const isRegenerating = Boolean(draftRequest);
  // The notice would move the open field, and Restore would change its section.
  const canOfferRestore = note.replacedSections && editor.sectionIndex === null;

  useEffect(() => {
    if (isRegenerating) {
      scrollViewRef.current.scrollTo({ y: 0 });
    }
  }, [isRegenerating]);

  return (
    <FormScrollView
      ref={scrollViewRef}
      style={styles.scrollView}
      contentContainerStyle={[columnStyle, styles.content]}
    >
      {isRegenerating && (
        <RegenerationNotice details={details} onRegenerate={onRegenerate} />
      )}
      {canOfferRestore && <ReplacedTextNotice note={note} />}
      <NoteSummary note={note} />
      <NoteNotices details={details} onRegenerate={onRegenerate} />
      <NoteOptions
        note={note}
        areSourcesShown={areSourcesShown}
        onToggleSources={() => setAreSourcesShown(!areSourcesShown)}
        onRegenerate={onRegenerate}
      />
      {note.sections.map((_, sectionIndex) => (
        <NoteSection
          key={sectionIndex}
          sectionIndex={sectionIndex}
          details={details}
          editor={editor}
          areSourcesShown={areSourcesShown}
          onOpenTranscript={onOpenTranscript}
        />
      ))}
      {note.status === 'draft' && (
        <OmittedMedications
          details={details}
          editor={editor}
          onOpenTranscript={onOpenTranscript}
        />
      )}
      <SourceEncounters details={details} onOpenTranscript={onOpenTranscript} />
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: {
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxl,
  },
});
