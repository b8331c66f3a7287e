package verifier

import "testing"

func TestDifferentNumberIsUnsupported(t *testing.T) {
	assertReason(t, ReasonNumber, []statementCase{
		{"Your pressure is one forty over ninety.", "BP 140/80."},
		{"Your pressure is one forty over ninety.", "BP 90/140."},
		{"It was 140 over 90, then 130 over 80.", "BP 140/80."},
		{"Your A1c is seven point two.", "A1c 7.8%."},
		{"Come back in two weeks.", "Come back in a week."},
		{"Come back in two weeks. I have three things for you.", "Follow up in 3 weeks."},
		{"You have stage two disease, and three nodes.", "Stage 3 disease."},
		{"[es] Vuelva en dos semanas.", "Return in 3 weeks."},
	})
}

func TestNumberInAnotherUnitIsUnsupported(t *testing.T) {
	assertReason(t, ReasonUnit, []statementCase{
		{"Come back in two weeks.", "Follow up in 2 months."},
		{"You gained five pounds.", "Gained 5 kg."},
		{"It is two by three centimeters.", "Measures 2 x 3 mm."},
	})
}

func TestEquivalentNumberIsSupported(t *testing.T) {
	assertReason(t, supported, []statementCase{
		{"Your pressure is one forty over ninety.", "BP 140/90 mmHg."},
		{"Your A1c is seven point two.", "A1c 7.2%."},
		{"Your A one C is seven point two.", "HbA1c 7.2%."},
		{"Oxygen is ninety four percent on three liters.", "SpO2 94% on 3 L O2."},
		{"Her temperature was one oh two point four.", "Temperature 102.4 °F."},
		{"Come back in two weeks.", "Come back in 14 days."},
		{"Come back in a couple of weeks.", "Follow up in 2 weeks."},
		{"Come back next week.", "Follow up in 1 week."},
		{"She is forty five, and has had diabetes for ten years.", "45-year-old with diabetes for 10 years."},
		{"See you March third at eight thirty.", "Appointment on March 3 at 8:30."},
		{"Her sugars run in the one forties.", "Glucose in the 140s."},
		{"It is a middle ear infection.", "[es] Es una infección del oído medio."},
		{"Come at nine.", "Come at 9:00."},
		{"You tested positive for COVID.", "Positive for COVID-19."},
		{"Call nine one one if it gets worse.", "Call 911 if it gets worse."},
		{"This pill can make you dizzy.", "One of your pills can make you dizzy."},
		{"[es] La presión está en ciento cuarenta sobre noventa.", "BP 140/90."},
	})
}

func TestValueOfAnotherMeasurementIsUnsupported(t *testing.T) {
	assertReason(t, ReasonNumber, []statementCase{
		{"Potassium is three point one and creatinine is one point four.", "Creatinine 3.1."},
		{"K 3.1, Cr 1.4", "Potassium 1.4."},
		{"[es] El pulso es ochenta y ocho y la temperatura noventa y nueve.", "Heart rate 99."},
	})
}

func TestDurationOfAnotherOrderIsUnsupported(t *testing.T) {
	assertReason(t, ReasonNumber, []statementCase{
		{"Take amoxicillin for ten days and prednisone for five days.", "Prednisone for 10 days."},
		{"Take amoxicillin twice a day for ten days. Come back in fourteen days.", "Amoxicillin twice a day for 14 days."},
	})
}
