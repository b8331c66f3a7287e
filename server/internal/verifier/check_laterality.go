package verifier

// checkLaterality requires each side of statement to be spoken, for the same body part where evidence gives it one.
func checkLaterality(statement, evidence passage) string {
	for _, stated := range filterSlice(statement, (*token).isSide) {
		if !isSideSupported(stated.side, collectSides(evidence, stated.bodyPart)) {
			return ReasonLaterality
		}
	}
	return ""
}

// collectSides returns the sides spoken for bodyPart, or all spoken sides when it has none.
func collectSides(evidence passage, bodyPart string) map[string]bool {
	allSides, bodyPartSides := map[string]bool{}, map[string]bool{}
	for _, spoken := range filterSlice(evidence, (*token).isSide) {
		allSides[spoken.side] = true
		if bodyPart != "" && spoken.bodyPart == bodyPart {
			bodyPartSides[spoken.side] = true
		}
	}
	if len(bodyPartSides) > 0 {
		return bodyPartSides
	}
	return allSides
}

func isSideSupported(side string, spokenSides map[string]bool) bool {
	if spokenSides[side] || spokenSides[sideBoth] {
		return true
	}
	// "Your lungs are clear" names no side and means both.
	return side == sideBoth && spokenSides[sideLeft] == spokenSides[sideRight]
}
