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
		token.bodyPart = findBodyPart(tokens, index)
		if token.hasRole(roleAmbiguousSide) && !isUsedAsSide(tokens, index) {
			token.side = ""
		}
	}
}

// isUsedAsSide accepts "right knee", "on the right" and "left and right", but not "right, so" or "she left the clinic".
func isUsedAsSide(tokens passage, index int) bool {
	if tokens[index].side == sideBoth {
		return tokens[index].bodyPart != ""
	}
	next := tokens.getToken(index + 1)
	return next.isContentWord() || next.isQuantity() || tokens.getToken(index-1).hasRole(roleDeterminer|rolePreposition|roleCorrection) ||
		(next.hasRole(roleAnd|roleOr) && tokens.getToken(index+2).isSide())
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
