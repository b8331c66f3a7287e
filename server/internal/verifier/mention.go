package verifier

import "slices"

// findClosestMentions returns the tokens of evidence that satisfy isMention and share the
// most words with statement[index], among the radius tokens on each side of either.
func findClosestMentions(statement passage, index int, evidence passage, radius int, isMention func(*token) bool) passage {
	statedContext := filterSlice(statement.getSentence(index, radius), func(t *token) bool { return t != statement[index] })
	var mentions passage
	maxSharedCount := 0
	for spokenIndex, spoken := range evidence {
		if !isMention(spoken) {
			continue
		}
		sharedCount := countSharedConcepts(statedContext, evidence.getSentence(spokenIndex, radius))
		if sharedCount > maxSharedCount {
			mentions, maxSharedCount = nil, sharedCount
		}
		if sharedCount == maxSharedCount {
			mentions = append(mentions, spoken)
		}
	}
	return mentions
}

func countSharedConcepts(first, second passage) int {
	return len(filterSlice(first, func(t *token) bool { return t.isContentWord() && slices.ContainsFunc(second, t.hasSameConcept) }))
}
