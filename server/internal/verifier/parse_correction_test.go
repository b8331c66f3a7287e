package verifier

import "testing"

func TestCorrectedDoseIsUnsupported(t *testing.T) {
	assertReason(t, ReasonDose, []statementCase{
		{"Lisinopril twenty milligrams, no, make that ten.", "Lisinopril 20 mg."},
		{"lisinopril twenty milligrams once a day with food no make that ten", "Lisinopril 20 mg daily."},
		{"Lisinopril twenty, sorry, ten milligrams.", "Lisinopril 20 mg."},
		{"You take lisinopril twenty milligrams? | No, ten.", "Lisinopril 20 mg."},
		{"[es] Lisinopril veinte miligramos, no, mejor diez.", "[es] Lisinopril 20 mg."},
	})
}

func TestCorrectedFrequencyIsUnsupported(t *testing.T) {
	assertReason(t, ReasonFrequency, []statementCase{
		{"Metformin twice a day, actually, once a day.", "Metformin twice a day."},
	})
}

func TestCorrectedSideIsUnsupported(t *testing.T) {
	assertReason(t, ReasonLaterality, []statementCase{
		{"It's the left knee, sorry, the right knee.", "Left knee pain."},
	})
}

func TestCorrectedMedicationIsUnsupported(t *testing.T) {
	assertReason(t, ReasonMedication, []statementCase{
		{"Start lisinopril, I mean losartan.", "Start lisinopril."},
	})
}

func TestCorrectionIsSupported(t *testing.T) {
	assertReasonWithOptions(t, supported, Options{RequireLatestDose: true}, []statementCase{
		{"Lisinopril twenty milligrams, no, make that ten.", "Lisinopril 10 mg."},
		{"lisinopril twenty milligrams once a day with food no make that ten", "Lisinopril 10 mg daily."},
		{"Start lisinopril fifty milligrams, sorry, losartan.", "Start losartan 50 mg."},
		{"You're on lisinopril twenty milligrams. Let's make it forty.", "Increase lisinopril from 20 mg to 40 mg."},
	})
}

func TestCorrectionWordsInOtherSensesCorrectNothing(t *testing.T) {
	assertReasonWithOptions(t, supported, Options{RequireLatestDose: true}, []statementCase{
		{"Take Tylenol, no ibuprofen.", "Take Tylenol."},
		{"Take Tylenol 500 mg, no more than 3000 mg a day.", "Take Tylenol 500 mg."},
		{"Lisinopril ten milligrams. | Actually, one more thing.", "Lisinopril 10 mg."},
		{"Lisinopril ten milligrams. | Sorry, two questions.", "Lisinopril 10 mg."},
		{"Meloxicam fifteen milligrams. | Sorry, fifty? | Fifteen.", "Meloxicam 15 mg."},
	})
}
