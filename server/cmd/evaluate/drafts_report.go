package main

import (
	"fmt"
	"math"
	"slices"
)

type draftsReport struct {
	Model string `json:"model"`
	draftsSummary
	ByNoteType map[string]draftsSummary `json:"byNoteType"`
}

type draftsSummary struct {
	DraftCount   int `json:"draftCount"`
	FailureCount int `json:"failureCount"`
	// The remaining fields describe the drafts that did not fail.
	LatencyMs                *percentiles   `json:"latencyMs,omitempty"`
	StatementCount           int            `json:"statementCount"`
	UnsupportedRate          float64        `json:"unsupportedRate"`
	UnsupportedCountByReason map[string]int `json:"unsupportedCountByReason"`
	OmittedMedicationCount   int            `json:"omittedMedicationCount"`
	ReadingGrade             *percentiles   `json:"readingGrade,omitempty"`
}

type percentiles struct {
	P50 float64 `json:"p50"`
	P95 float64 `json:"p95"`
}

func buildDraftsReport(model string, resultsByNoteType map[string][]draftResult) (draftsReport, error) {
	report := draftsReport{Model: model, ByNoteType: map[string]draftsSummary{}}
	var allResults []draftResult
	for noteType, results := range resultsByNoteType {
		report.ByNoteType[noteType] = summarizeDrafts(results)
		allResults = append(allResults, results...)
	}
	report.draftsSummary = summarizeDrafts(allResults)
	if report.FailureCount == report.DraftCount {
		return draftsReport{}, fmt.Errorf("all %d drafts failed", report.DraftCount)
	}
	return report, nil
}

func summarizeDrafts(results []draftResult) draftsSummary {
	summary := draftsSummary{DraftCount: len(results), UnsupportedCountByReason: map[string]int{}}
	var latenciesMs, readingGrades []float64
	unsupportedCount := 0
	for _, result := range results {
		if result.err != nil {
			summary.FailureCount++
			continue
		}
		latenciesMs = append(latenciesMs, float64(result.latency.Milliseconds()))
		if result.note.ReadingGrade != nil {
			readingGrades = append(readingGrades, *result.note.ReadingGrade)
		}
		summary.OmittedMedicationCount += len(result.note.OmittedMedications)
		for _, section := range result.note.Sections {
			summary.StatementCount += len(section.Statements) + len(section.UnsupportedStatements)
			for _, statement := range section.UnsupportedStatements {
				summary.UnsupportedCountByReason[statement.Reason]++
				unsupportedCount++
			}
		}
	}
	summary.UnsupportedRate = float64(unsupportedCount) / float64(max(1, summary.StatementCount))
	summary.LatencyMs = computePercentiles(latenciesMs)
	summary.ReadingGrade = computePercentiles(readingGrades)
	return summary
}

// computePercentiles uses the nearest rank, and returns nil for no values.
func computePercentiles(values []float64) *percentiles {
	if len(values) == 0 {
		return nil
	}
	slices.Sort(values)
	getValue := func(fraction float64) float64 { return values[int(math.Ceil(fraction*float64(len(values))))-1] }
	return &percentiles{P50: getValue(0.5), P95: getValue(0.95)}
}
