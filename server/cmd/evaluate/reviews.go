package main

import (
	"context"
	"flag"
	"path/filepath"
	"regexp"
	"slices"
	"strings"

	"windrow/server/internal/lexicon"
)

var sentenceEndPattern = regexp.MustCompile(`\.\s+|\.$|\n`)

// reviewedNote is a line of clinician-reviews.jsonl.
type reviewedNote struct {
	EncounterID string `json:"encounterId"`
	Note        string `json:"note"`
	Reviews     []struct {
		IncorrectStatements []struct {
			Text string `json:"text"`
		} `json:"incorrectStatements"`
	} `json:"reviews"`
}

type reviewsReport struct {
	MarkedSentenceCount   int     `json:"markedSentenceCount"`
	DetectionRate         float64 `json:"detectionRate"`
	UnmarkedSentenceCount int     `json:"unmarkedSentenceCount"`
	UnmarkedRejectionRate float64 `json:"unmarkedRejectionRate"`
}

// evaluateReviews measures how many of the sentences that clinicians marked as incorrect the rules reject.
// These notes have no citations, so each sentence cites the segments that resemble it most.
func evaluateReviews(_ context.Context, arguments []string) (any, error) {
	dataDirectory, err := parseFlags(flag.NewFlagSet("reviews", flag.ContinueOnError), arguments)
	if err != nil {
		return nil, err
	}
	encounters, err := readEncounters(dataDirectory)
	if err != nil {
		return nil, err
	}
	notes, err := readJSONLines[reviewedNote](filepath.Join(dataDirectory, "clinician-reviews.jsonl"))
	if err != nil {
		return nil, err
	}
	markedCases, unmarkedCases := buildReviewCases(notes, encounters)
	results, err := verifyCases(slices.Concat(markedCases, unmarkedCases), encounters)
	if err != nil {
		return nil, err
	}
	return reviewsReport{
		MarkedSentenceCount:   len(markedCases),
		DetectionRate:         computeRejectionRate(results[:len(markedCases)]),
		UnmarkedSentenceCount: len(unmarkedCases),
		UnmarkedRejectionRate: computeRejectionRate(results[len(markedCases):]),
	}, nil
}

func buildReviewCases(notes []reviewedNote, encounters []datasetEncounter) (markedCases, unmarkedCases []statementCase) {
	wordIndexes := map[string]wordIndex{}
	for _, encounter := range encounters {
		wordIndexes[encounter.ID] = buildWordIndex(encounter)
	}
	for _, note := range notes {
		for _, sentence := range sentenceEndPattern.Split(note.Note, -1) {
			if strings.TrimSpace(sentence) == "" {
				continue
			}
			citations := wordIndexes[note.EncounterID].findCitations(sentence)
			row := statementCase{EncounterID: note.EncounterID, Text: sentence, SegmentIndexes: citations}
			if note.isMarked(sentence) {
				markedCases = append(markedCases, row)
			} else {
				unmarkedCases = append(unmarkedCases, row)
			}
		}
	}
	return markedCases, unmarkedCases
}

// isMarked reports whether any reviewer marked a part of sentence as incorrect.
func (n reviewedNote) isMarked(sentence string) bool {
	for _, review := range n.Reviews {
		for _, statement := range review.IncorrectStatements {
			if strings.Contains(joinWords(sentence), joinWords(strings.Trim(statement.Text, " .,\n"))) {
				return true
			}
		}
	}
	return false
}

// joinWords pads text's words with spaces, so that a substring match is one of whole words.
func joinWords(text string) string {
	return " " + strings.Join(lexicon.SplitWords(text), " ") + " "
}
