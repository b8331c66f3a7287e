package verifier

import "slices"

// maxAntecedentDistance is the number of tokens that the "that" of "stop that" reaches back.
const maxAntecedentDistance = 15

// markPolarity records whether each token is affirmed, negated or uncertain.
func markPolarity(tokens passage) {
	var current scope
	for index, token := range tokens {
		if current.isEndedBy(tokens, index) {
			current.markAntecedent(tokens)
			current = scope{cueIndex: index}
		}
		if token.isContentWord() {
			current.contentWordCount++
			current.itemWordCount++
		}
		if current.polarity == polarityAffirmed && isQuestionStart(tokens, index) {
			current = scope{polarity: findAnswerPolarity(tokens, index), cueIndex: index}
		}
		// Without its accent, "sí" equals "si". Only "yes" takes a comma.
		if token.hasRole(roleYes) && tokens.getToken(index+1).hasRole(roleComma) {
			token.roles &^= roleCondition
		}
		if token.hasRole(roleReversal) {
			markUncertain(tokens.getSentence(index, maxAntecedentDistance))
		}
		// "Codeine allergy" does not say that the patient takes codeine.
		if token.isFinding && token.hasRole(roleHedge) && current.polarity == polarityAffirmed && tokens.getToken(index-1).isMedication() {
			tokens[index-1].polarity = polarityUncertain
		}
		token.polarity = current.getPolarity(token)
		current = current.advance(tokens, index)
	}
}

// markAntecedent applies a negation that ended without an object to the words before it.
func (s scope) markAntecedent(tokens passage) {
	cue := tokens[s.cueIndex]
	if !s.polarity.isNegative() || s.contentWordCount > 0 || !cue.hasRole(roleNegation|roleStop) {
		return
	}
	// "Aspirin was stopped" negates its own clause. "Stop that" refers to something further back.
	isSameClause := true
	for _, token := range slices.Backward(tokens.getRange(s.cueIndex-maxAntecedentDistance, s.cueIndex)) {
		// A bare "no" or "nothing" does not reach past a contrast: "a little cough, but nothing else".
		if cue.hasRole(roleNo) && token.hasRole(roleContrast) && !token.hasRole(roleYes) {
			return
		}
		isSameClause = isSameClause && !token.hasRole(roleSentenceEnd|roleComma|roleAnd|roleContrast|roleClauseStart)
		// "Strep negative" negates the finding, but "CT negative" does not negate the test.
		if isSameClause && cue.hasRole(roleTrailing) && (token.isFinding || token.isMedication() || token.isQuantity()) {
			token.polarity = s.polarity
		} else if token.polarity == polarityAffirmed {
			token.polarity = polarityUncertain
		}
	}
}

func markUncertain(tokens passage) {
	for _, token := range tokens {
		token.polarity = polarityUncertain
	}
}
