package main

import (
	"regexp"
	"strings"

	"windrow/server/internal/domain"
	"windrow/server/internal/drafting"
	"windrow/server/internal/lexicon"
)

// A topic sends a sentence to the first of its sectionKeys that the note type has.
type topic struct {
	matches func(foldedSentence string) bool
	// isClinicianOnly keeps a patient's words out of orders and findings.
	isClinicianOnly bool
	sectionKeys     []string
}

// minUnmatchedLength, in bytes, drops replies such as "Yes, a little." that have no topic.
const minUnmatchedLength = 25

var (
	complaintSectionKeys = []string{"admissionReason", "situation", "subjective"}
	historySectionKeys   = []string{"background", "subjective", "hospitalCourse"}
	findingSectionKeys   = []string{"objective", "hospitalCourse", "assessment"}

	// The first topic that matches wins.
	topics = []topic{
		{
			matchWords(`(if|si) .*(call|come back|come in|emergency|worse|llame\w*|urgencias|emergencias|empeora)|` +
				`(call|come back|come in|emergency|llame\w*|regrese|urgencias|emergencias)\b.* (if|si)|911`),
			true, []string{"warningSigns", "followUp", "recommendation", "plan"},
		},
		{
			matchWords(`pending|waiting (for|on)|not back|pendientes?`),
			true, []string{"pendingResults", "toDoItems", "nextSteps", "plan"},
		},
		{matchWords(`allerg\w+|alergi\w+`), false, []string{"medications", "background", "subjective"}},
		{matchWords(`treated|gave you|tratamos|le dimos`), true, historySectionKeys},
		{mentionsMedication, true, []string{"medications", "recommendation", "plan"}},
		{mentionsMedication, false, historySectionKeys},
		{
			matchWords(`follow.?up|see (you|me|your)|come back|schedule|appointment|recheck|repeat|refer\w*|order|` +
				`weigh yourself|want you to|try to|avoid|cita|programar|regrese|vuelva|evite|pesese`),
			true, []string{"followUp", "nextSteps", "toDoItems", "plan"},
		},
		{matchWords(`admitted|came in|brought you|ingres\w+|hospitaliz\w+`), false, complaintSectionKeys},
		{
			matchWords(`diagnos\w+|(looks|sounds) like|i think (you|this|it)|likely|pneumonia|infection|failure|` +
				`exacerbation|flare|neumonia|infeccion|insuficiencia`),
			true, []string{"dischargeDiagnoses", "assessment"},
		},
		{
			matchWords(`pressure|pulse|rate|temperature|oxygen|saturation|weight|exam\w*|lungs?|x-ray|scan|labs?|` +
				`a1c|creatinine|potassium|sodium|count|show(s|ed)|presion|oxigeno|pulmones|peso`),
			true, findingSectionKeys,
		},
		{matchWords(`better|improv\w+|mejor\w*`), false, []string{"hospitalCourse", "situation", "subjective"}},
		{
			matchWords(`pain|hurts?|\w*aches?|cough\w*|fever|breath\w*|dizzy|nausea|swelling|swollen|tired|` +
				`dolor|duelen?|tos|fiebre|aire|respir\w+|mareos?|hinchad\w+|cansad\w+`),
			false, complaintSectionKeys,
		},
	}

	isSmallTalk = matchWords(`hello|hi|good (morning|afternoon|evening)|(good|nice|glad) to (see|meet|hear)|thanks?|` +
		`welcome|take care|bye|goodbye|weather|^that works|^sounds good|` +
		`hola|buen[oa]s (dias|tardes|noches)|gracias|mucho gusto|de nada|adios|^esta bien`)
)

// chooseSection falls back to the note type's first section, so it works for any note type.
func chooseSection(sentence string, segment domain.TranscriptSegment, noteType drafting.NoteType) (key string, isRelevant bool) {
	sectionKeys := listSectionKeys(lexicon.FoldText(sentence), segment)
	for _, sectionKey := range sectionKeys {
		if _, hasSection := noteType.FindSection(sectionKey); hasSection {
			return sectionKey, true
		}
	}
	return noteType.Sections[0].Key, len(sectionKeys) > 0
}

// listSectionKeys returns nothing for a question or small talk.
func listSectionKeys(foldedSentence string, segment domain.TranscriptSegment) []string {
	if strings.HasSuffix(foldedSentence, "?") || isSmallTalk(foldedSentence) && !mentionsMedication(foldedSentence) {
		return nil
	}
	for _, topic := range topics {
		if (!topic.isClinicianOnly || segment.Speaker == domain.SpeakerClinician) && topic.matches(foldedSentence) {
			return topic.sectionKeys
		}
	}
	switch {
	case segment.Source == domain.SegmentSourceTyped:
		return findingSectionKeys
	case len(foldedSentence) >= minUnmatchedLength:
		return historySectionKeys
	default:
		return nil
	}
}

func matchWords(alternatives string) func(foldedSentence string) bool {
	return regexp.MustCompile(`\b(` + alternatives + `)\b`).MatchString
}

var mentionsDose = matchWords(`mg|mill?igram\w*|tablet\w*|pills?|pastillas?|puffs?`)

func mentionsMedication(foldedSentence string) bool {
	words := lexicon.SplitWords(foldedSentence)
	for index := range words {
		if medication, _ := lexicon.MatchMedication(words[index:]); medication != nil {
			return true
		}
	}
	return mentionsDose(foldedSentence)
}
