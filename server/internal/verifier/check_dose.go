package verifier

import "slices"

// checkDoses requires each dose of statement to be spoken, in the same unit and not for another medication.
func checkDoses(statement, evidence passage) string {
	for _, stated := range filterSlice(statement.listQuantities(), (*quantity).isDose) {
		candidates := filterSlice(evidence.listQuantities(), func(q *quantity) bool {
			return stated.canShareMedication(q) && stated.canShareMeasurement(q)
		})
		if isQuantitySupported(stated, statement, candidates) {
			continue
		}
		if slices.ContainsFunc(filterSlice(candidates, (*quantity).isDose), stated.hasSameNumber) {
			return ReasonUnit
		}
		return ReasonDose
	}
	return ""
}
