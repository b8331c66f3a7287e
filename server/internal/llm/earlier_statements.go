package llm

import (
	"fmt"
	"strings"

	"windrow/server/internal/drafting"
)

// settleHistory moves the oldest statements of history sections from statements to settled, until
// the rest fit tokenLimit. A settled statement stays in the note and is not sent again. History
// grows with the transcript, so sending all of it with each window would take quadratic time.
func settleHistory(
	settled, statements []drafting.SectionStatement, noteType drafting.NoteType, tokenLimit int,
) (allSettled, remaining []drafting.SectionStatement) {
	tokenCount := estimateStatementTokens(statements...)
	for _, statement := range statements {
		if section, _ := noteType.FindSection(statement.SectionKey); section.IsHistory && tokenCount > tokenLimit {
			settled = append(settled, statement)
			tokenCount -= estimateStatementTokens(statement)
		} else {
			remaining = append(remaining, statement)
		}
	}
	return settled, remaining
}

// splitStatements returns at least one batch. Each fits tokenLimit, unless it is a single statement.
func splitStatements(statements []drafting.SectionStatement, tokenLimit int) [][]drafting.SectionStatement {
	var batches [][]drafting.SectionStatement
	var batch []drafting.SectionStatement
	tokenCount := 0
	for _, statement := range statements {
		if len(batch) > 0 && tokenCount+estimateStatementTokens(statement) > tokenLimit {
			batches = append(batches, batch)
			batch, tokenCount = nil, 0
		}
		batch = append(batch, statement)
		tokenCount += estimateStatementTokens(statement)
	}
	return append(batches, batch)
}

// estimateStatementTokens allows for the longest number, so that the result holds in any batch.
func estimateStatementTokens(statements ...drafting.SectionStatement) int {
	const longestNumber = 999
	tokenCount := 0
	for _, statement := range statements {
		tokenCount += estimateMaxTokens(formatStatement(longestNumber, statement))
	}
	return tokenCount
}

func formatEarlierStatements(statements []drafting.SectionStatement) string {
	var text strings.Builder
	for index, statement := range statements {
		text.WriteString(formatStatement(index+1, statement))
	}
	return text.String()
}

func formatStatement(number int, statement drafting.SectionStatement) string {
	return fmt.Sprintf("%d. %s: %s\n", number, statement.SectionKey, escapeData(statement.Text))
}
