package verifier

// maxCueDistance reaches the dose in "used to take the lisinopril 10 mg".
const maxCueDistance = 4

// markDoseChanges marks the quantities that are a former value, a new value or an upper limit.
func markDoseChanges(tokens passage) {
	for index, token := range tokens {
		if !token.isQuantity() {
			continue
		}
		cues := listCueTokens(tokens, index)
		isRangeEnd := isRangeAt(tokens, index-2) && !tokens[index-2].quantity.isFormer
		token.quantity.isTarget = tokens.getToken(index-1).hasRole(roleTarget) && !isRangeEnd
		// Only the verb tells "subimos de 10 a 20 mg" from the range in "tome de 10 a 20 mg".
		isChangeStart := isRangeAt(tokens, index) && tokens[index+1].hasRole(roleTarget) && cues.containsRole(roleChange)
		token.quantity.isFormer = hasFormerCue(cues) || (isChangeStart && !token.quantity.isTarget)
		token.quantity.isLimit = cues.containsRole(roleLimit)
		// The schedule in "from 10 mg daily" or "at most 3 g a day" shares the cue of its dose.
		if previous := tokens.getToken(index - 1); token.quantity.isSchedule() && previous.isQuantity() {
			token.quantity.isFormer, token.quantity.isLimit = previous.quantity.isFormer, previous.quantity.isLimit
		}
	}
}

// hasFormerCue is false for "was increased to".
func hasFormerCue(cues passage) bool {
	return cues.containsRole(roleFormer) && !cues.getToken(len(cues)-1).hasRole(roleTarget)
}

// listCueTokens returns the tokens that lead up to the quantity or medication at index.
func listCueTokens(tokens passage, index int) passage {
	start := index
	for start > index-maxCueDistance {
		previous := tokens.getToken(start - 1)
		if previous.isQuantity() || previous.hasRole(roleSentenceEnd|roleComma) || (previous.isContentWord() && !previous.isMedication()) {
			break
		}
		start--
	}
	return tokens[start:index]
}
