package verifier

const (
	// Speech has few full stops, so a cue is certain for only its first content words, and ends after a few more.
	maxCertainContentWords = 3
	maxScopeContentWords   = 8
)

// scope is the run of tokens that one cue governs.
type scope struct {
	polarity polarity
	cueIndex int
	// contentWordCount counts from the cue, and itemWordCount from the last list separator.
	contentWordCount, itemWordCount int
	// isInModifier is true after "no pain with", whose object is neither affirmed nor negated.
	isInModifier bool
}

func (s scope) isEndedBy(tokens passage, index int) bool {
	token := tokens[index]
	// The "no" of "No, I have a cough" answers a question and governs nothing.
	isAfterAnswer := index == s.cueIndex+1 && tokens[s.cueIndex].hasRole(roleNo)
	isAfterOneWordSegment := token.segmentIndex != tokens[s.cueIndex].segmentIndex &&
		tokens.getToken(s.cueIndex-1).segmentIndex != tokens[s.cueIndex].segmentIndex
	isAfterTrailingCue := index == s.cueIndex+1 && tokens[s.cueIndex].hasRole(roleTrailing)
	return token.hasRole(roleSentenceEnd|roleContrast|roleCorrection) ||
		(isAfterAnswer && (isAfterOneWordSegment || token.hasRole(roleComma|roleClauseStart))) ||
		(isAfterTrailingCue && token.hasRole(rolePreposition|roleComma|roleAnd)) ||
		(s.contentWordCount > 0 && token.hasRole(roleClauseStart|roleAffirmation|roleResumption)) ||
		(s.contentWordCount > 0 && isImperativeAt(tokens, index)) ||
		s.itemWordCount >= maxScopeContentWords
}

// isImperativeAt matches the "take" of "stop the ibuprofen take Tylenol", but not of "I don't usually take Tylenol".
func isImperativeAt(tokens passage, index int) bool {
	previous := tokens.getToken(index - 1)
	return tokens[index].hasRole(roleImperative) && (previous.isMedication() || previous.isFinding || previous.hasRole(roleComma|roleAnd))
}

func (s scope) getPolarity(token *token) polarity {
	if token.isFinding && token.hasRole(roleNegation) && s.polarity == polarityAffirmed {
		return polarityNegated
	}
	if s.polarity.isNegative() && (s.isInModifier || s.itemWordCount > maxCertainContentWords) {
		return polarityUncertain
	}
	return s.polarity
}

// advance returns the scope that governs the token after index.
func (s scope) advance(tokens passage, index int) scope {
	token := tokens[index]
	// "Don't stop the aspirin" is a double negation, and "if it doesn't help" is a condition.
	isCuePending := s.polarity != polarityAffirmed && s.contentWordCount == 0
	switch {
	case token.hasRole(roleHedge | roleLimit):
		return scope{polarity: polarityUncertain, cueIndex: index}
	case token.hasRole(roleCondition | roleHypothesis):
		return scope{polarity: polarityHypothetical, cueIndex: index}
	case token.hasRole(roleNegation|roleStop) && s.polarity != polarityAffirmed && tokens[s.cueIndex].hasRole(roleCondition):
		s.polarity = polarityUncertain
	case token.hasRole(roleStop) && isCuePending && (s.polarity == polarityNegated || s.polarity == polarityDenied):
		return scope{cueIndex: index}
	case token.hasRole(roleStop):
		return scope{polarity: polarityStopped, cueIndex: index}
	case token.hasRole(roleNegation):
		return scope{polarity: polarityNegated, cueIndex: index}
	case token.hasRole(roleOr):
		s.itemWordCount, s.isInModifier = 0, false
	case token.hasRole(roleComma|roleAnd) && isListItemAt(tokens, index+1):
		s.itemWordCount = 0
	case token.hasRole(roleComma) || (token.hasRole(roleAnd|rolePreposition|roleTarget) && !isCuePending):
		s.isInModifier = true
	case token.hasRole(roleDeterminer) && tokens.getToken(index-1).isFinding:
		// Without punctuation, only the determiner shows the new sentence in "no rash your lungs are clear".
		s.isInModifier = true
	}
	return s
}

// isListItemAt tells "no fever, chills or cough" from "no fever, and the cough is better".
func isListItemAt(tokens passage, index int) bool {
	index = tokens.skipRoles(index, roleAnd|roleOr|roleQuestion)
	// "Hold the aspirin and the Plavix for a week" is a list, but "no ibuprofen, Tylenol for pain" is not.
	nameIndex := tokens.skipRoles(index, roleDeterminer)
	if tokens.getToken(nameIndex).isMedication() && !tokens[nameIndex-1].hasRole(roleComma) {
		return tokens.getToken(nameIndex + 1).hasRole(roleSentenceEnd | roleComma | roleAnd | roleOr | rolePreposition)
	}
	item := tokens.getRange(index, index+maxCertainContentWords).cutAtRole(roleSentenceEnd | roleComma | roleAnd | roleOr)
	return len(item) < maxCertainContentWords && len(filterSlice(item, (*token).isContentWord)) == len(item)
}
