package drafting

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestCorrectNotationRewritesUnsafeForms(t *testing.T) {
	for _, testCase := range []struct{ language, text, expected string }{
		{"en", "Warfarin 5.0 mg.", "Warfarin 5 mg."},
		{"en", "Lisinopril 10.00mg, 2.50 mg or 100.0 mcg/day", "Lisinopril 10mg, 2.5 mg or 100 mcg/day"},
		{"en", "Lorazepam .5 mg (.25-.50 mg)", "Lorazepam 0.5 mg (0.25-0.5 mg)"},
		{"en", "Glargine 10U at night, lispro 4 u.", "Glargine 10 units at night, lispro 4 units."},
		{"en", "Add 1 U, up to 21.0 U", "Add 1 unit, up to 21 units"},
		{"en", "Heparin 18 U/kg/hr", "Heparin 18 units/kg/hr"},
		{"en-US", "Vitamin D 2,000 IU QD.", "Vitamin D 2,000 international units daily."},
		{"en", "Aspirin q.d. with food. Iron Q.O.D. Recheck.", "Aspirin daily with food. Iron every other day. Recheck."},
		{"en", "MSO4 2 mg and MgSO4 2 g", "morphine sulfate 2 mg and magnesium sulfate 2 g"},
		{"es", "Insulina 10 U y vitamina D 800 UI QD.", "Insulina 10 unidades y vitamina D 800 unidades internacionales cada día."},
		{"de", "Ramipril 5,0 mg", "Ramipril 5 mg"},
	} {
		assert.Equal(t, testCase.expected, correctNotation(testCase.text, testCase.language))
	}
}

func TestCorrectNotationLeavesOtherMeaningsUnchanged(t *testing.T) {
	for _, testCase := range []struct{ language, text string }{
		{"en", "Creatinine 1.0 mg/dL, potassium 4.0 mEq/L, hemoglobin 9.0 g/dL, INR 2.0."},
		{"en", "Bilirubin 1.0 milligrams per deciliter, vancomycin trough 15.0 mcg/mL."},
		{"en", "ALT 40 U/L and AST 35 IU/L."},
		{"en", "A 2.0 cm nodule, temperature 37.0 degrees."},
		{"en", "Digoxin 0.125 mg, 1,000 mg, 0.05 mg, 10 mg."},
		{"en", "Lead V3 U waves. Send 1 U/A. Use 1 U-100 pen."},
		{"en", "History of MS. Takes it QID."},
		{"es", "Metformina 1.000 mg o 2.500 mg."},
		{"es", "Duerma 7 u 8 horas."},
		{"fr", "Vitamine D 800 UI."},
	} {
		assert.Equal(t, testCase.text, correctNotation(testCase.text, testCase.language))
	}
}
