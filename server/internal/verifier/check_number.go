package verifier

import "slices"

// checkNumbers requires each number of statement that is no dose or schedule to be spoken, in the same unit.
func checkNumbers(statement, evidence passage) string {
	spoken := evidence.listQuantities()
	for _, stated := range statement.listQuantities() {
		switch {
		case stated.isDose() || stated.isSchedule():
		case !isRatioSupported(stated, spoken):
			return ReasonNumber
		case isQuantitySupported(stated, spoken):
		case slices.ContainsFunc(filterSlice(spoken, (*quantity).hasUnit), stated.hasSameNumber):
			return ReasonUnit
		default:
			return ReasonNumber
		}
	}
	return ""
}

func isQuantitySupported(stated *quantity, spoken []*quantity) bool {
	if stated.isImplied || slices.ContainsFunc(spoken, stated.hasSameAmount) {
		return true
	}
	if !stated.hasUnit() {
		return stated.isIndefinite || slices.ContainsFunc(spoken, stated.hasSameNumber)
	}
	// "Take a pill" needs no support, but "take two pills" contradicts it.
	if stated.isIndefinite {
		return !slices.ContainsFunc(spoken, func(q *quantity) bool { return q.dimension == stated.dimension && !q.isImplied })
	}
	// Speakers omit units, so a bare number counts unless another number was spoken with this unit.
	isUnitSpoken := slices.ContainsFunc(spoken, func(q *quantity) bool { return q.unit == stated.unit })
	return slices.ContainsFunc(spoken, func(q *quantity) bool {
		return !q.hasUnit() && !q.isImplied && q.hasSameNumber(stated) && (!isUnitSpoken || (q.isDose() && stated.isDose()))
	})
}

// isRatioSupported keeps the parts of a ratio together: "140/80" is not in "140/90, then 130/80".
func isRatioSupported(stated *quantity, spoken []*quantity) bool {
	ratios := filterSlice(spoken, func(q *quantity) bool { return q.denominator != 0 })
	if stated.denominator == 0 || len(ratios) == 0 {
		return true
	}
	return slices.ContainsFunc(ratios, func(q *quantity) bool {
		return q.hasSameNumber(stated) && q.denominator == stated.denominator
	})
}
