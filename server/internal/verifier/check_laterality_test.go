package verifier

import "testing"

func TestDifferentSideIsUnsupported(t *testing.T) {
	assertReason(t, ReasonLaterality, []statementCase{
		{"My right knee hurts.", "Left knee pain."},
		{"My right knee and left shoulder hurt.", "Left knee pain."},
		{"All right, so the knee hurts right now, right?", "Right knee pain."},
		{"There is swelling on the left.", "Bilateral swelling."},
		{"L ankle swollen", "Right ankle swelling."},
		{"[es] Me duele la rodilla derecha y el hombro izquierdo.", "Left knee pain."},
		{"My right knee hurts.", "[es] Le duele la rodilla izquierda."},
	})
}

func TestSpokenSideIsSupported(t *testing.T) {
	assertReason(t, supported, []statementCase{
		{"Which knee? | The left one.", "Left knee pain."},
		{"Which knee? | Left.", "Left knee pain."},
		{"Which knee, left or right? | Right.", "Right knee pain."},
		{"Your right knee is swollen. The right knee is warm. The left knee looks fine.", "Left knee is normal."},
		{"Both ankles are swollen.", "Bilateral ankle edema."},
		{"The left and right ears are red.", "Both ears are red."},
		{"Your lungs are clear.", "Lungs clear bilaterally."},
		{"[es] Me duele la rodilla derecha.", "Right knee pain."},
	})
}

func TestOtherSensesOfLeftAndRightNeedNoSupport(t *testing.T) {
	assertReason(t, supported, []statementCase{
		{"Come in at once if it gets worse.", "Come in right away if it gets worse."},
		{"She went home before the scan.", "She left before the scan."},
		{"We'll work out what you need.", "We will find the right dose."},
	})
}

func TestSideOfAnotherFindingIsUnsupported(t *testing.T) {
	assertReason(t, ReasonLaterality, []statementCase{
		{"Your right knee is swollen. The left knee looks fine.", "Left knee swelling."},
		{"There are crackles at the left base. Pulses are strong bilaterally.", "Crackles at the right base."},
	})
}

func TestSideThatWasMentionedInPassingIsUnsupported(t *testing.T) {
	assertReason(t, ReasonLaterality, []statementCase{
		{"Show me the right wrist. Now the left wrist. I will splint the right wrist.", "Left wrist sprain."},
	})
}

func TestSideThatWasOnlyOfferedIsUnsupported(t *testing.T) {
	assertReason(t, ReasonLaterality, []statementCase{
		{"Which knee, left or right? | Right.", "Left knee pain."},
	})
}
