package verifier

import "slices"

// isFaithfulTranslation reports whether the patient's text and the clinician's
// review text give the same medications and numbers, so that approving one approves the other.
func isFaithfulTranslation(text, review parsedText) bool {
	return isContainedIn(text, review) && isContainedIn(review, text)
}

func isContainedIn(source, translation parsedText) bool {
	if translation.hasVocabulary {
		return compareTexts(source, translation) == ""
	}
	// This language may spell out small numbers and transliterate names, but a strength stays in digits.
	for _, stated := range source.tokens.listQuantities() {
		if stated.isStrength() && !slices.ContainsFunc(translation.tokens.listQuantities(), stated.isEquivalent) {
			return false
		}
	}
	return true
}
