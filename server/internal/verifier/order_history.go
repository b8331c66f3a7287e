package verifier

import (
	"cmp"
	"slices"
)

const (
	// maxConditionDistance reaches the dose in "if it stays high, we'll go up to 20 mg".
	maxConditionDistance = 12
	// maxOrderValueCount exceeds any real titration, and keeps the time linear on any text.
	maxOrderValueCount = 100
)

// orderKey names one part of a medication order. A new frequency leaves the strength in force.
type orderKey struct {
	medicationName string
	// dimension is dimensionFrequency, dimensionDoseForm, or dimensionNone for a strength in any unit.
	dimension string
}

// orderHistory holds what a passage says about each medication's order.
type orderHistory struct {
	// latestValues has several items for a range, a taper, or a morning and an evening dose.
	latestValues   map[orderKey][]*quantity
	replacedValues map[orderKey][]*quantity
	isStopped      map[string]bool
	// resumptionEncounterIndexes holds the last encounter that started or continued each medication.
	resumptionEncounterIndexes map[string]int
	// namesByFamily makes "the insulin" mean insulin glargine after "Lantus".
	namesByFamily map[string]string
}

func buildOrderHistory(tokens passage) orderHistory {
	history := orderHistory{
		latestValues:               map[orderKey][]*quantity{},
		replacedValues:             map[orderKey][]*quantity{},
		isStopped:                  map[string]bool{},
		resumptionEncounterIndexes: map[string]int{},
		namesByFamily:              map[string]string{},
	}
	previousIndexes := map[orderKey]int{}
	for index, token := range tokens {
		if token.isMedication() {
			history.addMention(tokens, index)
		} else if isOrderValue(token) && isAsserted(tokens, index) {
			key := history.buildKey(token.quantity)
			if token.quantity.isFormer || token.polarity == polarityStopped {
				history.replacedValues[key] = appendDistinct(history.replacedValues[key], token.quantity)
				continue
			}
			history.addValue(key, token, tokens[previousIndexes[key]:index])
			previousIndexes[key] = index
		}
	}
	return history
}

func isOrderValue(t *token) bool {
	return t.isQuantity() && t.quantity.medicationName != "" && (t.quantity.isDose() || t.quantity.isFrequency()) &&
		!t.quantity.isLimit && !t.quantity.isLooselyBound && t.polarity != polarityNegated
}

// addMention records an order to stop or take the medication at index. Any other
// mention, such as "the lisinopril caused that cough", changes nothing.
func (h orderHistory) addMention(tokens passage, index int) {
	token := tokens[index]
	if !isAsserted(tokens, index) {
		return
	}
	if familyName := getFamilyName(token.medication.Name); familyName != token.medication.Name {
		h.namesByFamily[familyName] = token.medication.Name
	}
	name, cues := h.resolveName(token.medication.Name), tokens.getSentence(index, maxCueDistance)
	switch {
	case isStopOrderAt(tokens, index):
		// "Start lisinopril 20 mg and stop the lisinopril 10 mg" ends only the earlier dose.
		h.isStopped[name] = !h.isOtherDose(tokens.getToken(index + 1))
		delete(h.resumptionEncounterIndexes, name)
	case token.polarity != polarityAffirmed:
	case cues.containsRole(roleResumption):
		h.isStopped[name], h.resumptionEncounterIndexes[name] = false, token.encounterIndex
	case cues.containsRole(roleImperative):
		h.isStopped[name] = false
	}
}

// addValue records token's quantity, which follows the previous value of key after the tokens of gap.
func (h orderHistory) addValue(key orderKey, token *token, gap passage) {
	isRepetition := slices.ContainsFunc(h.latestValues[key], token.quantity.isEquivalent)
	if token.quantity.isTarget || (!isRepetition && !isSameOrder(gap)) {
		h.replacedValues[key] = appendDistinct(h.replacedValues[key], h.latestValues[key]...)
		h.latestValues[key] = nil
	}
	h.latestValues[key] = appendDistinct(h.latestValues[key], token.quantity)
	if token.polarity == polarityAffirmed {
		h.isStopped[key.medicationName] = false
	}
}

// isOtherDose reports whether token is a dose that differs from its medication's latest one.
func (h orderHistory) isOtherDose(token *token) bool {
	if !isOrderValue(token) {
		return false
	}
	latestValues := h.latestValues[h.buildKey(token.quantity)]
	return len(latestValues) > 0 && !slices.ContainsFunc(latestValues, token.quantity.isEquivalent)
}

func (h orderHistory) resolveName(medicationName string) string {
	return cmp.Or(h.namesByFamily[medicationName], medicationName)
}

func (h orderHistory) buildKey(value *quantity) orderKey {
	if value.isStrength() {
		return orderKey{h.resolveName(value.medicationName), dimensionNone}
	}
	return orderKey{h.resolveName(value.medicationName), value.dimension}
}

// appendDistinct keeps the last maxOrderValueCount values.
func appendDistinct(values []*quantity, additions ...*quantity) []*quantity {
	for _, addition := range additions {
		if !slices.ContainsFunc(values, func(q *quantity) bool { return q.unit == addition.unit && q.hasSameNumber(addition) }) {
			values = append(values, addition)
		}
	}
	return values[max(0, len(values)-maxOrderValueCount):]
}

// isAsserted is false for a token that was corrected, only asked about, or part of an if-then plan.
func isAsserted(tokens passage, index int) bool {
	token := tokens[index]
	sentence := tokens.getSentence(index, maxConditionDistance)
	isConditional := sentence[:slices.Index(sentence, token)].containsRole(roleCondition) ||
		(isStopOrderAt(tokens, index) && sentence.containsRole(roleCondition))
	return token.polarity != polarityAsked && token.polarity != polarityDenied && !isConditional && token.replacement == nil
}

// isSameOrder reports whether the gap between two values joins them: it is within
// a sentence, or has a schedule, as in "40 mg for three days. Then 20 mg."
func isSameOrder(gap passage) bool {
	if len(gap) > maxDoseDistance {
		return false
	}
	return !gap.containsRole(roleSentenceEnd) || gap.containsRole(roleSequence|roleWeekday) || slices.ContainsFunc(gap, isTimeOfDayToken)
}
