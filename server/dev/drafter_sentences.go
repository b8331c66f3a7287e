package main

import (
	"regexp"
	"strings"

	"windrow/server/internal/domain"
	"windrow/server/internal/drafting"
	"windrow/server/internal/lexicon"
)

// sentencePattern does not end a sentence inside "2.5" or after "Dr.".
var sentencePattern = regexp.MustCompile(`(?m)(?:\b(?:Dra?|Mrs?|Ms|Sra?)\. |.)+?(?:[.!?]+(?:\s|$)|[。！？]|$)`)

var isFirstPerson = matchWords(`i'(m|ve)|i (am|was|have|had|feel|felt|get|take|took)|my|me|yo|mi|mis|soy|estoy|tengo|tomo`)

type sentence struct {
	text       string
	foldedText string
	segment    domain.TranscriptSegment
}

// isPatientSpeech also tests the wording, because much of a dictation gets the patient's label.
func (s sentence) isPatientSpeech() bool {
	return s.segment.Speaker != domain.SpeakerClinician && isFirstPerson(s.foldedText)
}

func (s sentence) formatText(languageTag string) string {
	if s.isPatientSpeech() {
		return "“" + translateSentence(s.text, languageTag) + "”"
	}
	return translateSentence(s.text, languageTag)
}

func splitSentences(transcript drafting.Transcript) []sentence {
	var sentences []sentence
	for _, segment := range transcript.ListSegments() {
		for _, text := range sentencePattern.FindAllString(segment.Text, -1) {
			text = strings.TrimSpace(text)
			sentences = append(sentences, sentence{text: text, foldedText: lexicon.FoldText(text), segment: segment})
		}
	}
	return sentences
}

// quoteTranscript makes a statement of each relevant sentence. The patient's come last in their section.
func quoteTranscript(transcript drafting.Transcript, noteType drafting.NoteType, languages drafting.Languages) []drafting.SectionStatement {
	var clinicianStatements, patientStatements []drafting.SectionStatement
	for _, sentence := range splitSentences(transcript) {
		sectionKey, isRelevant := chooseSection(sentence, noteType)
		if !isRelevant {
			continue
		}
		statement := drafting.SectionStatement{SectionKey: sectionKey, Statement: domain.Statement{
			Text:       sentence.formatText(languages.Note),
			ReviewText: sentence.formatText(languages.Review),
			SegmentIDs: []string{sentence.segment.ID},
		}}
		if sentence.isPatientSpeech() {
			patientStatements = append(patientStatements, statement)
		} else {
			clinicianStatements = append(clinicianStatements, statement)
		}
	}
	return append(clinicianStatements, patientStatements...)
}
