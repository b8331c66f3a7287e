package lexicon

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func getMedicationName(text string) string {
	if medication, _ := MatchMedication(SplitWords(text)); medication != nil {
		return medication.Name
	}
	return ""
}

func TestEachListedNameBelongsToOneMedication(t *testing.T) {
	for _, entry := range ParseList(medicationList + supplementList) {
		for _, name := range append(entry.Phrases, entry.Key) {
			assert.Equal(t, entry.Key, getMedicationName(name), name)
		}
	}
}

func TestNoTwoGenericNamesShareASpellingVariant(t *testing.T) {
	for _, entry := range ParseList(medicationList + supplementList) {
		for _, variant := range listKeyVariants(buildSpellingKey(entry.Key)) {
			assert.Equal(t, entry.Key, medications.bySpellingKey[variant].Name)
		}
	}
}

func TestRegularSpellingsMatchTheGenericName(t *testing.T) {
	for spelling, expectedName := range map[string]string{
		"Amoxicilina":    "amoxicillin",
		"cefalexina":     "cephalexin",
		"acetaminofén":   "acetaminophen",
		"levotiroxina":   "levothyroxine",
		"l'ibuprofène":   "ibuprofen",
		"lisinipril":     "lisinopril",
		"Tylenol's dose": "acetaminophen",
	} {
		assert.Equal(t, expectedName, getMedicationName(spelling), spelling)
	}
}

func TestUnlistedGenericNameMatchesByItsStem(t *testing.T) {
	for _, name := range strings.Fields("quinapril nadolol rituximab saxagliptina moxifloxacino formoterol") {
		assert.NotEmpty(t, getMedicationName(name), name)
	}
}

func TestOrdinaryWordIsNoMedication(t *testing.T) {
	for _, word := range strings.Fields("April cholesterol glycogen fontanel corazón hinchazón mandaron sobrevivir presentan inflamaba alegra seno") {
		assert.Empty(t, getMedicationName(word), word)
	}
}
