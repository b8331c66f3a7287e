package verifier

import "testing"

func TestDigitsAreCheckedInOtherLanguages(t *testing.T) {
	assertReason(t, ReasonDose, []statementCase{
		{"Take metformin five hundred milligrams.", "[fr] Prenez 850 mg de metformine."},
		{"Take metformin five hundred milligrams.", "[ar] تناول metformin ٨٥٠ ملغ."},
		{"Take metformin five hundred milligrams.", "[zh] 服用metformin850毫克。"},
		{"[de] Nehmen Sie Metformin 500 Milligramm.", "Take metformin 850 mg."},
	})
}

func TestMedicationsAreCheckedInOtherLanguages(t *testing.T) {
	assertReason(t, ReasonMedication, []statementCase{
		{"Take metformin.", "[fr] Prenez de l’amoxicilline."},
		{"Take metformin.", "[ko] Lisinopril을 복용하세요."},
	})
}

func TestFaithfulStatementInAnotherLanguageIsSupported(t *testing.T) {
	assertReasonWithOptions(t, supported, Options{RequireLatestDose: true}, []statementCase{
		{"Take metformin five hundred milligrams twice a day.", "[fr] Prenez 500 mg de metformine 2 fois par jour."},
		{"Take metformin five hundred milligrams twice a day.", "[zh] 每天2次，每次服用metformin500毫克。"},
		{"Take metformin five hundred milligrams and lisinopril ten milligrams.", "[vi] Uống 500 mg thuốc metformin và 10 mg thuốc lisinopril."},
		{"Stop the ibuprofen.", "[de] Nehmen Sie kein Ibuprofen mehr."},
		{"Increase the Lasix from twenty to forty milligrams.", "[fr] Lasix : passez de 20 mg à 40 mg."},
		{"[fr] Prenez 500 milligrammes de metformine deux fois par jour, pour le genou gauche.", "Metformin 500 mg twice a day, for the left knee."},
	})
}
