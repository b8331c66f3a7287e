package verifier

import "testing"

func TestFifteenMilligramsDraftedAsFiftyIsUnsupported(t *testing.T) {
	assertReason(t, ReasonDose, []statementCase{
		{"Take meloxicam, fifteen milligrams.", "Take meloxicam 50 mg."},
		{"Take meloxicam, fifteen milligrams.", "[es] Tome 50 mg de meloxicam."},
		{"[es] Tome quince miligramos de meloxicam.", "Take meloxicam 50 mg."},
	})
}

func TestDoseThatWasNotSpokenIsUnsupported(t *testing.T) {
	assertReason(t, ReasonDose, []statementCase{
		{"Keep taking the lisinopril.", "Continue lisinopril 10 mg."},
		{"Digoxin point one two five milligrams.", "Digoxin 1.25 mg."},
		{"Azithromycin two fifty milligrams.", "Azithromycin 50 mg."},
		{"Prednisone forty milligrams for five days.", "Prednisone 5 mg."},
		{"Take half a tablet of the metoprolol.", "Take 1 tablet of metoprolol."},
		{"Take one tablet of Tylenol.", "Tylenol PO 2 tablets."},
		{"Take one tablet.", "[es] Tome 1 o 2 pastillas."},
		{"Take two puffs of albuterol.", "Take one puff of albuterol."},
		{"Take a tablet and a half of warfarin.", "Take 1 tablet of warfarin."},
		{"[es] Tome dos pastillas de ibuprofeno.", "[es] Tome una pastilla de ibuprofeno."},
	})
}

func TestDoseOfAnotherMedicationIsUnsupported(t *testing.T) {
	assertReason(t, ReasonDose, []statementCase{
		{"Take lisinopril ten milligrams and metformin five hundred milligrams.", "Take lisinopril 500 mg and metformin 10 mg."},
		{"Take ten milligrams of lisinopril and forty milligrams of Lipitor.", "Take lisinopril 40 mg."},
		{"continue lisinopril ten milligrams amlodipine five milligrams", "Continue amlodipine 10 mg."},
		{"She's on 500 mg metformin, 10 mg lisinopril.", "Metformin 10 mg."},
		{"Continue lisinopril and start metformin 500 mg.", "Lisinopril 500 mg."},
		{"He got forty of Lasix and twenty five of metoprolol.", "Received furosemide 25 mg."},
		{"Lantus twenty units and Humalog five units.", "Insulin glargine 5 units."},
		{"[es] Losartán cincuenta miligramos y amlodipino cinco miligramos.", "Losartan 5 mg and amlodipine 50 mg."},
	})
}

func TestDoseInAnotherUnitIsUnsupported(t *testing.T) {
	assertReason(t, ReasonUnit, []statementCase{
		{"Levothyroxine fifty micrograms.", "Levothyroxine 50 mg."},
		{"Lantus ten units.", "Lantus 10 mL."},
		{"Amoxicillin five milliliters.", "Amoxicillin 5 teaspoons."},
		{"[es] Levotiroxina cien microgramos.", "[es] Levotiroxina 100 mg."},
	})
}

func TestTabletCountDraftedAsAStrengthIsUnsupported(t *testing.T) {
	assertReason(t, ReasonUnit, []statementCase{
		{"Take two paracetamol at night.", "Paracetamol 2 g at night."},
		{"You can take three ibuprofen.", "Ibuprofen 3 mg."},
	})
}

func TestEquivalentDoseIsSupported(t *testing.T) {
	assertReason(t, supported, []statementCase{
		{"Ceftriaxone one gram.", "Ceftriaxone 1,000 mg."},
		{"Metformin five hundred twice a day.", "Metformin 500mg BID."},
		{"Take half a tablet of the metoprolol.", "Take ½ tablet of metoprolol."},
		{"Take a tablet and a half of warfarin.", "Take 1 1/2 tablets of warfarin."},
		{"Take three quarters of a tablet.", "Take 3/4 tablet."},
		{"Amlodipine two and a half milligrams.", "[es] Amlodipino 2,5 mg."},
		{"Take four hundred to six hundred milligrams of ibuprofen.", "Ibuprofen 400–600 mg."},
		{"Losartan instead of lisinopril, fifty milligrams.", "Losartan 50 mg."},
		{"He got forty of Lasix and twenty five of metoprolol.", "Received metoprolol 25 mg and furosemide 40 mg."},
		{"Lantus 10U qd", "Insulin 10 units daily."},
		{"Levothyroxine 50 µg", "LEVOTHYROXINE ５０ MCG"},
		{"[es] Metformina mil miligramos.", "[es] Metformina 1.000 mg."},
		{"Carvedilol three point one two five milligrams.", "[es] Carvedilol 3.125 mg."},
		{"Carvedilol three point one two five milligrams.", "[es] Carvedilol 3,125 mg."},
		{"[es] Tome 1 o 2 pastillas.", "Take 1 or 2 pills."},
		{"[es] Tome media pastilla.", "Take half a pill."},
	})
}
