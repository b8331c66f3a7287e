package main

import (
	"cmp"
	"context"
	"flag"
	"fmt"
	"os"
	"path/filepath"

	"windrow/server/internal/domain"
	"windrow/server/internal/verifier"
)

// statementCase is a line of statement-cases.jsonl.
type statementCase struct {
	EncounterID    string `json:"encounterId"`
	Text           string `json:"text"`
	SegmentIndexes []int  `json:"segmentIndexes"`
	Expected       string `json:"expected"`
	Mutation       string `json:"mutation"`
	// Language is that of Text. Empty means the encounter's.
	Language string `json:"language"`
}

type statementResult struct {
	statementCase
	reason string
}

type statementsReport struct {
	SupportedCaseCount   int                `json:"supportedCaseCount"`
	FalsePositiveRate    float64            `json:"falsePositiveRate"`
	UnsupportedCaseCount map[string]int     `json:"unsupportedCaseCount"`
	DetectionRate        map[string]float64 `json:"detectionRate"`
}

func (c statementCase) isSupported() bool {
	return c.Expected == "supported"
}

func evaluateStatements(_ context.Context, arguments []string) (any, error) {
	flags := flag.NewFlagSet("statements", flag.ContinueOnError)
	isVerbose := flags.Bool("verbose", false, "print each misclassified case on stderr")
	dataDirectory, err := parseFlags(flags, arguments)
	if err != nil {
		return nil, err
	}
	encounters, err := readEncounters(dataDirectory)
	if err != nil {
		return nil, err
	}
	cases, err := readJSONLines[statementCase](filepath.Join(dataDirectory, "statement-cases.jsonl"))
	if err != nil {
		return nil, err
	}
	for index, row := range cases {
		if row.Expected != "supported" && row.Expected != "unsupported" {
			return nil, fmt.Errorf("case %d has expected %q, which must be supported or unsupported", index+1, row.Expected)
		}
	}
	results, err := verifyCases(cases, encounters)
	if err != nil {
		return nil, err
	}
	if *isVerbose {
		printMisclassifiedCases(results)
	}
	return buildStatementsReport(results), nil
}

func verifyCases(cases []statementCase, encounters []datasetEncounter) ([]statementResult, error) {
	verifiers := map[string]*verifier.Verifier{}
	languages := map[string]string{}
	for _, encounter := range encounters {
		verifiers[encounter.ID] = verifier.New(encounter.Segments)
		languages[encounter.ID] = encounter.Language
	}
	results := make([]statementResult, len(cases))
	for index, row := range cases {
		if verifiers[row.EncounterID] == nil {
			return nil, fmt.Errorf("case %d has unknown encounterId %q", index+1, row.EncounterID)
		}
		statement := domain.Statement{Text: row.Text}
		for _, segmentIndex := range row.SegmentIndexes {
			statement.SegmentIDs = append(statement.SegmentIDs, buildSegmentID(row.EncounterID, segmentIndex))
		}
		options := verifier.Options{Language: cmp.Or(row.Language, languages[row.EncounterID])}
		results[index] = statementResult{row, verifiers[row.EncounterID].VerifyStatement(statement, options)}
	}
	return results, nil
}

func printMisclassifiedCases(results []statementResult) {
	for _, result := range results {
		if result.isSupported() != (result.reason == "") {
			fmt.Fprintf(os.Stderr, "%s %v mutation=%q reason=%q %q\n",
				result.EncounterID, result.SegmentIndexes, result.Mutation, result.reason, result.Text)
		}
	}
}

func buildStatementsReport(results []statementResult) statementsReport {
	var supportedResults []statementResult
	resultsByMutation := map[string][]statementResult{}
	for _, result := range results {
		if result.isSupported() {
			supportedResults = append(supportedResults, result)
		} else {
			resultsByMutation[result.Mutation] = append(resultsByMutation[result.Mutation], result)
		}
	}
	report := statementsReport{
		SupportedCaseCount:   len(supportedResults),
		FalsePositiveRate:    computeRejectionRate(supportedResults),
		UnsupportedCaseCount: map[string]int{},
		DetectionRate:        map[string]float64{},
	}
	for mutation, mutationResults := range resultsByMutation {
		report.UnsupportedCaseCount[mutation] = len(mutationResults)
		report.DetectionRate[mutation] = computeRejectionRate(mutationResults)
	}
	return report
}

func computeRejectionRate(results []statementResult) float64 {
	rejectedCount := 0
	for _, result := range results {
		if result.reason != "" {
			rejectedCount++
		}
	}
	return float64(rejectedCount) / float64(max(1, len(results)))
}
