package llm

import (
	"fmt"
	"slices"
	"strings"

	"windrow/server/internal/domain"
	"windrow/server/internal/drafting"
)

// maxLineTokens is small enough for several lines to fit a window of the smallest context.
const maxLineTokens = 200

// A transcriptLine is a segment as the model reads it. A long segment becomes
// several lines with the same number.
type transcriptLine struct {
	visitHeader string
	text        string
}

// A numberedTranscript numbers its segments from 1. A number takes fewer tokens
// than a segment id, and a model copies it more reliably.
type numberedTranscript struct {
	lines              []transcriptLine
	linesByNumber      map[int][]transcriptLine
	segmentIDs         []string
	numbersBySegmentID map[string]int
}

func numberTranscript(transcript drafting.Transcript) numberedTranscript {
	numbered := numberedTranscript{linesByNumber: map[int][]transcriptLine{}, numbersBySegmentID: map[string]int{}}
	for visitIndex, visit := range transcript.Visits {
		visitHeader := formatVisitHeader(visit, visitIndex+1, len(transcript.Visits))
		if len(visit.Segments) == 0 {
			// A line without text still shows the header, which says whether audio is missing.
			numbered.lines = append(numbered.lines, transcriptLine{visitHeader: visitHeader})
		}
		for _, segment := range visit.Segments {
			numbered.segmentIDs = append(numbered.segmentIDs, segment.ID)
			number := len(numbered.segmentIDs)
			numbered.numbersBySegmentID[segment.ID] = number
			for _, part := range splitText(escapeData(segment.Text), maxLineTokens) {
				text := fmt.Sprintf("[%d] %s: %s\n", number, describeSpeaker(segment), strings.TrimSpace(part))
				numbered.linesByNumber[number] = append(numbered.linesByNumber[number], transcriptLine{visitHeader, text})
			}
			numbered.lines = append(numbered.lines, numbered.linesByNumber[number]...)
		}
	}
	return numbered
}

// resolveCitations returns the ids of the cited segments in spoken order. It drops a number
// that names no segment, so the verifier judges the statement by its other citations.
func (t numberedTranscript) resolveCitations(numbers []int) []string {
	segmentIDs := []string{}
	for _, number := range sortDistinct(numbers) {
		if number >= 1 && number <= len(t.segmentIDs) {
			segmentIDs = append(segmentIDs, t.segmentIDs[number-1])
		}
	}
	return segmentIDs
}

// selectLines returns the lines of the segments with numbers, in spoken order.
func (t numberedTranscript) selectLines(numbers []int) []transcriptLine {
	var lines []transcriptLine
	for _, number := range sortDistinct(numbers) {
		lines = append(lines, t.linesByNumber[number]...)
	}
	return lines
}

func sortDistinct(numbers []int) []int {
	return slices.Compact(slices.Sorted(slices.Values(numbers)))
}

func formatVisitHeader(visit drafting.TranscriptVisit, visitNumber, visitCount int) string {
	header := fmt.Sprintf("Visit %d of %d, %s\n", visitNumber, visitCount, visit.StartedAt.Format("Monday 2006-01-02 15:04"))
	if visit.FailedChunkCount > 0 {
		header += fmt.Sprintf("Part of this visit is missing. Untranscribed gaps of up to 30 seconds: %d.\n", visit.FailedChunkCount)
	}
	return header
}

func describeSpeaker(segment domain.TranscriptSegment) string {
	if segment.Source == domain.SegmentSourceTyped {
		return "typed by the clinician"
	}
	return segment.Speaker
}

// formatLine returns lines[index], after its visit's header unless the previous line has the same one.
func formatLine(lines []transcriptLine, index int) string {
	if index > 0 && lines[index].visitHeader == lines[index-1].visitHeader {
		return lines[index].text
	}
	return lines[index].visitHeader + lines[index].text
}

func formatLines(lines []transcriptLine) string {
	var text strings.Builder
	for index := range lines {
		text.WriteString(formatLine(lines, index))
	}
	return text.String()
}

// countFittingLines returns the length of the longest prefix of lines that fits tokenLimit.
func countFittingLines(lines []transcriptLine, tokenLimit int) int {
	for index := range lines {
		if tokenLimit -= estimateMaxTokens(formatLine(lines, index)); tokenLimit < 0 {
			return index
		}
	}
	return len(lines)
}
