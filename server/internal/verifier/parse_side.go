package verifier

const (
	sideLeft  = "left"
	sideRight = "right"
	sideBoth  = "both"

	// maxBodyPartDistance reaches the "finger" of "right distal middle finger".
	maxBodyPartDistance = 3
)

// resolveSides clears each side that is used in another sense, and gives the others their body part.
func resolveSides(tokens passage) {
	for index, token := range tokens {
		if !token.isSide() {
			continue
		}
		// "Left or right?" names no side.
		if isSidePairAt(tokens, index) && tokens[index+1].hasRole(roleOr) {
			token.side, tokens[index+2].side = "", ""
			continue
		}
		token.bodyPart = findBodyPart(tokens, index)
		if token.bodyPart == "" && isSidePairAt(tokens, index) {
			token.bodyPart = findBodyPart(tokens, index+2)
		}
		if token.hasRole(roleAmbiguousSide) && !isUsedAsSide(tokens, index) {
			token.side = ""
		}
	}
}

// isSidePairAt matches "left and right".
func isSidePairAt(tokens passage, index int) bool {
	return tokens.getToken(index+1).hasRole(roleAnd|roleOr) && tokens.getToken(index+2).isSide()
}

// isUsedAsSide accepts "right knee" and "on the right", but not "right, so" or "she left the clinic".
func isUsedAsSide(tokens passage, index int) bool {
	previous, next := tokens.getToken(index-1), tokens.getToken(index+1)
	switch {
	case tokens[index].side == sideBoth:
		return tokens[index].bodyPart != ""
	case previous.hasRole(roleSentenceEnd|roleComma) && next.hasRole(roleSentenceEnd|roleComma):
		// By itself, "Left." answers "Which knee?", whereas "Right." agrees unless it follows "left or right?".
		return tokens[index].side == sideLeft || (tokens.getToken(index-3).hasRole(roleOr) && tokens[index-2].hasRole(roleAmbiguousSide))
	}
	return next.isContentWord() || next.isQuantity() || isSidePairAt(tokens, index) ||
		previous.hasRole(roleDeterminer|rolePreposition|roleCorrection)
}

// findBodyPart returns the nearest body part in the same phrase. It follows the side in English and precedes it in Spanish.
func findBodyPart(tokens passage, sideIndex int) string {
	bodyPart, maxDistance := "", maxBodyPartDistance
	for _, direction := range []int{1, -1} {
		for distance := 1; distance <= maxDistance; distance++ {
			candidate := tokens.getToken(sideIndex + direction*distance)
			if candidate.hasRole(roleSentenceEnd | roleComma | roleAnd | roleContrast | roleNegation) {
				break
			}
			if candidate.isBodyPart {
				bodyPart, maxDistance = candidate.concept, distance-1
			}
		}
	}
	return bodyPart
}
