package verifier

import "windrow/server/internal/domain"

type parsedText struct {
	tokens passage
	// hasVocabulary is true when all of the text is in a language that has word lists.
	hasVocabulary bool
}

// parseSegments parses segments as one passage, because an answer or a
// correction changes the meaning of the segment before it.
func parseSegments(segments []domain.TranscriptSegment) passage {
	var tokens, encounterTokens passage
	encounterIndex := 0
	for index, segment := range segments {
		encounterTokens = append(encounterTokens, tokenizeText(segment.Text, getVocabulary(segment.Language), index)...)
		isEncounterEnd := index == len(segments)-1 || segments[index+1].EncounterID != segment.EncounterID
		isTurnEnd := isEncounterEnd || !isSameTurn(segment, segments[index+1])
		if isTurnEnd && !encounterTokens.getToken(len(encounterTokens)-1).isSentenceEnd() {
			encounterTokens = append(encounterTokens, &token{term: term{roles: roleSentenceEnd}, segmentIndex: index})
		}
		if isEncounterEnd {
			for _, token := range annotateTokens(encounterTokens) {
				token.encounterIndex = encounterIndex
				tokens = append(tokens, token)
			}
			encounterTokens, encounterIndex = nil, encounterIndex+1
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
	bindMeasurements(tokens)
	markCorrections(tokens)
	markPolarity(tokens)
	return tokens
}
