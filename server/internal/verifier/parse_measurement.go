package verifier

// bindMeasurements gives the number of "creatinine is about 1.4" the measurement that it is the value of.
func bindMeasurements(tokens passage) {
	for index, token := range tokens {
		if !token.isMeasurement {
			continue
		}
		// The number of "naproxen sodium 220 mg" is a dose.
		value := tokens.getToken(tokens.skipRoles(index+1, roleFunction|roleOf|rolePreposition|roleTarget))
		if value.isQuantity() && !value.quantity.isStrength() && !value.hasDimension(dimensionDuration) {
			value.quantity.measurement = token.concept
		}
	}
}
