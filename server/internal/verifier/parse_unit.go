package verifier

import (
	"cmp"
	"slices"
)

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
			if current.isQuantity() && !current.quantity.isImplied {
				current.quantity.subject = getSubject(tokens.getToken(index-1), tokens.getToken(unitIndex))
			}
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

func getSubject(previous, next *token) string {
	if previous.hasRole(roleLabel) {
		return previous.text
	}
	return next.concept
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

// shareRangeUnits gives the 6 of "6 to 8 weeks" its unit, and both numbers of "stage 2 or 3" their subject.
func shareRangeUnits(tokens passage) {
	for index, first := range slices.Backward(tokens) {
		if !first.hasDimension(dimensionNone) || !isRangeAt(tokens, index) {
			continue
		}
		last := tokens[index+2].quantity
		// "Keflex 500 x 7 days" is no range.
		if last.isSchedule() || (last.dimension == dimensionDuration && first.quantity.number > last.number) {
			continue
		}
		subject := cmp.Or(first.quantity.subject, last.subject)
		first.quantity.unit, first.quantity.subject, last.subject = last.unit, subject, subject
	}
}

func isRangeAt(tokens passage, index int) bool {
	return tokens.getToken(index).isQuantity() && tokens.getToken(index+1).hasRole(roleRange) && tokens.getToken(index+2).isQuantity()
}
