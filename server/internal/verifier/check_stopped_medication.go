package verifier

// checkStoppedMedications requires a spoken negation for each medication that statement stops or
// denies. Unlike checkNegation, it does not accept a medication that is only in a question or a condition.
func checkStoppedMedications(statement, evidence passage) string {
	// "Do not take it unless you have pain" stops nothing.
	if statement.containsRole(roleHedge) {
		return ""
	}
	possiblyNegatedTokens := filterSlice(evidence, (*token).isPossiblyNegative)
	for _, stated := range filterSlice(statement, (*token).isMedication) {
		if stated.isNegative() && !stated.medication.IsSupplement && !namesMedication(possiblyNegatedTokens, stated.medication.Name) {
			return ReasonNegation
		}
	}
	return ""
}
