package verifier

import "testing"

func TestOnceADayDraftedAsElevenTimesIsUnsupported(t *testing.T) {
	assertReason(t, ReasonFrequency, []statementCase{
		{"Take lisinopril once a day.", "[es] Tome lisinopril 11 veces al día."},
		{"Take lisinopril once a day.", "[es] Tome lisinopril once veces al día."},
	})
}

func TestDifferentFrequencyIsUnsupported(t *testing.T) {
	assertReason(t, ReasonFrequency, []statementCase{
		{"Metformin twice a day.", "Metformin daily."},
		{"Metformin twice daily.", "Metformin TID."},
		{"Methotrexate once a week.", "Take methotrexate every morning."},
		{"Ibuprofen every six to eight hours.", "Ibuprofen q4h."},
		{"Prednisone every other day.", "Prednisone every day."},
		{"Take the metformin every morning and every night.", "Metformin once a day."},
		{"Keep taking the metformin.", "Metformin twice a day."},
		{"Take the Flomax at bedtime.", "Take Flomax in the morning."},
		{"[es] Amoxicilina cada ocho horas.", "Amoxicillin twice a day."},
	})
}

func TestFrequencyOfAnotherOrderIsUnsupported(t *testing.T) {
	assertReason(t, ReasonFrequency, []statementCase{
		{"Metformin twice a day and lisinopril once a day.", "Lisinopril twice a day."},
		{"Take metformin twice a day, and keep taking lisinopril.", "Lisinopril twice a day."},
		{"Take naproxen twice a day and ice it four times a day.", "Naproxen 4 times a day."},
	})
}

func TestEquivalentFrequencyIsSupported(t *testing.T) {
	assertReason(t, supported, []statementCase{
		{"Metformin twice a day.", "Metformin b.i.d."},
		{"Metformin twice a day.", "Metformin every 12 hours."},
		{"Metformin 2x/day", "Take metformin 2 times each day."},
		{"Take the metformin in the morning and at night.", "Metformin twice daily."},
		{"Take the Lipitor at bedtime.", "Take Lipitor every night."},
		{"Methotrexate every Monday.", "Methotrexate once a week."},
		{"Tylenol q.6 h.", "Tylenol every 6 hours."},
		{"Ice it two or three times a day.", "Ice it 2-3 times daily."},
		{"Metformin and glipizide twice a day.", "Metformin twice a day."},
		{"Take lisinopril once a day.", "[es] Tome lisinopril una vez al día."},
		{"Prednisone 5 mg QOD", "[es] Prednisona 5 mg en días alternos."},
		{"[es] Tome la metformina dos veces por día.", "Metformin BID."},
		{"[es] Tome el losartán todas las mañanas.", "Losartan daily."},
	})
}
