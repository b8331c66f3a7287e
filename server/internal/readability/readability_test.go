package readability

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func requireGrade(t *testing.T, text, language string) float64 {
	t.Helper()
	grade, isSupported := MeasureGrade(text, language)
	require.True(t, isSupported)
	return grade
}

func TestEnglishGradeFollowsFleschKincaid(t *testing.T) {
	// 8 words and 12 syllables: 0.39 * 8 + 11.8 * 1.5 - 15.59.
	assert.Equal(t, 5.2, requireGrade(t, "Call the clinic if your fever returns today.", "en-US"))
}

func TestSpanishGradeFollowsCrawford(t *testing.T) {
	// 8 words and 14 syllables: -0.205 * 12.5 + 0.049 * 175 - 3.407.
	assert.Equal(t, 2.6, requireGrade(t, "Llame a la clínica si tiene fiebre alta.", "ES"))
}

func TestMedicationNamesDoNotRaiseTheGrade(t *testing.T) {
	assert.Equal(t,
		requireGrade(t, "Continue taking tablets every morning.", "en"),
		requireGrade(t, "Continue taking hydrochlorothiazide tablets every morning.", "en"))
}

func TestLineBreakEndsASentence(t *testing.T) {
	assert.Equal(t,
		requireGrade(t, "Continue taking tablets. Avoid heavy lifting.", "en"),
		requireGrade(t, "Continue taking tablets\nAvoid heavy lifting", "en"))
}

func TestTitleOrDecimalPointEndsNoSentence(t *testing.T) {
	assert.Equal(t,
		requireGrade(t, "Today Dr Lee ordered 25 milligrams every morning.", "en"),
		requireGrade(t, "Today Dr. Lee ordered 2.5 milligrams every morning.", "en"))
}

func TestGradeIsNeverNegative(t *testing.T) {
	assert.Zero(t, requireGrade(t, "Rest.", "en"))
}

func TestOtherLanguageHasNoGrade(t *testing.T) {
	_, isSupported := MeasureGrade("Appelez la clinique.", "fr")

	assert.False(t, isSupported)
}

func TestTextWithOnlyMedicationNamesHasNoGrade(t *testing.T) {
	_, isSupported := MeasureGrade("Metformin.\n", "en")

	assert.False(t, isSupported)
}

func BenchmarkMeasureGrade(b *testing.B) {
	for _, sentenceCount := range []int{30, 300} {
		b.Run(fmt.Sprintf("sentences=%d", sentenceCount), func(b *testing.B) {
			text := strings.Repeat("Take lisinopril 20 mg every morning for your blood pressure.\n", sentenceCount)
			for b.Loop() {
				MeasureGrade(text, "en")
			}
		})
	}
}
