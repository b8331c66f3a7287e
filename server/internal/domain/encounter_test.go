package domain

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestPatientLabelIsMeasuredAfterTrimmingAndComposition(t *testing.T) {
	encounter := Encounter{PatientLabel: "\uFEFF " + strings.Repeat("e\u0301", 60) + "\u00A0"}

	require.NoError(t, encounter.Normalize())

	assert.Equal(t, strings.Repeat("\u00E9", 60), encounter.PatientLabel)
}

func TestEncounterIDMustLeaveRoomForItsNoteIDs(t *testing.T) {
	encounter := Encounter{ID: strings.Repeat("a", 101), PatientLabel: "J.D."}

	assert.ErrorContains(t, encounter.Normalize(), "id length 101 exceeds limit 100")
}
