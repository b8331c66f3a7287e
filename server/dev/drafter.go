package main

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"
	"slices"
	"sync/atomic"
	"time"

	"windrow/server/internal/drafting"
)

// sentenceDrafter stands in for the language model. It quotes the transcript's
// sentences under fitting headings, and translates only the scripted visit.
type sentenceDrafter struct {
	settings atomic.Pointer[drafterSettings]
}

// drafterSettings is the body of PUT /dev/drafter.
type drafterSettings struct {
	IsFailing bool   `json:"isFailing"`
	DelayMs   uint32 `json:"delayMs"`
}

func newSentenceDrafter() *sentenceDrafter {
	drafter := &sentenceDrafter{}
	drafter.settings.Store(&drafterSettings{})
	return drafter
}

func (d *sentenceDrafter) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	var settings drafterSettings
	if err := json.NewDecoder(request.Body).Decode(&settings); err != nil {
		http.Error(writer, err.Error(), http.StatusBadRequest)
		return
	}
	d.settings.Store(&settings)
	writer.WriteHeader(http.StatusNoContent)
}

func (d *sentenceDrafter) Draft(
	ctx context.Context, transcript drafting.Transcript, noteType drafting.NoteType, languages drafting.Languages,
) ([]drafting.SectionStatement, error) {
	settings := d.settings.Load()
	select {
	case <-time.After(time.Duration(settings.DelayMs) * time.Millisecond):
	case <-ctx.Done():
		return nil, ctx.Err()
	}
	if settings.IsFailing {
		return nil, errors.New("the dev drafter's isFailing is true")
	}
	return quoteTranscript(transcript, noteType, languages), nil
}

// CheckEntailment accepts every statement, since each one quotes its citation.
func (d *sentenceDrafter) CheckEntailment(
	_ context.Context, _ drafting.Transcript, statements []drafting.SectionStatement,
) ([]bool, error) {
	return slices.Repeat([]bool{true}, len(statements)), nil
}
