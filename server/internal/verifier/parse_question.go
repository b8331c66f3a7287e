package verifier

// maxQuestionLength bounds the tokens between the start of a question and its answer.
const maxQuestionLength = 25

// isQuestionStart matches an opener such as "any" or "do you", and the first word of a sentence that ends in "?".
func isQuestionStart(tokens passage, index int) bool {
	if tokens[index].hasRole(roleQuestion) {
		return !tokens.getToken(index - 1).hasRole(roleAffirmation)
	}
	if !tokens.getToken(index - 1).hasRole(roleSentenceEnd | roleContrast) {
		return false
	}
	question := getQuestion(tokens, index)
	return tokens.getToken(index+len(question)).text == "?" && !question.containsRole(roleQuestion|roleContrast)
}

// getQuestion returns the tokens from start to the end of the sentence. A segment
// that starts with yes or no also ends it, because speaker labels can be wrong.
func getQuestion(tokens passage, start int) passage {
	question := tokens.getRange(start, start+maxQuestionLength).cutAtRole(roleSentenceEnd)
	for index := 1; index < len(question); index++ {
		if question[index].segmentIndex != question[index-1].segmentIndex && question[index].hasRole(roleYes|roleNo) {
			return question[:index]
		}
	}
	return question
}

// findAnswerPolarity returns the polarity that the answer gives to the question at start.
func findAnswerPolarity(tokens passage, start int) polarity {
	question := getQuestion(tokens, start)
	answerIndex := tokens.skipRoles(start+len(question), roleSentenceEnd|roleComma|roleZero)
	// "Yeah, no" and "I haven't." are denials.
	denialIndex := tokens.skipRoles(answerIndex, roleYes|roleComma)
	isShortDenial := tokens.getToken(answerIndex).hasRole(roleClauseStart) &&
		tokens.getToken(answerIndex+1).hasRole(roleNegation) && tokens.getToken(answerIndex+2).hasRole(roleSentenceEnd|roleComma)
	switch {
	case question.containsRole(roleOutcome):
		return polarityAsked
	case tokens.getToken(denialIndex).hasRole(roleNo) || isShortDenial:
		return polarityDenied
	case denialIndex > answerIndex && !question.containsRole(roleOr):
		return polarityAffirmed
	}
	return polarityAsked
}
