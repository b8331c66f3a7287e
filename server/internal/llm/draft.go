package llm

import (
	"context"
	"slices"

	"windrow/server/internal/domain"
	"windrow/server/internal/drafting"
)

// Draft sends the transcript in as many windows as the context requires, usually one.
// The statements so far stay in the note unless the model names them as obsolete,
// so it cannot lose an early fact by failing to repeat it.
func (d *Drafter) Draft(
	ctx context.Context, transcript drafting.Transcript, noteType drafting.NoteType, languages drafting.Languages,
) ([]drafting.SectionStatement, error) {
	run := draftRun{drafter: d, transcript: numberTranscript(transcript), noteType: noteType, languages: languages}
	// One blank statement makes the prompt include its instructions about earlier statements.
	dataTokenLimit := d.getPromptTokenLimit() - estimateMaxTokens(run.buildPrompt(nil, make([]drafting.SectionStatement, 1)))

	var settledStatements, statements []drafting.SectionStatement
	for lines := run.transcript.lines; len(lines) > 0; {
		settledStatements, statements = settleHistory(settledStatements, statements, noteType, dataTokenLimit/2)
		statementTokenLimit := min(estimateStatementTokens(statements...), dataTokenLimit/2)
		window := lines[:countFittingLines(lines, dataTokenLimit-statementTokenLimit)]
		if len(window) == 0 {
			return nil, newModelError("LLM_CONTEXT_TOKENS %d leaves no room for the transcript", d.config.ContextTokens)
		}
		var err error
		if statements, err = run.draftWindow(ctx, window, splitStatements(statements, statementTokenLimit)); err != nil {
			return nil, err
		}
		lines = skipWindow(lines, len(window))
	}
	return append(settledStatements, statements...), nil
}

// skipWindow returns the lines that remain. They begin with the window's last line,
// so that an answer is not separated from its question.
func skipWindow(lines []transcriptLine, windowLength int) []transcriptLine {
	if windowLength == len(lines) {
		return nil
	}
	return lines[max(1, windowLength-1):]
}

// draftRun holds what the windows of one Draft call share.
type draftRun struct {
	drafter    *Drafter
	transcript numberedTranscript
	noteType   drafting.NoteType
	languages  drafting.Languages
}

// draftWindow returns the earlier statements that still hold, followed by the new ones.
// The window is sent once with each batch, so that every earlier statement can be made
// obsolete. Each reply also has the window's statements, and the last reply's are kept.
func (r draftRun) draftWindow(
	ctx context.Context, window []transcriptLine, earlierBatches [][]drafting.SectionStatement,
) ([]drafting.SectionStatement, error) {
	var statements []drafting.SectionStatement
	var reply draftReply
	for _, batch := range earlierBatches {
		replySchema := buildDraftSchema(r.noteType, r.languages.Review != "", len(batch) > 0)
		content, err := r.drafter.completeChat(ctx, r.buildPrompt(window, batch), replySchema)
		if err != nil {
			return nil, err
		}
		if reply, err = parseDraftReply(content, r.noteType); err != nil {
			return nil, err
		}
		for index, statement := range batch {
			if !slices.Contains(reply.ObsoleteNumbers, index+1) {
				statements = append(statements, statement)
			}
		}
	}
	return append(statements, r.listStatements(reply)...), nil
}

func (r draftRun) buildPrompt(window []transcriptLine, earlierStatements []drafting.SectionStatement) string {
	return mustRenderPrompt(draftTemplate, draftPromptValues{
		Transcript:        formatLines(window),
		EarlierStatements: formatEarlierStatements(earlierStatements),
		NoteType:          r.noteType,
		NoteLanguage:      describeLanguage(r.languages.Note),
		ReviewLanguage:    describeLanguage(r.languages.Review),
	})
}

func (r draftRun) listStatements(reply draftReply) []drafting.SectionStatement {
	var statements []drafting.SectionStatement
	for _, section := range r.noteType.Sections {
		for _, statement := range reply.Sections[section.Key] {
			statements = append(statements, drafting.SectionStatement{SectionKey: section.Key, Statement: domain.Statement{
				Text:       unescapeData(statement.Text),
				ReviewText: unescapeData(statement.ReviewText),
				SegmentIDs: r.transcript.resolveCitations(statement.Citations),
			}})
		}
	}
	return statements
}
