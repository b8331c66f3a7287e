package verifier

import "slices"

// mergeUnits moves each unit into the quantity before it.
func mergeUnits(tokens passage) passage {
	merged := make(passage, 0, len(tokens))
	for index := 0; index < len(tokens); index++ {
		current := tokens[index]
		merged = append(merged, current)
		if !current.hasDimension(dimensionNone) && !current.hasRole(roleArticle) {
			continue
		}
		unitIndex := tokens.skipRoles(index+1, roleUnitModifier)
		if !isUnitAt(tokens, unitIndex) {
			continue
		}
		if !current.isQuantity() {
			current.quantity = &quantity{number: 1, isIndefinite: true}
		}
		current.quantity.unit = tokens[unitIndex].unit
		index = unitIndex
		if isTrailingHalfAt(tokens, index+1) {
			current.quantity.number += 0.5
			current.roles, current.quantity.isIndefinite = 0, false
			index += 2
		}
	}
	shareRangeUnits(merged)
	return merged
}

// isUnitAt is false for the "x" of "2 x 3 cm", which joins two numbers.
func isUnitAt(tokens passage, index int) bool {
	candidate := tokens.getToken(index)
	isJoiner := candidate.hasRole(roleRange) && tokens.getToken(index+1).hasDimension(dimensionNone)
	return candidate.unit.dimension != dimensionNone && !isJoiner
}

// isTrailingHalfAt matches the end of "a tablet and a half".
func isTrailingHalfAt(tokens passage, index int) bool {
	half := tokens.getToken(index + 1)
	return tokens.getToken(index).hasRole(roleAnd) && half.isQuantity() && half.quantity.number == 0.5 && !isUnitAt(tokens, index+2)
}

// shareRangeUnits gives the 6 of "6 to 8 weeks" its unit.
func shareRangeUnits(tokens passage) {
	for index, first := range slices.Backward(tokens) {
		if first.hasDimension(dimensionNone) && isRangeAt(tokens, index) && !tokens[index+2].quantity.isSchedule() {
			first.quantity.unit = tokens[index+2].quantity.unit
		}
	}
}

func isRangeAt(tokens passage, index int) bool {
	return tokens.getToken(index).isQuantity() && tokens.getToken(index+1).hasRole(roleRange) && tokens.getToken(index+2).isQuantity()
}
