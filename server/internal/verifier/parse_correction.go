package verifier

import "slices"

const (
	// maxReplacementDistance reaches the "ten" of "no, sorry, let's do ten".
	maxReplacementDistance = 6
	// maxCorrectedDistance is the number of tokens that a correction reaches back.
	maxCorrectedDistance = 15
)

// markCorrections links each value that a speaker took back to its replacement:
// "twenty milligrams, no, make that ten".
func markCorrections(tokens passage) {
	for index, cue := range tokens {
		if !cue.hasRole(roleCorrection | roleHesitation) {
			continue
		}
		replacement := findReplacement(tokens, index)
		if replacement == nil {
			continue
		}
		candidates := tokens.getRange(index-maxCorrectedDistance, index)
		if !cue.hasRole(roleCorrection) {
			candidates = trimToLastValue(candidates)
		}
		if correctedIndex := findCorrectedIndex(candidates, replacement); correctedIndex >= 0 {
			applyCorrection(candidates[correctedIndex:], replacement)
		}
	}
}

func isValue(t *token) bool {
	return t.isMedication() || t.isSide() || (t.isQuantity() && !t.quantity.isImplied)
}

// findReplacement returns the value that directly follows the cue at cueIndex, or nil.
func findReplacement(tokens passage, cueIndex int) *token {
	following := tokens.getRange(cueIndex+1, cueIndex+1+maxReplacementDistance).cutAtRole(roleSentenceEnd | roleAnd | roleContrast | roleFormer)
	offset := slices.IndexFunc(following, func(t *token) bool { return isValue(t) || t.isContentWord() })
	if offset < 0 || !isValue(following[offset]) {
		return nil
	}
	cue, replacement := tokens[cueIndex], following[offset]
	if cue.hasRole(roleCorrection) {
		return replacement
	}
	// "Tylenol, no ibuprofen" is a negation, and "actually, two questions" is a new subject.
	isNegation := cue.hasRole(roleNegation) && !following[0].hasRole(roleComma) && !following[0].isQuantity()
	isNewSubject := replacement.hasDimension(dimensionNone) &&
		(replacement.quantity.isIndefinite || tokens.getToken(cueIndex+offset+2).isContentWord())
	if isNegation || isNewSubject {
		return nil
	}
	return replacement
}

// trimToLastValue drops everything up to the last word that is neither a value nor a body part.
func trimToLastValue(tokens passage) passage {
	for index, token := range slices.Backward(tokens) {
		if token.isContentWord() && !token.isMedication() && !token.isBodyPart {
			return tokens[index+1:]
		}
	}
	return tokens
}

// findCorrectedIndex returns the index of the last candidate of replacement's kind, or -1.
func findCorrectedIndex(candidates passage, replacement *token) int {
	for index, candidate := range slices.Backward(candidates) {
		if !isSameKind(candidate, replacement) {
			continue
		}
		if hasSameValue(candidate, replacement) {
			return -1
		}
		return index
	}
	return -1
}

func isSameKind(candidate, replacement *token) bool {
	if !isValue(candidate) || !candidate.isQuantity() || !replacement.isQuantity() {
		return (candidate.isMedication() && replacement.isMedication()) || (candidate.isSide() && replacement.isSide())
	}
	if !replacement.quantity.canShareMedication(candidate.quantity) {
		return false
	}
	// "Twenty milligrams twice a day, make that ten" corrects the dose, not the schedule.
	if !replacement.quantity.hasUnit() {
		return !candidate.quantity.isSchedule()
	}
	return candidate.hasDimension(replacement.quantity.dimension) || (candidate.hasDimension(dimensionNone) && !replacement.quantity.isSchedule())
}

func hasSameValue(first, second *token) bool {
	switch {
	case first.isQuantity() && second.isQuantity():
		return first.quantity.isEquivalent(second.quantity)
	case first.isMedication() && second.isMedication():
		return first.medication.Name == second.medication.Name
	}
	return first.isSide() && first.side == second.side
}

// applyCorrection replaces tokens[0], and passes on what the speaker did not repeat.
func applyCorrection(tokens passage, replacement *token) {
	corrected := tokens[0]
	corrected.replacement = replacement
	switch {
	case corrected.isQuantity():
		replacement.quantity.medicationName = corrected.quantity.medicationName
		if !replacement.quantity.hasUnit() {
			replacement.quantity.unit = corrected.quantity.unit
		}
	case corrected.isMedication():
		for _, quantity := range tokens.listQuantities() {
			if quantity.medicationName == corrected.medication.Name {
				quantity.medicationName = replacement.medication.Name
			}
		}
	}
}

// removeCorrectedValues returns evidence without the values that the speaker took
// back, unless statement negates the value or also gives its replacement.
func removeCorrectedValues(statement, evidence passage) passage {
	return filterSlice(evidence, func(spoken *token) bool {
		return spoken.replacement == nil || slices.ContainsFunc(statement, func(stated *token) bool {
			return hasSameValue(stated, spoken.replacement) || (hasSameValue(stated, spoken) && stated.isNegative())
		})
	})
}
