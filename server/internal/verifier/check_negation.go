package verifier

import "slices"

// contextRadius is the number of tokens on each side that tell "chest pain" from "knee pain".
const contextRadius = 2

// checkNegation rejects a statement that affirms what evidence negates, or the reverse.
func checkNegation(statement, evidence passage) string {
	phraseStart := 0
	for index, stated := range statement {
		next := statement.getToken(index + 1)
		if next.polarity == stated.polarity && !next.hasRole(roleSentenceEnd|roleComma|roleAnd|roleOr|roleContrast|rolePreposition) {
			continue
		}
		// "Sleeping poorly" agrees with "not sleeping".
		isHedged := stated.hasRole(roleHedge) && !stated.isContentWord()
		if !isHedged && isPhraseContradicted(statement, phraseStart, index+1, evidence) {
			return ReasonNegation
		}
		phraseStart = index + 1
	}
	return ""
}

// isPhraseContradicted lets the words of statement[start:end] vote, because one shared word
// says little. A contradicted medication or finding decides alone.
func isPhraseContradicted(statement passage, start, end int, evidence passage) bool {
	voteCount := 0
	for index := start; index < end; index++ {
		stated := statement[index]
		if !stated.isContentWord() || !stated.polarity.isCertain() {
			continue
		}
		mentions := skipAnsweredQuestions(findClosestMentions(statement, index, evidence))
		certainMentions := filterSlice(mentions, func(t *token) bool { return t.polarity.isCertain() })
		isConfirmed := slices.ContainsFunc(certainMentions, func(t *token) bool {
			return t.polarity.isNegative() == stated.polarity.isNegative()
		})
		// "Do not get the wound wet" agrees with "keep the wound dry": it negates a word that was not spoken.
		isNewNegatedWord := len(mentions) == 0 && stated.polarity.isNegative()
		switch {
		case isConfirmed || isNewNegatedWord:
			voteCount--
		case len(mentions) == 0 || len(certainMentions) < len(mentions):
		case stated.isMedication() || stated.isFinding:
			return true
		default:
			voteCount++
		}
	}
	return voteCount > 0
}

// skipAnsweredQuestions drops a question that a later mention answers: "Any headaches?" "I get mild headaches."
func skipAnsweredQuestions(mentions passage) passage {
	for len(mentions) > 1 && mentions[0].polarity == polarityAsked {
		mentions = mentions[1:]
	}
	return mentions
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
