package drafting

import (
	"errors"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"windrow/server/internal/domain"
)

var prescription = buildDialogue("Take lisinopril ten milligrams once a day. Take it with water.")

func TestComposeNoteBuildsTheBodyFromSupportedStatementsOnly(t *testing.T) {
	drafter := createStubDrafter("Take lisinopril 10 mg.", "Take metformin.", "Take it with water.")

	section := composeMedications(t, drafter, prescription, english)

	assert.Equal(t, "Take lisinopril 10 mg.\nTake it with water.", section.Body)
	assert.Equal(t, []domain.Statement{{Text: "Take metformin.", SegmentIDs: []string{"segment-1"}, Reason: "medication"}},
		section.UnsupportedStatements)
}

func TestComposeNoteHoldsBackWhatWasNotSaid(t *testing.T) {
	for name, testCase := range map[string]struct {
		transcript Transcript
		statement  domain.Statement
		languages  Languages
	}{
		"fifteen drafted as 50": {
			buildDialogue("Take meloxicam fifteen milligrams."), domain.Statement{Text: "Take meloxicam 50 mg."}, english,
		},
		"dose of another drug": {
			buildDialogue("Take lisinopril ten milligrams and metformin five hundred milligrams."),
			domain.Statement{Text: "Take lisinopril 500 mg."}, english,
		},
		"once drafted as 11 in Spanish": {
			prescription,
			domain.Statement{Text: "Tome lisinopril 11 veces al día.", ReviewText: "Take lisinopril once a day."}, spanishWithReview,
		},
		"wrong dose in the review text": {
			prescription, domain.Statement{Text: "Tome lisinopril 10 mg.", ReviewText: "Take lisinopril 20 mg."}, spanishWithReview,
		},
		"no review text": {prescription, domain.Statement{Text: "Tome lisinopril 10 mg."}, spanishWithReview},
		"denied symptom": {buildDialogue("Any chest pain?", "No."), domain.Statement{Text: "Reports chest pain."}, english},
		"no citation":    {buildDialogue(), domain.Statement{Text: "Rest at home."}, english},
	} {
		t.Run(name, func(t *testing.T) {
			drafter := stubDrafter{statements: []domain.Statement{testCase.statement}}

			section := composeMedications(t, drafter, testCase.transcript, testCase.languages)

			assert.Empty(t, section.Statements)
			assert.Len(t, section.UnsupportedStatements, 1)
		})
	}
}

func TestComposeNoteHoldsBackAStatementThatIsNotEntailed(t *testing.T) {
	drafter := createStubDrafter("Take it with food.")
	drafter.rejectedTexts = []string{"Take it with food."}

	section := composeMedications(t, drafter, prescription, english)

	require.Len(t, section.UnsupportedStatements, 1)
	assert.Equal(t, "entailment", section.UnsupportedStatements[0].Reason)
}

func TestComposeNoteFailsWhenTheEntailmentCheckFails(t *testing.T) {
	drafter := createStubDrafter("Take lisinopril 10 mg.")
	drafter.entailmentErr = errors.New("connection refused")

	_, err := ComposeNote(t.Context(), drafter, prescription, afterVisit, english)

	assert.ErrorIs(t, err, drafter.entailmentErr)
}

func TestComposeNoteLeavesTheBodyEmptyWhenEveryStatementIsUnsupported(t *testing.T) {
	assert.Empty(t, composeMedications(t, createStubDrafter("Take metformin."), prescription, english).Body)
}

func TestComposeNoteWritesAnEmptySectionInTheNotesLanguage(t *testing.T) {
	for languageTag, expected := range map[string][2]string{
		"en":    {"Your medicines", "Not discussed."},
		"es-MX": {"Sus medicamentos", "No se habló de esto."},
		"sw":    {"Your medicines", "Not discussed."},
	} {
		section := composeMedications(t, createStubDrafter(), prescription, Languages{Note: languageTag})

		assert.Equal(t, expected, [2]string{section.Heading, section.Body})
	}
}

func TestComposeNoteDropsPlaceholderStatements(t *testing.T) {
	section := composeMedications(t, createStubDrafter("not discussed", " \n"), prescription, english)

	assert.Equal(t, "Not discussed.", section.Body)
	assert.Empty(t, section.Statements)
}

func TestComposeNoteMakesEachStatementOneLineInSafeNotation(t *testing.T) {
	section := composeMedications(t, createStubDrafter("- Take lisinopril\n10.0 mg\x00 QD. "), prescription, english)

	assert.Equal(t, "Take lisinopril 10 mg daily.", section.Body)
}

func TestComposeNoteDropsARepeatedStatement(t *testing.T) {
	section := composeMedications(t, createStubDrafter("Take it with water.", "Take it with water."), prescription, english)

	assert.Equal(t, "Take it with water.", section.Body)
}

func TestComposeNoteListsASpokenMedicationThatNoSupportedStatementNames(t *testing.T) {
	note := composeAfterVisit(t, createStubDrafter("Take lisinopril with metformin."), prescription, english)

	require.Len(t, note.OmittedMedications, 1)
	assert.Contains(t, strings.ToLower(note.OmittedMedications[0].Text), "lisinopril")
}

func TestComposeNoteGradesOnlyAPatientNote(t *testing.T) {
	for typeName, expectsGrade := range map[string]bool{"afterVisit": true, "discharge": false} {
		noteType, _ := FindNoteType(typeName)

		note, err := ComposeNote(t.Context(), createStubDrafter("Take it with water."), prescription, noteType, english)

		require.NoError(t, err)
		assert.Equal(t, expectsGrade, note.ReadingGrade != nil, typeName)
	}
}

// createVerboseDrafter returns statementCount distinct statements of maxStatementLength.
func createVerboseDrafter(statementCount int) stubDrafter {
	var texts []string
	for index := range statementCount {
		texts = append(texts, strings.Repeat("é", index)+strings.Repeat("a", maxStatementLength-index))
	}
	return createStubDrafter(texts...)
}

func TestComposeNoteHoldsBackAStatementThatDoesNotFitTheBody(t *testing.T) {
	section := composeMedications(t, createVerboseDrafter(5), prescription, english)

	assert.Len(t, section.Statements, 4)
	require.Len(t, section.UnsupportedStatements, 1)
	assert.Equal(t, "length", section.UnsupportedStatements[0].Reason)
}

func TestComposeNoteFailsWhenThePhoneCouldNotUploadTheNote(t *testing.T) {
	for expectedMessage, drafter := range map[string]stubDrafter{
		"statement length 4001": createStubDrafter(strings.Repeat("a", maxStatementLength+1)),
		"note size":             createVerboseDrafter(300),
	} {
		_, err := ComposeNote(t.Context(), drafter, prescription, afterVisit, english)

		assert.ErrorContains(t, err, "model_failed: "+expectedMessage)
	}
}
