package verifier

import (
	"slices"
	"strings"
)

// checkMedications requires evidence to name each medication of statement, by any of its names.
func checkMedications(statement, evidence passage) string {
	for _, stated := range filterSlice(statement, (*token).isMedication) {
		if !namesMedication(evidence, stated.medication.Name) {
			return ReasonMedication
		}
	}
	return ""
}

func namesMedication(tokens passage, name string) bool {
	return slices.ContainsFunc(tokens, func(t *token) bool {
		return t.isMedication() && includesMedication(name, t.medication.Name)
	})
}

// includesMedication reports whether name equals specificName or is its family: "insulin" includes "insulin glargine".
func includesMedication(name, specificName string) bool {
	return name == specificName || strings.HasPrefix(specificName, name+" ")
}
