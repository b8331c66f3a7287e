package verifier

// isStopOrderAt reports whether the token at index is stopped, replaced or prohibited.
func isStopOrderAt(tokens passage, index int) bool {
	return tokens[index].polarity == polarityStopped ||
		(tokens[index].isMedication() && (isSubstitutedAt(tokens, index) || isProhibitedAt(tokens, index)))
}

// isSubstitutedAt matches the lisinopril of "losartan instead of lisinopril" and "switch the lisinopril to losartan".
func isSubstitutedAt(tokens passage, index int) bool {
	cues, successor := listCueTokens(tokens, index), tokens.getToken(tokens.skipRoles(index+2, roleDeterminer|roleFunction))
	isSwitch := cues.containsRole(roleChange) && tokens.getToken(index+1).hasRole(roleTarget) &&
		successor.isMedication() && !successor.hasSameConcept(tokens[index])
	return isSwitch || cues.containsRole(roleSubstitution)
}

// isProhibitedAt matches "don't take the ibuprofen anymore", but not "don't take the ibuprofen with alcohol".
func isProhibitedAt(tokens passage, index int) bool {
	return tokens[index].polarity == polarityNegated && listCueTokens(tokens, index).containsRole(roleProhibition) &&
		tokens.getToken(tokens.skipRoles(index+1, roleFunction)).hasRole(roleSentenceEnd|roleComma)
}
