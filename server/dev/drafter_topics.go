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
				`(call|come back|come in|return|emergency|llame\w*|regrese|urgencias|emergencias)\b.* (if|si)|911`),
			true, []string{"warningSigns", "followUp", "recommendation", "plan"},
		},
		{
			matchWords(`pending|waiting (for|on)|not back|pendientes?`),
			true, []string{"pendingResults", "toDoItems", "nextSteps", "plan"},
		},
		{matchWords(`allerg\w+|alergi\w+`), false, []string{"medications", "background", "subjective"}},
		{matchWords(`treated|gave you|tratamos|le dimos`), true, historySectionKeys},
		{matchWords(`takes|(been|is) taking`), false, []string{"background", "subjective", "medications"}},
		{mentionsMedication, true, []string{"medications", "recommendation", "plan"}},
		{mentionsMedication, false, historySectionKeys},
		{
			matchWords(`follow.?up|see (you|him|her) (back|in)|see (me|your)|come back|return|schedule|appointment|recheck|repeat|refer\w*|order|` +
				`(will|we'll|let's) (check|get)|weigh yourself|want you to|try to|avoid|^(rest|drink|keep|use|wear)|` +
				`cita|programar|regrese|vuelva|evite|pesese`),
			true, []string{"followUp", "nextSteps", "toDoItems", "plan"},
		},
		{matchWords(`admitted|came in|presents|year.old|brought you|ingres\w+|hospitaliz\w+`), false, complaintSectionKeys},
		{matchWords(`history of|smok\w+|antecedentes`), false, historySectionKeys},
		{
			matchWords(`diagnos\w+|(looks|sounds) like|i think (you|this|it)|likely|pneumonia|infection|failure|` +
				`exacerbation|flare|neumonia|infeccion|insuficiencia`),
			true, []string{"dischargeDiagnoses", "assessment"},
		},
		{
			matchWords(`pressure|pulse|rate|temperature|oxygen|saturation|weight|exam\w*|lungs?|x-ray|scan|labs?|` +
				`tender\w*|there (is|are)|a1c|creatinine|potassium|sodium|count|show(s|ed)|presion|oxigeno|pulmones|peso`),
			true, findingSectionKeys,
		},
		{matchWords(`^no \w+|denies|better|improv\w+|(un)?stable|full code|dnr|mejor\w*`), false, []string{"hospitalCourse", "situation", "subjective"}},
		{
			matchWords(`pain|hurts?|\w*aches?|cough\w*|fever|breath\w*|dizzy|nausea|swelling|swollen|tired|` +
				`dolor|duelen?|tos|fiebre|aire|respir\w+|mareos?|hinchad\w+|cansad\w+`),
			false, complaintSectionKeys,
		},
	}

	hasQuestionOpener = matchWords(`^(any|(do|did|have|are) you|(does|is) (it|that))|what brings|how (are|is|long)`)

	isSmallTalk = matchWords(`hello|hi|testing|good (morning|afternoon|evening)|(good|nice|glad) to (see|meet|hear)|thanks?|` +
		`welcome|take care|bye|goodbye|weather|^that works|^sounds good|` +
		`hola|buen[oa]s (dias|tardes|noches)|gracias|mucho gusto|de nada|adios|^esta bien`)
)

// chooseSection falls back to the note type's first section, so it works for any note type.
func chooseSection(sentence sentence, noteType drafting.NoteType) (key string, isRelevant bool) {
	sectionKeys := listSectionKeys(sentence)
	for _, sectionKey := range sectionKeys {
		if _, hasSection := noteType.FindSection(sectionKey); hasSection {
			return sectionKey, true
		}
	}
	return noteType.Sections[0].Key, len(sectionKeys) > 0
}

// listSectionKeys returns nothing for a question or small talk.
func listSectionKeys(sentence sentence) []string {
	if strings.HasSuffix(sentence.foldedText, "?") || hasQuestionOpener(sentence.foldedText) {
		return nil
	}
	for _, topic := range topics {
		if (!topic.isClinicianOnly || !sentence.isPatientSpeech()) && topic.matches(sentence.foldedText) {
			return topic.sectionKeys
		}
	}
	switch {
	case sentence.segment.Source == domain.SegmentSourceTyped:
		return findingSectionKeys
	case len(sentence.foldedText) >= minUnmatchedLength && !isSmallTalk(sentence.foldedText):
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
