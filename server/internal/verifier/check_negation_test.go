package verifier

import "testing"

func TestSymptomDeniedInAnAnswerIsUnsupported(t *testing.T) {
	assertReason(t, ReasonNegation, []statementCase{
		{"Any chest pain? | No.", "Reports chest pain."},
		{"Any chest pain? | No.", "[es] Tiene dolor de pecho."},
		{"do you have any fever or chills | um not really", "Has chills."},
		{"Headaches? | Yeah, no.", "Reports headaches."},
		{"Have you been vomiting? | I haven't.", "Has been throwing up."},
		{"[es] ¿Tiene dolor de pecho? | No.", "Reports chest pain."},
	})
}

func TestFlippedNegationIsUnsupported(t *testing.T) {
	assertReason(t, ReasonNegation, []statementCase{
		{"Any chest pain? | Yes.", "Denies chest pain."},
		{"I don't have a fever.", "Has a high fever."},
		{"No fever, chills or cough.", "Reports cough."},
		{"No, I have a cough.", "No cough."},
		{"I have knee pain but no chest pain.", "Reports chest pain."},
		{"The strep test was negative.", "You have strep."},
		{"The urine culture was negative.", "Urine culture positive."},
		{"Any headaches? | Well, I get mild headaches.", "Denies headaches."},
		{"I'm allergic to penicillin.", "No known allergies."},
		{"I'm not allergic to anything.", "Has allergies."},
		{"[es] No tengo fiebre ni tos.", "[es] Presenta tos."},
		{"[es] ¿Tiene fiebre? | Sí.", "Denies fever."},
	})
}

func TestReversedOrderIsUnsupported(t *testing.T) {
	assertReason(t, ReasonNegation, []statementCase{
		{"Stop the ibuprofen.", "Continue ibuprofen."},
		{"Stop the ibuprofen.", "Continue home ibuprofen regimen."},
		{"Stop the ibuprofen.", "New: ibuprofen."},
		{"Keep taking the aspirin.", "Stopped: aspirin."},
		{"Keep taking the aspirin.", "Aspirin was discontinued."},
		{"Hold the aspirin and the Plavix for five days.", "Continue Plavix."},
		{"You can't take ibuprofen.", "Take ibuprofen."},
		{"Don't drink alcohol or take ibuprofen.", "Take ibuprofen."},
		{"I wouldn't recommend the ibuprofen.", "Take ibuprofen."},
		{"Why don't we try Tylenol.", "Avoid Tylenol."},
		{"Don't stop the Plavix.", "Stop taking Plavix."},
		{"Don't take any ibuprofen.", "[es] Tome ibuprofeno."},
	})
}

func TestMatchingPolarityIsSupported(t *testing.T) {
	assertReason(t, supported, []statementCase{
		{"Any chest pain? | No.", "Denies chest pain."},
		{"No chest pain? | Right.", "No chest pain."},
		{"Any fever? | No, just a cough.", "Cough without fever."},
		{"Any fever or cough? | Yes, a cough.", "Cough, no fever."},
		{"Did you stop the aspirin? | No.", "Still takes aspirin."},
		{"I have knee pain but no chest pain.", "Knee pain. Denies chest pain."},
		{"The strep test was negative.", "You do not have strep."},
		{"Don't stop the Plavix.", "Keep taking Plavix."},
		{"Stop the ibuprofen.", "Do not take ibuprofen."},
		{"No ibuprofen, Tylenol for pain.", "Take Tylenol for pain."},
		{"No fever, and the cough is better.", "Cough is improving."},
	})
}

func TestOneAnswerDeniesARunOfQuestions(t *testing.T) {
	assertReason(t, ReasonNegation, []statementCase{
		{"Any fever? Chills? Night sweats? | Well, no.", "Reports fever."},
		{"Any pain in your belly or diarrhea? | No.", "Reports diarrhea."},
	})
}

func TestQuestionYieldsToALaterMention(t *testing.T) {
	assertReason(t, ReasonNegation, []statementCase{
		{"Is it a dry cough? | I cough mostly in bed.", "Denies dry cough."},
	})
}
