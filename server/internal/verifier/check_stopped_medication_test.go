package verifier

import "testing"

func TestStopThatWasNotSpokenIsUnsupported(t *testing.T) {
	assertReason(t, ReasonNegation, []statementCase{
		{"Keep taking the aspirin. If the aspirin upsets your stomach, call me.", "Stop aspirin."},
		{"Are you taking the aspirin? | Every day.", "Stopped: aspirin."},
		{"Stop the ibuprofen and take Tylenol.", "Stop Tylenol."},
		{"[es] Deje el ibuprofeno y tome paracetamol.", "Stop acetaminophen."},
	})
}
