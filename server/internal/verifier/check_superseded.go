package verifier

import (
	"cmp"
	"slices"
	"strings"
)

// maxConditionDistance reaches the dose in "if it stays high, we'll go up to 20 mg".
const maxConditionDistance = 12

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
}

func buildOrderHistory(tokens passage) orderHistory {
	history := orderHistory{map[orderKey][]*quantity{}, map[orderKey][]*quantity{}, map[string]bool{}}
	previousIndexes := map[orderKey]int{}
	// After "Lantus", an order for "the insulin" is one for insulin glargine.
	namesByFamily := map[string]string{}
	for index, token := range tokens {
		isOrderValue := token.isQuantity() && token.quantity.medicationName != "" && !token.quantity.isTimeOfDay()
		if (!isOrderValue && !token.isMedication()) || !isAsserted(tokens, index) {
			continue
		}
		if token.isMedication() {
			if family, _, isMember := strings.Cut(token.medication.Name, " "); isMember {
				namesByFamily[family] = token.medication.Name
			}
			if token.polarity.isCertain() {
				history.isStopped[token.medication.Name] = token.polarity == polarityStopped
			}
			continue
		}
		value, key := token.quantity, buildOrderKey(token.quantity)
		key.medicationName = cmp.Or(namesByFamily[key.medicationName], key.medicationName)
		if value.isFormer || token.polarity == polarityStopped {
			history.replacedValues[key] = append(history.replacedValues[key], value)
		} else if !value.isLimit && !value.isLooselyBound {
			history.addValue(key, value, tokens[previousIndexes[key]:index])
			previousIndexes[key] = index
		}
	}
	return history
}

// addValue records value, which follows the previous value of key after the tokens of gap.
func (h orderHistory) addValue(key orderKey, value *quantity, gap passage) {
	isRepetition := slices.ContainsFunc(h.latestValues[key], value.isEquivalent)
	if value.isTarget || (!isRepetition && !isSameOrder(gap)) {
		h.replacedValues[key] = append(h.replacedValues[key], h.latestValues[key]...)
		h.latestValues[key] = nil
	}
	h.latestValues[key] = append(h.latestValues[key], value)
}

func buildOrderKey(value *quantity) orderKey {
	if value.isStrength() {
		return orderKey{value.medicationName, dimensionNone}
	}
	return orderKey{value.medicationName, value.dimension}
}

// isAsserted is false for a token that was corrected, denied, only asked about, or part of an if-then plan.
func isAsserted(tokens passage, index int) bool {
	token := tokens[index]
	sentence := tokens.getSentence(index, maxConditionDistance)
	isConditional := sentence[:slices.Index(sentence, token)].containsRole(roleCondition) ||
		(token.polarity == polarityStopped && sentence.containsRole(roleCondition))
	isStated := token.polarity == polarityAffirmed || token.polarity == polarityUncertain || token.polarity == polarityStopped
	return isStated && !isConditional && token.replacement == nil
}

// isSameOrder reports whether the gap between two values joins them: it is within
// a sentence, or has a schedule, as in "40 mg for three days. Then 20 mg."
func isSameOrder(gap passage) bool {
	if len(gap) > maxDoseDistance {
		return false
	}
	return !gap.containsRole(roleSentenceEnd) || gap.containsRole(roleSequence|roleWeekday) || slices.ContainsFunc(gap, isTimeOfDayToken)
}

// checkSuperseded rejects a statement that ends on an order which transcriptOrders later changed or stopped.
func checkSuperseded(statement parsedText, transcriptOrders orderHistory) string {
	statedOrders := buildOrderHistory(statement.tokens)
	for name, isStopped := range statedOrders.isStopped {
		if statement.hasVocabulary && !isStopped && transcriptOrders.isStopped[name] {
			return ReasonSuperseded
		}
	}
	for key, statedValues := range statedOrders.latestValues {
		if hasEquivalent(statedValues, transcriptOrders.replacedValues[key]) && !hasEquivalent(statedValues, transcriptOrders.latestValues[key]) &&
			len(transcriptOrders.latestValues[key]) > 0 {
			return ReasonSuperseded
		}
	}
	return ""
}

func hasEquivalent(first, second []*quantity) bool {
	return slices.ContainsFunc(first, func(value *quantity) bool { return slices.ContainsFunc(second, value.isEquivalent) })
}
