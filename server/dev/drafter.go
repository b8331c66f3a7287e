package main

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"
	"regexp"
	"slices"
	"strings"
	"sync/atomic"
	"time"

	"windrow/server/internal/domain"
	"windrow/server/internal/drafting"
)

// sentenceDrafter stands in for the language model. It quotes the transcript's
// sentences under fitting headings, and neither summarizes nor translates.
type sentenceDrafter struct {
	settings atomic.Pointer[drafterSettings]
}

// drafterSettings is the body of PUT /dev/drafter.
type drafterSettings struct {
	IsFailing bool   `json:"isFailing"`
	DelayMs   uint32 `json:"delayMs"`
}

// sentencePattern does not end a sentence inside "2.5" or after "Dr.".
var sentencePattern = regexp.MustCompile(`(?m)(?:\b(?:Dra?|Mrs?|Ms|Sra?)\. |.)+?(?:[.!?]+(?:\s|$)|[。！？]|$)`)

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
	ctx context.Context, transcript drafting.Transcript, noteType drafting.NoteType, _ drafting.Languages,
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

	var statements []drafting.SectionStatement
	for _, segment := range transcript.ListSegments() {
		for _, sentence := range sentencePattern.FindAllString(segment.Text, -1) {
			sentence = strings.TrimSpace(sentence)
			if sectionKey, isRelevant := chooseSection(sentence, segment, noteType); isRelevant {
				statements = append(statements, drafting.SectionStatement{
					SectionKey: sectionKey,
					Statement:  domain.Statement{Text: sentence, ReviewText: sentence, SegmentIDs: []string{segment.ID}},
				})
			}
		}
	}
	return statements, nil
}

// CheckEntailment accepts every statement, since each one quotes its citation.
func (d *sentenceDrafter) CheckEntailment(
	_ context.Context, _ drafting.Transcript, statements []drafting.SectionStatement,
) ([]bool, error) {
	return slices.Repeat([]bool{true}, len(statements)), nil
}
