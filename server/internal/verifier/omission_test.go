package verifier

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"windrow/server/internal/domain"
)

func listOmittedNames(transcript string, statements ...domain.Statement) []string {
	var names []string
	for _, omission := range New(buildSegments(transcript)).FindOmittedMedications(statements) {
		names = append(names, omission.Text)
	}
	return names
}

func TestOmittedMedicationIsListedOnceWithItsLastMention(t *testing.T) {
	verifier := New(buildSegments("Start furosemide. | Okay. | Take the Lasix early."))

	assert.Equal(t, []domain.Statement{{Text: "Lasix", SegmentIDs: []string{"2"}}}, verifier.FindOmittedMedications(nil))
}

func TestOmittedMedicationKeepsItsSpokenSpelling(t *testing.T) {
	assert.Equal(t, []string{"Losartán", "Vitamina B12"}, listOmittedNames("[es] Tome losartán y vitamina B12 cada día."))
}

func TestStoppedMedicationCanBeOmitted(t *testing.T) {
	assert.Equal(t, []string{"Warfarin"}, listOmittedNames("Stop the warfarin."))
}

func TestMedicationThatMustNotBeTakenCanBeOmitted(t *testing.T) {
	assert.Equal(t, []string{"Ibuprofen"}, listOmittedNames("Don't take any ibuprofen."))
}

func TestMedicationUnderAnotherNameIsNotOmitted(t *testing.T) {
	assert.Empty(t, listOmittedNames("Take Tylenol.", domain.Statement{Text: "Tome paracetamol."}))
}

func TestMedicationInTheReviewTextIsNotOmitted(t *testing.T) {
	assert.Empty(t, listOmittedNames("Take metformin.", domain.Statement{Text: "服用二甲双胍。", ReviewText: "Take metformin."}))
}

func TestDeniedMedicationIsNotOmitted(t *testing.T) {
	assert.Empty(t, listOmittedNames("Do you take aspirin? | No."))
}

func TestCorrectedMedicationIsNotOmitted(t *testing.T) {
	assert.Equal(t, []string{"Losartan"}, listOmittedNames("Start lisinopril, I mean losartan."))
}

func TestLabValueIsNotAnOmittedMedication(t *testing.T) {
	assert.Empty(t, listOmittedNames("Your potassium is four point one, and calcium is 9.2 mg/dL."))
}
