package verifier

import "slices"

// checkSuperseded rejects a statement that ends on an order which transcriptOrders later changed, stopped or resumed.
func checkSuperseded(statement, evidence parsedText, transcriptOrders orderHistory) string {
	statedOrders := buildOrderHistory(statement.tokens)
	for _, statedValues := range statedOrders.latestValues {
		if areValuesReplaced(statedValues, transcriptOrders) {
			return ReasonSuperseded
		}
	}
	if !statement.hasVocabulary {
		return ""
	}
	citedEncounterIndex := evidence.tokens.getToken(len(evidence.tokens) - 1).encounterIndex
	for _, stated := range filterSlice(statement.tokens, (*token).isMedication) {
		name := transcriptOrders.resolveName(stated.medication.Name)
		if statedOrders.isStopped[statedOrders.resolveName(stated.medication.Name)] {
			// Within one encounter, "hold it today" and "restart it tomorrow" are one plan.
			if transcriptOrders.resumptionEncounterIndexes[name] > citedEncounterIndex {
				return ReasonSuperseded
			}
		} else if stated.polarity == polarityAffirmed && transcriptOrders.isStopped[name] {
			return ReasonSuperseded
		}
	}
	return ""
}

// areValuesReplaced takes the values that a statement gives for one orderKey.
func areValuesReplaced(statedValues []*quantity, transcriptOrders orderHistory) bool {
	key := transcriptOrders.buildKey(statedValues[0])
	latestValues := transcriptOrders.latestValues[key]
	return len(latestValues) > 0 && !hasEquivalent(statedValues, latestValues) &&
		hasEquivalent(statedValues, transcriptOrders.replacedValues[key])
}

func hasEquivalent(first, second []*quantity) bool {
	return slices.ContainsFunc(first, func(value *quantity) bool { return slices.ContainsFunc(second, value.isEquivalent) })
}
