package verifier

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"windrow/server/internal/domain"
)

func verifyTranslation(text, reviewText string) string {
	segments := buildSegments("Take metformin five hundred milligrams twice a day, and lisinopril ten milligrams.")
	language, text := cutLanguage(text)
	statement := domain.Statement{Text: text, ReviewText: reviewText}
	return verifyWithAllCitations(segments, statement, Options{Language: language, ReviewLanguage: "en"})
}

func TestFaithfulReviewTextIsSupported(t *testing.T) {
	for _, text := range []string{
		"[es] Tome metformina 500 mg dos veces al día.",
		"[ru] Принимайте метформин 500 мг два раза в день.",
	} {
		assert.Equal(t, supported, verifyTranslation(text, "Take metformin 500 mg 2 times a day."), text)
	}
}

func TestReviewTextThatDiffersFromTheTextIsUnsupported(t *testing.T) {
	for text, reviewText := range map[string]string{
		"[es] Tome metformina 500 mg.":    "Take metformin 50 mg.",
		"[es] Tome metformina.":           "Take lisinopril.",
		"[es] Tome lisinopril 10 mg.":     "Take lisinopril.",
		"[es] Tome 500 mg de metformina.": "Take metformin 500 mg twice a day.",
		"[fr] Prenez de la metformine.":   "Take metformin 500 mg.",
	} {
		assert.Equal(t, ReasonTranslation, verifyTranslation(text, reviewText), text)
	}
}

func TestReviewTextGetsTheChecksThatTheTextCannot(t *testing.T) {
	assert.Equal(t, ReasonNegation, verifyTranslation("[fr] Ne prenez pas de metformine.", "Do not take metformin."))
}
