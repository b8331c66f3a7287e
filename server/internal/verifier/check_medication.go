package verifier

import (
	"slices"
	"strings"
)

// checkMedications requires evidence to name each medication of statement, by any of its names.
func checkMedications(statement, evidence passage) string {
	for index, stated := range statement {
		if stated.isMedication() && !isLabValueAt(statement, index) && !namesMedication(evidence, stated.medication.Name) {
			return ReasonMedication
		}
	}
	return ""
}

// isLabValueAt matches "potassium 4.1", which a clinician types as "K 4.1".
func isLabValueAt(tokens passage, index int) bool {
	return tokens[index].medication.IsSupplement && tokens.getToken(tokens.skipRoles(index+1, roleFunction)).hasDimension(dimensionNone)
}

func namesMedication(tokens passage, name string) bool {
	return slices.ContainsFunc(tokens, func(t *token) bool {
		return t.isMedication() && includesMedication(name, t.medication.Name)
	})
}

// includesMedication reports whether name equals specificName or is its family.
func includesMedication(name, specificName string) bool {
	return name == specificName || name == getFamilyName(specificName)
}

// getFamilyName returns "insulin" for "insulin glargine", and any name of one word unchanged.
func getFamilyName(medicationName string) string {
	familyName, _, _ := strings.Cut(medicationName, " ")
	return familyName
}
