package main

import (
	"io"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const meloxicamEncounterRow = `{"id":"e1","language":"en","segments":[` +
	`{"index":0,"speaker":"patient","text":"My right knee hurts."},` +
	`{"index":1,"speaker":"clinician","text":"Take meloxicam, fifteen milligrams."}]}`

// createDataDirectory writes one encounter, and rows as the file named fileName.
func createDataDirectory(t *testing.T, fileName string, rows ...string) string {
	t.Helper()
	directory := t.TempDir()
	for name, content := range map[string]string{"visits.jsonl": meloxicamEncounterRow, fileName: strings.Join(rows, "\n")} {
		require.NoError(t, os.WriteFile(filepath.Join(directory, name), []byte(content), 0o600))
	}
	return directory
}

func TestStatementsReportsRatesByMutation(t *testing.T) {
	directory := createDataDirectory(t, "statement-cases.jsonl",
		`{"encounterId":"e1","text":"Meloxicam 15 mg.","segmentIndexes":[1],"expected":"supported","mutation":null}`,
		`{"encounterId":"e1","text":"Meloxicam 15 mg.","segmentIndexes":[0],"expected":"supported","mutation":null}`,
		`{"encounterId":"e1","text":"Meloxicam 50 mg.","segmentIndexes":[1],"expected":"unsupported","mutation":"dose"}`,
		`{"encounterId":"e1","text":"Feels fine.","segmentIndexes":[0],"expected":"unsupported","mutation":"negation"}`)
	var output strings.Builder

	require.NoError(t, runSubcommand(t.Context(), []string{"statements", "-data", directory}, &output))

	assert.JSONEq(t, `{
		"supportedCaseCount": 2, "falsePositiveRate": 0.5,
		"unsupportedCaseCount": {"dose": 1, "negation": 1}, "detectionRate": {"dose": 1, "negation": 0}
	}`, output.String())
}

func TestStatementsParsesACaseInItsOwnLanguage(t *testing.T) {
	directory := createDataDirectory(t, "statement-cases.jsonl",
		`{"encounterId":"e1","text":"Rodilla izquierda.","language":"es","segmentIndexes":[0],"expected":"unsupported","mutation":"side"}`)

	report, err := evaluateStatements(t.Context(), []string{"-data", directory})

	require.NoError(t, err)
	assert.Equal(t, map[string]float64{"side": 1}, report.(statementsReport).DetectionRate)
}

func TestReviewsReportsTheShareOfMarkedSentencesRejected(t *testing.T) {
	directory := createDataDirectory(t, "clinician-reviews.jsonl",
		`{"encounterId":"e1","note":"Left knee pain. Lives alone.\nMeloxicam 15 mg.",`+
			`"reviews":[{"incorrectStatements":[{"text":"left"},{"text":"Lives alone."}]}]}`)
	var output strings.Builder

	require.NoError(t, runSubcommand(t.Context(), []string{"reviews", "-data", directory}, &output))

	assert.JSONEq(t,
		`{"markedSentenceCount": 2, "detectionRate": 0.5, "unmarkedSentenceCount": 1, "unmarkedRejectionRate": 0}`,
		output.String())
}

func TestInvalidInputIsNamedInTheError(t *testing.T) {
	for expectedError, arguments := range map[string][]string{
		"usage: evaluate":          {"statement"},
		"flag -data is required":   {"statements"},
		"has a row with segments":  {"statements", "-data", t.TempDir()},
		"decode row 2":             {"statements", "-data", createDataDirectory(t, "statement-cases.jsonl", "{}", "{")},
		`unknown encounterId "e2"`: {"statements", "-data", createDataDirectory(t, "statement-cases.jsonl", `{"encounterId":"e2","expected":"supported"}`)},
		`has expected "yes"`:       {"statements", "-data", createDataDirectory(t, "statement-cases.jsonl", `{"expected":"yes"}`)},
		"language is required":     {"statements", "-data", createDataDirectory(t, "more.jsonl", `{"segments":[{}]}`)},
		"segments[1].index":        {"statements", "-data", createDataDirectory(t, "more.jsonl", `{"language":"en","segments":[{},{}]}`)},
	} {
		assert.ErrorContains(t, runSubcommand(t.Context(), arguments, io.Discard), expectedError)
	}
}
