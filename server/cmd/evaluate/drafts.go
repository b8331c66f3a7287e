package main

import (
	"context"
	"flag"
	"fmt"
	"os"
	"time"

	"windrow/server/internal/config"
	"windrow/server/internal/domain"
	"windrow/server/internal/drafting"
	"windrow/server/internal/llm"
)

type draftResult struct {
	note    domain.Note
	latency time.Duration
	err     error
}

// evaluateDrafts drafts every note type for a sample of encounters, one at a time,
// with the model that the LLM_* variables name.
func evaluateDrafts(ctx context.Context, arguments []string) (any, error) {
	flags := flag.NewFlagSet("drafts", flag.ContinueOnError)
	encounterLimit := flags.Uint("limit", 10, "number of encounters to draft, or 0 for all")
	noteLanguage := flags.String("language", "en", "BCP 47 tag of the notes; any but English also gets English review text")
	dataDirectory, err := parseFlags(flags, arguments)
	if err != nil {
		return nil, err
	}
	settings, err := config.LoadLLM(os.Environ())
	if err != nil {
		return nil, err
	}
	encounters, err := readEncounters(dataDirectory)
	if err != nil {
		return nil, err
	}

	drafter := llm.NewDrafter(llm.Config(settings))
	languages := drafting.ChooseLanguages(domain.CanonicalizeLanguageTag(*noteLanguage), "en")
	resultsByNoteType := map[string][]draftResult{}
	for _, encounter := range sampleEncounters(encounters, int(*encounterLimit)) {
		for _, noteType := range drafting.ListNoteTypes() {
			result := measureDraft(ctx, drafter, encounter, noteType, languages)
			if ctx.Err() != nil {
				return nil, ctx.Err()
			}
			resultsByNoteType[noteType.Type] = append(resultsByNoteType[noteType.Type], result)
		}
	}
	return buildDraftsReport(settings.Model, resultsByNoteType)
}

// sampleEncounters takes evenly spaced encounters, so that each file of the dataset is represented.
func sampleEncounters(encounters []datasetEncounter, limit int) []datasetEncounter {
	if limit <= 0 || limit >= len(encounters) {
		return encounters
	}
	sample := make([]datasetEncounter, limit)
	for index := range sample {
		sample[index] = encounters[index*len(encounters)/limit]
	}
	return sample
}

func measureDraft(
	ctx context.Context, drafter drafting.NoteDrafter, encounter datasetEncounter,
	noteType drafting.NoteType, languages drafting.Languages,
) draftResult {
	startedAt := time.Now()
	// A fixed date lets the model's server cache the transcript across note types, as it does in production.
	visitDate := time.Date(2026, time.January, 5, 9, 0, 0, 0, time.UTC)
	transcript := drafting.Transcript{Visits: []drafting.TranscriptVisit{{StartedAt: visitDate, Segments: encounter.Segments}}}
	note, err := drafting.ComposeNote(ctx, drafter, transcript, noteType, languages)
	latency := time.Since(startedAt)
	if err != nil {
		fmt.Fprintln(os.Stderr, encounter.ID, noteType.Type, err)
	} else {
		fmt.Fprintln(os.Stderr, encounter.ID, noteType.Type, latency.Round(time.Millisecond))
	}
	return draftResult{note: note, latency: latency, err: err}
}
