package verifier

import "testing"

func TestMedicationThatWasNotSpokenIsUnsupported(t *testing.T) {
	assertReason(t, ReasonMedication, []statementCase{
		{"Start hydroxyzine.", "Start hydralazine."},
		{"Start your blood pressure pill.", "Start lisinopril."},
		{"Start lisinopril.", "Start quinapril."},
		{"Take your insulin.", "Take Lantus."},
		{"[es] Tome metformina.", "[es] Tome metronidazol."},
	})
}

func TestAnotherNameOfTheSameMedicationIsSupported(t *testing.T) {
	assertReason(t, supported, []statementCase{
		{"Take Tylenol.", "Take acetaminophen (Tylenol)."},
		{"Take Tylenol.", "[es] Tome paracetamol."},
		{"Take the metforman.", "Take metformin."},
		{"Take your Lantus.", "Take your insulin."},
		{"[es] Siga con la hidroclorotiazida.", "Continue HCTZ."},
		{"[es] Tome la felodipina.", "Take felodipine."},
	})
}

func TestOneIngredientOfACombinationIsUnsupported(t *testing.T) {
	assertReason(t, ReasonMedication, []statementCase{
		{"Use the Advair twice a day.", "Use Flonase twice a day."},
		{"Take Percocet.", "Take OxyContin."},
	})
}
