package main

import (
	"context"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"windrow/server/internal/domain"
	"windrow/server/internal/drafting"
)

// draftSpeech returns the sentences of one clinician segment by section key.
func draftSpeech(ctx context.Context, drafter *sentenceDrafter, noteType drafting.NoteType, text string) (map[string][]string, error) {
	transcript := drafting.Transcript{Visits: []drafting.TranscriptVisit{{
		Segments: []domain.TranscriptSegment{{ID: "segment-1", Speaker: domain.SpeakerClinician, Text: text}},
	}}}
	statements, err := drafter.Draft(ctx, transcript, noteType, drafting.Languages{Note: "en"})
	sentences := map[string][]string{}
	for _, statement := range statements {
		sentences[statement.SectionKey] = append(sentences[statement.SectionKey], statement.Text)
	}
	return sentences, err
}

func createConfiguredDrafter(t *testing.T, settings string) *sentenceDrafter {
	drafter := newSentenceDrafter()
	response := httptest.NewRecorder()
	drafter.ServeHTTP(response, httptest.NewRequest(http.MethodPut, "/dev/drafter", strings.NewReader(settings)))
	require.Equal(t, http.StatusNoContent, response.Code)
	return drafter
}

var discharge, _ = drafting.FindNoteType("discharge")

func TestSentenceDrafterSortsSentencesIntoSections(t *testing.T) {
	sentences, err := draftSpeech(t.Context(), newSentenceDrafter(), discharge,
		"You came in with a fever. This looks like pneumonia. Take warfarin 2.5 mg at night. "+
			"See Dr. Lee for a follow-up in a week. The blood culture is still pending")

	require.NoError(t, err)
	assert.Equal(t, map[string][]string{
		"admissionReason":    {"You came in with a fever."},
		"dischargeDiagnoses": {"This looks like pneumonia."},
		"medications":        {"Take warfarin 2.5 mg at night."},
		"followUp":           {"See Dr. Lee for a follow-up in a week."},
		"pendingResults":     {"The blood culture is still pending"},
	}, sentences)
}

func TestSentenceDrafterSortsADictation(t *testing.T) {
	progress, _ := drafting.FindNoteType("progress")

	sentences, err := draftSpeech(t.Context(), newSentenceDrafter(), progress,
		"He presents with knee pain. He takes metformin. The knee is tender. I think this is gout. Rest and ice the knee.")

	require.NoError(t, err)
	assert.Equal(t, map[string][]string{
		"subjective": {"He presents with knee pain.", "He takes metformin."},
		"objective":  {"The knee is tender."},
		"assessment": {"I think this is gout."},
		"plan":       {"Rest and ice the knee."},
	}, sentences)
}

func TestSentenceDrafterSkipsQuestionsAndSmallTalk(t *testing.T) {
	sentences, err := draftSpeech(t.Context(), newSentenceDrafter(), discharge,
		"Good morning, it is nice to see you again. Do you have any chest pain? Okay. do you have a fever")

	require.NoError(t, err)
	assert.Empty(t, sentences)
}

func TestSentenceDrafterUsesTheFirstSectionOfAnUnknownNoteType(t *testing.T) {
	noteType := drafting.NoteType{Sections: []drafting.SectionDefinition{{Key: "summary"}, {Key: "question"}}}

	sentences, err := draftSpeech(t.Context(), newSentenceDrafter(), noteType, "Take aspirin.")

	require.NoError(t, err)
	assert.Equal(t, map[string][]string{"summary": {"Take aspirin."}}, sentences)
}

func TestSentenceDrafterFailsWhenSetToFail(t *testing.T) {
	_, err := draftSpeech(t.Context(), createConfiguredDrafter(t, `{"isFailing": true}`), discharge, "Take aspirin.")

	assert.ErrorContains(t, err, "isFailing")
}

func TestSentenceDrafterWaitsForItsDelay(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		startedAt := time.Now()

		_, err := draftSpeech(t.Context(), createConfiguredDrafter(t, `{"delayMs": 90000}`), discharge, "Take aspirin.")

		require.NoError(t, err)
		assert.Equal(t, 90*time.Second, time.Since(startedAt))
	})
}
