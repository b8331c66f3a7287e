package verifier

import "testing"

func TestStatementOfUnpunctuatedSpeechIsSupported(t *testing.T) {
	assertReason(t, supported, []statementCase{
		{"stop the ibuprofen take tylenol", "Take Tylenol."},
		{"stop the lisinopril keep taking the metformin", "Continue metformin."},
		{"any fever | no just a cough", "Reports cough."},
		{"there is no rash your throat is red", "Throat is red."},
		{"TAKE METFORMIN FIVE HUNDRED M G B I D", "Metformin 500 mg twice daily."},
		{"give point five milligrams of ativan q six hours", "Lorazepam 0.5 mg every 6 hours."},
	})
}

func TestDenialInUnpunctuatedSpeechIsFound(t *testing.T) {
	assertReason(t, ReasonNegation, []statementCase{
		{"fever | no", "Reports fever."},
		{"[es] tiene fiebre | no", "Reports fever."},
		{"any fever no i feel okay", "Reports fever."},
		{"i havent had any fever", "Reports fever."},
	})
}
