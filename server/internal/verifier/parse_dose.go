package verifier

import "slices"

const (
	// maxDoseDistance is the number of tokens within which a dose belongs to the medication before it.
	maxDoseDistance = 25
	// maxScheduleContentWords allows "ibuprofen with food for knee pain twice a day".
	maxScheduleContentWords = 4
)

// tabletCounts tells "two Tylenol", a count, from the strengths "forty Lasix" and "1.5 Coumadin".
var tabletCounts = []float64{1, 2, 3, 4}

// bindMedications gives each dose, schedule and duration the medication that it belongs to.
func bindMedications(tokens passage) {
	var (
		medicationName string
		// anchorIndex is the index of that medication, or of the last quantity bound to it.
		anchorIndex int
		// dosedName names the medication of the last dose.
		dosedName string
	)
	for index, token := range tokens {
		// "Lantus insulin" names one medication.
		isRepeatedName := token.isMedication() && index == anchorIndex+1 && includesMedication(token.medication.Name, medicationName)
		if isRepeatedName {
			anchorIndex = index
		} else if token.isMedication() && !isReplacedMedication(tokens, index) {
			medicationName, anchorIndex = token.medication.Name, index
		}
		if index-anchorIndex > maxDoseDistance {
			medicationName = ""
		}
		if !token.isQuantity() || token.quantity.isImplied {
			continue
		}
		if !token.hasVocabulary {
			bindToOnlyMedication(tokens, index)
			continue
		}
		if isTabletCountAt(tokens, index) {
			token.quantity.unit = unit{dimensionDoseForm, 1}
		}
		isDoseExpected := medicationName != "" && medicationName != dosedName && !tokens[anchorIndex:index].containsRole(roleSentenceEnd|roleAnd)
		if name := findFollowingMedication(tokens, index, isDoseExpected); name != "" {
			token.quantity.medicationName = name
		} else if medicationName != "" && belongsToAnchor(tokens, anchorIndex, index) {
			token.quantity.isLooselyBound = !token.quantity.isTarget && hasLaterSubject(tokens.getRange(anchorIndex+1, index+2))
			token.quantity.medicationName, anchorIndex = medicationName, index
		}
		if token.quantity.isDose() {
			dosedName = token.quantity.medicationName
		}
	}
}

func isTabletCountAt(tokens passage, index int) bool {
	quantity := tokens[index].quantity
	return !quantity.hasUnit() && slices.Contains(tabletCounts, quantity.number) &&
		tokens.getToken(index+1).isMedication() && !tokens.getToken(index-1).isMedication()
}

// isReplacedMedication matches the second name in "losartan instead of lisinopril, 50 mg".
func isReplacedMedication(tokens passage, index int) bool {
	return hasFormerCue(listCueTokens(tokens, index)) && !tokens.getToken(index+1).isQuantity() &&
		slices.ContainsFunc(tokens.getRange(index-maxCueDistance, index), (*token).isMedication)
}

// findFollowingMedication returns the medication of "400 to 600 mg of ibuprofen" or "10 mg lisinopril".
// When isDoseExpected, an earlier medication still lacks its dose, and only "of" overrides that.
func findFollowingMedication(tokens passage, index int, isDoseExpected bool) string {
	dose := tokens[index].quantity
	if !dose.isDose() && (dose.hasUnit() || dose.isIndefinite) {
		return ""
	}
	if isRangeAt(tokens, index) {
		index += 2
	}
	if tokens.getToken(index+1).unit.dimension == dimensionDoseForm || tokens.getToken(index+1).hasDimension(dimensionFrequency) {
		index++
	}
	hasOf := tokens.getToken(index + 1).hasRole(roleOf)
	next := tokens.getToken(tokens.skipRoles(index+1, roleOf|roleDeterminer))
	if next.isMedication() && (hasOf || (dose.hasUnit() && !isDoseExpected)) {
		return next.medication.Name
	}
	return ""
}

// belongsToAnchor reports whether the quantity at index continues the medication order at anchorIndex.
func belongsToAnchor(tokens passage, anchorIndex, index int) bool {
	quantity, gap := tokens[index].quantity, tokens[anchorIndex+1:index]
	contentWordCount := len(filterSlice(gap, (*token).isContentWord))
	switch {
	case quantity.isDose():
		return true
	case quantity.isSchedule():
		return quantity.isTarget || (contentWordCount <= maxScheduleContentWords && !hasLaterSubject(gap))
	case quantity.dimension == dimensionDuration:
		return contentWordCount == 0 && !gap.containsRole(roleSentenceEnd|roleAnd|roleContrast|roleClauseStart)
	case quantity.hasUnit() || quantity.isIndefinite || gap.containsRole(roleLabel):
		return false
	case tokens[anchorIndex].isMeasurement: // "Potassium is 3.1" is a lab value.
		return false
	}
	// A number without a unit is a dose in "raise the lisinopril to twenty", but not in "lisinopril, and two other things".
	return len(gap) == 0 || (contentWordCount == 0 && (quantity.isTarget || !tokens.getToken(index+1).isContentWord()))
}

// hasLaterSubject reports whether gap moves on to something else, as in "ibuprofen, and ice it twice a day".
func hasLaterSubject(gap passage) bool {
	firstClause := gap.cutAtRole(roleSentenceEnd | roleComma | roleAnd | roleClauseStart)
	return slices.ContainsFunc(gap[len(firstClause):], (*token).isContentWord)
}

// bindToOnlyMedication binds a dose in a language whose word order is unknown, if its sentence names one medication.
func bindToOnlyMedication(tokens passage, index int) {
	medications := filterSlice(tokens.getSentence(index, maxDoseDistance), (*token).isMedication)
	if len(medications) == 1 && (tokens[index].quantity.isDose() || tokens.getToken(index-1).isMedication()) {
		tokens[index].quantity.medicationName = medications[0].medication.Name
	}
}
