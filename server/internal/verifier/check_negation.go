package verifier

import "slices"

// findingContextRadius is the number of tokens on each side that tell "chest pain" from "knee pain".
const findingContextRadius = 2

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
		if !stated.isContentWord() || !stated.isCertain() {
			continue
		}
		mentions := findWordMentions(statement, index, evidence)
		certainMentions := filterSlice(mentions, (*token).isCertain)
		isConfirmed := slices.ContainsFunc(certainMentions, func(t *token) bool { return t.isNegative() == stated.isNegative() })
		// "Do not get the wound wet" agrees with "keep the wound dry": it negates a word that was not spoken.
		isNewNegatedWord := len(mentions) == 0 && stated.isNegative()
		switch {
		case isConfirmed || isNewNegatedWord:
			voteCount--
		case len(mentions) == 0 || len(certainMentions) < len(mentions):
		case stated.isBodyPart: // "The arm is not numb" agrees with "no arm numbness".
		case stated.isMedication() || stated.isFinding:
			return true
		default:
			voteCount++
		}
	}
	return voteCount > 0
}

// findWordMentions returns the closest mentions of statement[index], except a
// question that a later mention answers: "Any headaches?" "I get mild headaches."
func findWordMentions(statement passage, index int, evidence passage) passage {
	isCandidate, isAnswered := map[*token]bool{}, false
	for _, mention := range slices.Backward(filterSlice(evidence, statement[index].hasSameConcept)) {
		isCandidate[mention] = mention.polarity != polarityAsked || !isAnswered
		isAnswered = isAnswered || mention.isCertain()
	}
	return findClosestMentions(statement, index, evidence, findingContextRadius, func(t *token) bool { return isCandidate[t] })
}
