package main

import (
	"os"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"windrow/server/internal/domain"
	"windrow/server/internal/drafting"
)

// buildBilingualVisit alternates between the languages of scriptedSentences.
func buildBilingualVisit() drafting.Transcript {
	var visit drafting.TranscriptVisit
	for index, texts := range scriptedSentences {
		language := []string{"en", "es"}[index%2]
		visit.Segments = append(visit.Segments, domain.TranscriptSegment{
			ID: strconv.Itoa(index), Speaker: domain.SpeakerClinician, Language: language, Text: texts[language],
		})
	}
	return drafting.Transcript{Visits: []drafting.TranscriptVisit{visit}}
}

func TestScriptedSentencesMatchThePreviewsScript(t *testing.T) {
	script, err := os.ReadFile("../../dev/speech/scriptedVisit.js")
	require.NoError(t, err)

	for _, texts := range scriptedSentences {
		assert.Contains(t, string(script), texts["en"])
		assert.Contains(t, string(script), texts["es"])
	}
}

func TestScriptedVisitHasNoUnsupportedStatementInEitherLanguage(t *testing.T) {
	for _, noteType := range drafting.ListNoteTypes() {
		for _, language := range []string{"en", "es"} {
			languages := drafting.ChooseLanguages(language, "en")

			note, err := drafting.ComposeNote(t.Context(), newSentenceDrafter(), buildBilingualVisit(), noteType, languages)

			require.NoError(t, err)
			for _, section := range note.Sections {
				assert.NotEmpty(t, section.Statements, section.Heading)
				assert.Empty(t, section.UnsupportedStatements, section.Heading)
			}
		}
	}
}
