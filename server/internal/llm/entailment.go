package llm

import (
	"context"
	"fmt"
	"sort"
	"strings"

	"windrow/server/internal/drafting"
)

// maxEntailmentBatchSize keeps the verdicts within the reply limit of the smallest context.
const maxEntailmentBatchSize = 40

// CheckEntailment sends statements with their cited lines, in batches that fit the context.
func (d *Drafter) CheckEntailment(
	ctx context.Context, transcript drafting.Transcript, statements []drafting.SectionStatement,
) ([]bool, error) {
	numbered := numberTranscript(transcript)
	var verdicts []bool
	for len(verdicts) < len(statements) {
		batch := selectEntailmentBatch(numbered, statements[len(verdicts):], d.getPromptTokenLimit())
		if len(batch) == 0 {
			// This statement's citations alone exceed the context, so it is left for the clinician to check.
			verdicts = append(verdicts, false)
			continue
		}
		content, err := d.completeChat(ctx, buildEntailmentPrompt(numbered, batch), entailmentSchema)
		if err != nil {
			return nil, err
		}
		batchVerdicts, err := parseEntailmentReply(content, len(batch))
		if err != nil {
			return nil, err
		}
		verdicts = append(verdicts, batchVerdicts...)
	}
	return verdicts, nil
}

// selectEntailmentBatch returns the longest prefix of statements whose prompt fits tokenLimit.
func selectEntailmentBatch(
	transcript numberedTranscript, statements []drafting.SectionStatement, tokenLimit int,
) []drafting.SectionStatement {
	batchSize := sort.Search(min(len(statements), maxEntailmentBatchSize), func(lastIndex int) bool {
		return estimateMaxTokens(buildEntailmentPrompt(transcript, statements[:lastIndex+1])) > tokenLimit
	})
	return statements[:batchSize]
}

func buildEntailmentPrompt(transcript numberedTranscript, statements []drafting.SectionStatement) string {
	var lineNumbers []int
	var statementsText strings.Builder
	for index, statement := range statements {
		statementsText.WriteString(formatStatement(index+1, statement))
		if statement.ReviewText != "" {
			fmt.Fprintf(&statementsText, "   Translation: %s\n", escapeData(statement.ReviewText))
		}
		statementsText.WriteString("   Cites:")
		for _, segmentID := range statement.SegmentIDs {
			number := transcript.numbersBySegmentID[segmentID]
			// The adjacent lines can hold the question of a "No.", or the answer or correction of the cited line.
			lineNumbers = append(lineNumbers, number-1, number, number+1)
			fmt.Fprintf(&statementsText, " [%d]", number)
		}
		statementsText.WriteString("\n")
	}
	return mustRenderPrompt(entailmentTemplate, entailmentPromptValues{
		Transcript: formatLines(transcript.selectLines(lineNumbers)),
		Statements: statementsText.String(),
	})
}
