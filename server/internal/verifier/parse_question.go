package verifier

const (
	// maxQuestionLength bounds the tokens between the start of a question and its answer.
	maxQuestionLength = 25
	// maxUnmarkedQuestionLength bounds a question that has neither an opener nor a question mark.
	maxUnmarkedQuestionLength = 5
)

// isQuestionStart matches an opener such as "any" or "do you", and the first word of a sentence that ends in "?".
func isQuestionStart(tokens passage, index int) bool {
	if tokens[index].hasRole(roleQuestion) {
		// The "any" of "reports any" and "signs of any" belongs to an object.
		return !tokens.getToken(index - 1).hasRole(roleAffirmation | roleOf)
	}
	return tokens.getToken(index-1).hasRole(roleSentenceEnd|roleContrast) && isQuestionWithoutOpener(tokens, index)
}

// isQuestionWithoutOpener matches "Chills?", and a few words without punctuation to which the next speaker says only no.
func isQuestionWithoutOpener(tokens passage, start int) bool {
	question := getQuestion(tokens, start)
	end := start + len(question)
	isUnmarked := len(question) <= maxUnmarkedQuestionLength && tokens.getToken(end).text == "" &&
		tokens.getToken(end+1).hasRole(roleNo) && tokens.getToken(end+2).isSentenceEnd()
	return (tokens.getToken(end).text == "?" || isUnmarked) && !question.containsRole(roleQuestion|roleContrast)
}

// getQuestion returns the tokens from start to the end of the sentence or the start of an answer.
func getQuestion(tokens passage, start int) passage {
	question := tokens.getRange(start, start+maxQuestionLength).cutAtRole(roleSentenceEnd)
	for offset := 1; offset < len(question); offset++ {
		if isAnswerAt(tokens, start+offset) {
			return question[:offset]
		}
	}
	return question
}

// isAnswerAt finds an answer that neither punctuation nor a change of speaker sets apart: a
// yes or no that starts a segment, or a no without an object, as in "any fever no I feel fine".
func isAnswerAt(tokens passage, index int) bool {
	if tokens[index].segmentIndex != tokens[index-1].segmentIndex {
		return tokens[index].hasRole(roleYes | roleNo)
	}
	return tokens[index].hasRole(roleNo) && tokens.getToken(index+1).hasRole(roleSentenceEnd|roleYes|roleNo|roleClauseStart)
}

// skipQuestion returns the index of the first word after the question at start.
func skipQuestion(tokens passage, start int) int {
	return tokens.skipRoles(start+len(getQuestion(tokens, start)), roleSentenceEnd|roleComma|roleInterjection)
}

// findAnswerPolarity returns the polarity that the answer gives to the question at start.
func findAnswerPolarity(tokens passage, start int) polarity {
	question := getQuestion(tokens, start)
	answerIndex, hasAlternatives := skipQuestion(tokens, start), question.containsRole(roleOr)
	// One answer serves all of "Any fever? Chills? Sweats?".
	for answerIndex-start < maxQuestionLength && !tokens.getToken(answerIndex).hasRole(roleYes|roleNo) &&
		isQuestionWithoutOpener(tokens, answerIndex) {
		answerIndex, hasAlternatives = skipQuestion(tokens, answerIndex), true
	}
	switch {
	case question.containsRole(roleOutcome):
		return polarityAsked
	case isDenialAt(tokens, answerIndex):
		return polarityDenied
	case tokens.getToken(answerIndex).hasRole(roleYes) && !hasAlternatives:
		return polarityAffirmed
	}
	return polarityAsked
}

// isDenialAt matches "no", "yeah, no" and "I haven't."
func isDenialAt(tokens passage, index int) bool {
	isShortDenial := tokens.getToken(index).hasRole(roleClauseStart) &&
		tokens.getToken(index+1).hasRole(roleNegation) && tokens.getToken(index+2).hasRole(roleSentenceEnd|roleComma)
	return isShortDenial || tokens.getToken(tokens.skipRoles(index, roleYes|roleComma)).hasRole(roleNo)
}
