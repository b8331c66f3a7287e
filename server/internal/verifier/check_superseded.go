package verifier

import "slices"

// orderKey names one part of a medication order. A new frequency leaves the strength in force.
type orderKey struct {
	medicationName string
	// dimension is dimensionFrequency, dimensionDoseForm, or dimensionNone for a strength in any unit.
	dimension string
}

// latestOrders holds what a transcript last said about each medication.
type latestOrders struct {
	// values has several items for a range, a taper, or a morning and an evening dose.
	values    map[orderKey][]*quantity
	isStopped map[string]bool
}

func findLatestOrders(transcript passage) latestOrders {
	orders := latestOrders{values: map[orderKey][]*quantity{}, isStopped: map[string]bool{}}
	previousIndexes := map[orderKey]int{}
	for index, token := range transcript {
		if token.isMedication() && (token.polarity == polarityStopped || token.polarity == polarityAffirmed) {
			orders.isStopped[token.medication.Name] = token.polarity == polarityStopped
		}
		if !isCurrentOrder(token) {
			continue
		}
		key := buildOrderKey(token.quantity)
		isRepetition := slices.ContainsFunc(orders.values[key], token.quantity.isEquivalent)
		if token.quantity.isTarget || (!isRepetition && !isSameOrder(transcript[previousIndexes[key]:index])) {
			orders.values[key] = nil
		}
		orders.values[key], previousIndexes[key] = append(orders.values[key], token.quantity), index
	}
	return orders
}

func buildOrderKey(value *quantity) orderKey {
	if value.isStrength() {
		return orderKey{value.medicationName, dimensionNone}
	}
	return orderKey{value.medicationName, value.dimension}
}

// isCurrentOrder reports whether t is a dose or frequency at which a medication is to be taken.
func isCurrentOrder(t *token) bool {
	if !t.isQuantity() || t.replacement != nil || t.polarity != polarityAffirmed {
		return false
	}
	value := t.quantity
	return value.medicationName != "" && !value.isTimeOfDay() && !value.isFormer && !value.isLimit
}

// isSameOrder reports whether the gap between two values joins them: it is within
// a sentence, or has a schedule, as in "40 mg for three days. Then 20 mg."
func isSameOrder(gap passage) bool {
	if len(gap) > maxDoseDistance {
		return false
	}
	return !gap.containsRole(roleSentenceEnd) || gap.containsRole(roleSequence|roleWeekday) || slices.ContainsFunc(gap, isTimeOfDayToken)
}

// checkStatement requires each order that statement ends on to be in force at the end of the transcript.
func (orders latestOrders) checkStatement(statement passage) string {
	statedOrders := findLatestOrders(statement)
	for name, isStopped := range statedOrders.isStopped {
		if !isStopped && orders.isStopped[name] {
			return ReasonSuperseded
		}
	}
	for key, statedValues := range statedOrders.values {
		isLatest := func(stated *quantity) bool { return slices.ContainsFunc(orders.values[key], stated.isEquivalent) }
		if len(orders.values[key]) > 0 && !slices.ContainsFunc(statedValues, isLatest) {
			return ReasonSuperseded
		}
	}
	return ""
}
