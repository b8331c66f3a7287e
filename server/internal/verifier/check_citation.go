package verifier

import "slices"

// collectEvidence returns the cited segments in spoken order. isValid is false
// when segmentIDs is empty or has an id that is not in the transcript.
func (v *Verifier) collectEvidence(segmentIDs []string) (evidence parsedText, isValid bool) {
	segmentIndexes := make([]int, len(segmentIDs))
	for index, segmentID := range segmentIDs {
		if segmentIndexes[index], isValid = v.segmentIndexesByID[segmentID]; !isValid {
			return parsedText{}, false
		}
	}
	slices.Sort(segmentIndexes)

	evidence.hasVocabulary = true
	for _, segmentIndex := range slices.Compact(segmentIndexes) {
		evidence.tokens = append(evidence.tokens, v.tokensBySegment[segmentIndex]...)
		evidence.hasVocabulary = evidence.hasVocabulary && hasVocabulary(v.segments[segmentIndex].Language)
	}
	return evidence, len(segmentIDs) > 0
}
