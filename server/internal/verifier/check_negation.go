package verifier

import "slices"

// contextRadius is the number of tokens on each side that tell "chest pain" from "knee pain".
const contextRadius = 2

// checkNegation rejects a statement in which one phrase has more words that
// evidence contradicts than words that it confirms.
func checkNegation(statement, evidence passage) string {
	agreement := 0
	for index, stated := range statement {
		if stated.isContentWord() && stated.polarity != polarityUncertain {
			agreement += scoreAgreement(stated, findClosestMentions(statement, index, evidence))
		}
		next := statement.getToken(index + 1)
		if next.hasRole(roleSentenceEnd|roleComma|roleAnd|roleOr|roleContrast|rolePreposition) || next.polarity != stated.polarity {
			if agreement < 0 {
				return ReasonNegation
			}
			agreement = 0
		}
	}
	return ""
}

// scoreAgreement returns 1 if a mention confirms stated, -1 if all contradict it, and otherwise 0.
func scoreAgreement(stated *token, mentions passage) int {
	certainMentions := filterSlice(mentions, func(t *token) bool { return t.polarity != polarityUncertain })
	switch {
	case slices.ContainsFunc(certainMentions, func(t *token) bool { return t.polarity.isNegative() == stated.polarity.isNegative() }):
		return 1
	case len(mentions) > 0 && len(certainMentions) == len(mentions):
		return -1
	}
	return 0
}

// findClosestMentions returns the mentions of statement[index] in evidence that share the most neighboring words with it.
func findClosestMentions(statement passage, index int, evidence passage) passage {
	var mentions passage
	maxSharedCount := 0
	for spokenIndex, spoken := range evidence {
		if spoken.concept != statement[index].concept {
			continue
		}
		sharedCount := countSharedConcepts(getContext(statement, index), getContext(evidence, spokenIndex))
		if sharedCount > maxSharedCount {
			mentions, maxSharedCount = nil, sharedCount
		}
		if sharedCount == maxSharedCount {
			mentions = append(mentions, spoken)
		}
	}
	return mentions
}

func getContext(tokens passage, index int) passage {
	return tokens.getRange(index-contextRadius, index+contextRadius+1)
}

func countSharedConcepts(first, second passage) int {
	sharedCount := 0
	for _, word := range first {
		if word.isContentWord() && slices.ContainsFunc(second, func(t *token) bool { return t.concept == word.concept }) {
			sharedCount++
		}
	}
	return sharedCount
}
