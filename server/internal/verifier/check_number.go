package verifier

import "slices"

// checkNumbers requires each number of statement that is no dose or schedule to be spoken, in the same unit.
func checkNumbers(statement, evidence passage) string {
	for _, stated := range statement.listQuantities() {
		spoken := selectCandidates(stated, evidence.listQuantities())
		switch {
		case stated.isDose() || stated.isSchedule():
		case !isRatioSupported(stated, spoken):
			return ReasonNumber
		case isQuantitySupported(stated, statement, spoken):
		case slices.ContainsFunc(filterSlice(spoken, (*quantity).hasUnit), stated.hasSameNumber):
			return ReasonUnit
		default:
			return ReasonNumber
		}
	}
	return ""
}

// selectCandidates returns the durations of stated's own medication if it has any,
// and otherwise every quantity that is not the value of another measurement.
func selectCandidates(stated *quantity, spoken []*quantity) []*quantity {
	ownDurations := filterSlice(spoken, func(q *quantity) bool { return q.dimension == dimensionDuration && stated.hasSameMedication(q) })
	if stated.medicationName != "" && len(ownDurations) > 0 {
		return ownDurations
	}
	return filterSlice(spoken, stated.canShareMeasurement)
}

func isQuantitySupported(stated *quantity, statement passage, spoken []*quantity) bool {
	switch {
	case stated.isImplied || slices.ContainsFunc(spoken, stated.hasSameAmount):
		return true
	case !stated.hasUnit():
		return stated.isIndefinite || isBareNumberSupported(stated, spoken)
	case stated.isIndefinite:
		// "Take a pill" needs no support, but "take two pills" contradicts it.
		return !slices.ContainsFunc(spoken, func(q *quantity) bool { return q.dimension == stated.dimension && !q.isImplied })
	}
	return isSpokenWithoutUnit(stated, statement, spoken)
}

// isBareNumberSupported compares "stage 3" with the spoken stages if there are any, and otherwise with every number.
func isBareNumberSupported(stated *quantity, spoken []*quantity) bool {
	candidates := filterSlice(spoken, func(q *quantity) bool { return q.subject == stated.subject })
	if stated.subject == "" || len(candidates) == 0 {
		candidates = spoken
	}
	return slices.ContainsFunc(candidates, stated.hasSameNumber)
}

// isSpokenWithoutUnit accepts "metformin 500" for 500 mg, because speakers omit units.
// Any other bare number counts only if statement leaves out no number spoken with this unit.
func isSpokenWithoutUnit(stated *quantity, statement passage, spoken []*quantity) bool {
	hasAlternative := slices.ContainsFunc(spoken, func(q *quantity) bool {
		return q.unit == stated.unit && !q.isImplied && !q.isIndefinite && !slices.ContainsFunc(statement.listQuantities(), q.hasSameAmount)
	})
	return slices.ContainsFunc(spoken, func(q *quantity) bool {
		isPronoun := q.isIndefinite && stated.dimension != dimensionDoseForm
		return !q.hasUnit() && !q.isImplied && !isPronoun && q.hasSameNumber(stated) && (!hasAlternative || (q.isDose() && stated.isDose()))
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
