package verifier

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"windrow/server/internal/domain"
)

func TestReplacedOrderIsSuperseded(t *testing.T) {
	assertReasonWithOptions(t, ReasonSuperseded, Options{RequireLatestDose: true}, []statementCase{
		{"Start lisinopril ten milligrams. | Okay. | Today we go to lisinopril twenty milligrams.", "Lisinopril 10 mg."},
		{"You're on lisinopril ten milligrams. Let's increase it to twenty.", "Lisinopril 10 mg."},
		{"Increase the Lasix from twenty to forty milligrams.", "Furosemide 20 mg."},
		{"Increase the Lasix from twenty to forty milligrams.", "Furosemide changed from 40 mg to 20 mg."},
		{"Go up on the Lasix to forty milligrams from twenty.", "Furosemide 20 mg."},
		{"Lasix twenty milligrams. | Okay. | I'm changing the Lasix to forty milligrams.", "Continued: furosemide 20 mg."},
		{"Lasix twenty milligrams. | Okay. | Now Lasix forty milligrams.", "Changed: furosemide 20 mg."},
		{"Lasix twenty milligrams. | Okay. | We'll do Lasix forty milligrams, okay?", "Furosemide 20 mg."},
		{"Metformin 500 mg once a day. | Okay. | Take the metformin twice a day now.", "Metformin 500 mg daily."},
		{"Start lisinopril ten milligrams. | I have a cough. | Stop the lisinopril.", "Lisinopril 10 mg."},
		{"[es] Lisinopril diez miligramos. | Bien. | Vamos a subir el lisinopril a veinte.", "[es] Lisinopril 10 mg."},
		{"[es] Subimos el lisinopril de diez a veinte miligramos.", "Lisinopril 10 mg."},
	})
}

func TestLatestOrderIsSupported(t *testing.T) {
	assertReasonWithOptions(t, supported, Options{RequireLatestDose: true}, []statementCase{
		{"Start lisinopril ten milligrams. | Okay. | Increase the lisinopril to twenty milligrams.", "Lisinopril 20 mg."},
		{"Increase the Lasix from twenty to forty milligrams.", "Changed: furosemide 40 mg (was 20 mg)."},
		{"Increase the Lasix from twenty to forty milligrams.", "[es] Cambiado: furosemida de 20 mg a 40 mg."},
		{"Prednisone forty milligrams for three days. Then twenty milligrams.", "Prednisone 40 mg for 3 days."},
		{"Metformin 1000 mg in the morning. Metformin 500 mg at night.", "Metformin 1000 mg in the morning."},
		{"Tylenol five hundred milligrams. Take two tablets.", "Tylenol 500 mg."},
		{"Tylenol 500 mg every six hours. Never take more than 3000 mg a day.", "Tylenol 500 mg every 6 hours."},
		{"Take lisinopril twenty milligrams. | I used to take lisinopril ten milligrams.", "Lisinopril 20 mg."},
		{"Take lisinopril ten milligrams. If it stays high we might go to twenty milligrams.", "Lisinopril 10 mg."},
		{"Take lisinopril ten milligrams. If it stays high, we'll go up to twenty milligrams.", "Lisinopril 10 mg."},
		{"Take lisinopril daily. Check your pressure twice a day.", "Lisinopril daily."},
		{"Take Lasix forty milligrams. Keep your sodium under two grams.", "Lasix 40 mg."},
		{"Take Lasix forty milligrams, and a two gram sodium diet.", "Lasix 40 mg."},
		{"Take metoprolol 25 mg. Hold the metoprolol if you feel dizzy.", "Metoprolol 25 mg."},
		{"Hold the metformin. | Okay. | Restart the metformin today.", "Take metformin."},
		{"Start lisinopril ten milligrams. | I have a cough. | Stop the lisinopril.", "Stopped: lisinopril 10 mg."},
	})
}

func TestOrderReplacedInConversationIsSuperseded(t *testing.T) {
	assertReasonWithOptions(t, ReasonSuperseded, Options{RequireLatestDose: true}, []statementCase{
		{"Lasix twenty milligrams. | Okay. | When you get home, take Lasix forty milligrams.", "Lasix 20 mg."},
		{"Lasix twenty milligrams. | Okay. | How about we go up on the Lasix to forty? | Sure.", "Lasix 20 mg."},
		{"Lantus twenty units. | Okay. | Lantus insulin twenty four units.", "Insulin 20 units."},
		{"Lantus twenty units. | Okay. | Let's take the insulin up to twenty four units.", "Lantus 20 units."},
		{"Start lisinopril ten milligrams. | Okay. | Stop the lisinopril, the lisinopril is causing that cough.", "Lisinopril 10 mg."},
		{"[es] Lisinopril diez miligramos. | ¿Lo cambiamos? | Sí, tome lisinopril veinte miligramos.", "Lisinopril 10 mg."},
	})
}

func TestMedicationThatWasLaterWithdrawnIsSuperseded(t *testing.T) {
	assertReasonWithOptions(t, ReasonSuperseded, Options{RequireLatestDose: true}, []statementCase{
		{"Start ceftriaxone. | Okay. | We're switching the ceftriaxone to cefdinir.", "Continued: ceftriaxone."},
		{"Start lisinopril. | Okay. | Take losartan instead of lisinopril.", "Continue lisinopril."},
		{"Take ibuprofen 400 mg. | Okay. | Don't take the ibuprofen anymore.", "Ibuprofen 400 mg."},
		{"[es] Tome ibuprofeno 400 mg. | Bien. | Ya no tome el ibuprofeno.", "Ibuprofen 400 mg."},
		{"Lantus twenty units. | Okay. | Stop the insulin.", "Lantus 20 units."},
	})
}

func TestRecollectionDoesNotRestoreAnOrder(t *testing.T) {
	assertReasonWithOptions(t, ReasonSuperseded, Options{RequireLatestDose: true}, []statementCase{
		{"Increase the Lasix to forty milligrams. | Okay. | You came in on Lasix twenty milligrams.", "Lasix 20 mg."},
		{"Start lisinopril. | Okay. | Stop the lisinopril. | Why? | The lisinopril caused that cough.", "Continue lisinopril."},
	})
}

func TestPartialStopLeavesTheOrderInForce(t *testing.T) {
	assertReasonWithOptions(t, supported, Options{RequireLatestDose: true}, []statementCase{
		{"Take naproxen 500 mg. Don't take the naproxen with alcohol.", "Naproxen 500 mg."},
		{"Start the lisinopril twenty milligrams and stop the lisinopril ten milligrams.", "Lisinopril 20 mg."},
	})
}

func TestLabValueReplacesNoDose(t *testing.T) {
	assertReasonWithOptions(t, supported, Options{RequireLatestDose: true}, []statementCase{
		{"Take potassium twenty milliequivalents daily. Your potassium is three point one.", "Potassium 20 mEq daily."},
	})
}

func TestDoseChangedOnDayTwoIsSupersededOnlyWithRequireLatestDose(t *testing.T) {
	verifier := New(buildAdmission("Start Lasix twenty milligrams. | Lasix forty milligrams today. | Keep the Lasix going."))
	statement := domain.Statement{Text: "Furosemide 20 mg.", SegmentIDs: []string{"0"}}

	assert.Equal(t, ReasonSuperseded, verifier.VerifyStatement(statement, Options{Language: "en", RequireLatestDose: true}))
	assert.Equal(t, supported, verifier.VerifyStatement(statement, Options{Language: "en"}))
}

func TestStopIsSupersededOnlyByARestartInALaterEncounter(t *testing.T) {
	const transcript = "Hold the metformin. | Restart the metformin tomorrow."
	statement := domain.Statement{Text: "Hold metformin.", SegmentIDs: []string{"0"}}
	options := Options{Language: "en", RequireLatestDose: true}

	assert.Equal(t, ReasonSuperseded, New(buildAdmission(transcript)).VerifyStatement(statement, options))
	assert.Equal(t, supported, New(buildMonologue(transcript)).VerifyStatement(statement, options))
}
