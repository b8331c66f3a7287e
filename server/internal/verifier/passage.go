package verifier

import (
	"slices"

	"windrow/server/internal/domain"
)

// passage is a parsed statement, a parsed transcript, or the cited part of one.
type passage []*token

// parseSegments parses segments as one passage, because an answer or a
// correction changes the meaning of the segment before it.
func parseSegments(segments []domain.TranscriptSegment) passage {
	var tokens, encounterTokens passage
	for index, segment := range segments {
		encounterTokens = append(encounterTokens, tokenizeText(segment.Text, getVocabulary(segment.Language), index)...)
		isEncounterEnd := index == len(segments)-1 || segments[index+1].EncounterID != segment.EncounterID
		isTurnEnd := isEncounterEnd || !isSameTurn(segment, segments[index+1])
		if isTurnEnd && !encounterTokens.getToken(len(encounterTokens)-1).isSentenceEnd() {
			encounterTokens = append(encounterTokens, &token{term: term{roles: roleSentenceEnd}, segmentIndex: index})
		}
		if isEncounterEnd {
			tokens = append(tokens, annotateTokens(encounterTokens)...)
			encounterTokens = nil
		}
	}
	return tokens
}

func parseText(text, language string) parsedText {
	tokens := parseSegments([]domain.TranscriptSegment{{Text: text, Language: language}})
	return parsedText{tokens: tokens, hasVocabulary: hasVocabulary(language)}
}

// isSameTurn reports whether a sentence can run on from segment into next.
func isSameTurn(segment, next domain.TranscriptSegment) bool {
	return segment.Speaker == next.Speaker && segment.Language == next.Language &&
		segment.Source != domain.SegmentSourceTyped && next.Source != domain.SegmentSourceTyped
}

// annotateTokens runs the parsing steps. Each depends on those before it.
func annotateTokens(tokens passage) passage {
	tokens = mergeNumbers(tokens)
	tokens = mergeUnits(tokens)
	tokens = mergeFrequencies(tokens)
	resolveSides(tokens)
	markDoseChanges(tokens)
	bindMedications(tokens)
	markCorrections(tokens)
	markPolarity(tokens)
	return tokens
}

// boundaryToken stands for every index outside a passage. It is never modified.
var boundaryToken = &token{term: term{roles: roleSentenceEnd}}

func (p passage) getToken(index int) *token {
	if index < 0 || index >= len(p) {
		return boundaryToken
	}
	return p[index]
}

// getRange returns p[start:end], clipped to p.
func (p passage) getRange(start, end int) passage {
	return p[min(max(0, start), len(p)):min(end, len(p))]
}

// getSentence returns the part of index's sentence that is within radius tokens of it.
func (p passage) getSentence(index, radius int) passage {
	start := index
	for start > index-radius && !p.getToken(start-1).isSentenceEnd() {
		start--
	}
	return p.getRange(start, index+radius+1).cutAtRole(roleSentenceEnd)
}

// skipRoles returns the first index from start whose token has none of roles.
func (p passage) skipRoles(start int, roles role) int {
	for start < len(p) && p[start].hasRole(roles) {
		start++
	}
	return start
}

// cutAtRole returns the tokens before the first one that has any of roles.
func (p passage) cutAtRole(roles role) passage {
	if end := slices.IndexFunc(p, func(t *token) bool { return t.hasRole(roles) }); end >= 0 {
		return p[:end]
	}
	return p
}

func (p passage) containsRole(roles role) bool {
	return len(p.cutAtRole(roles)) < len(p)
}

func (p passage) listQuantities() []*quantity {
	var quantities []*quantity
	for _, token := range p {
		if token.isQuantity() {
			quantities = append(quantities, token.quantity)
		}
	}
	return quantities
}

func filterSlice[Slice ~[]Item, Item any](items Slice, isIncluded func(Item) bool) Slice {
	var included Slice
	for _, item := range items {
		if isIncluded(item) {
			included = append(included, item)
		}
	}
	return included
}
