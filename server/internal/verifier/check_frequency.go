package verifier

import "slices"

// checkFrequencies requires each frequency of statement to be spoken, and a medication's time of day not to be contradicted.
func checkFrequencies(statement, evidence passage) string {
	for _, stated := range filterSlice(statement.listQuantities(), (*quantity).isSchedule) {
		frequencies := selectSchedules(stated, evidence, (*quantity).isFrequency)
		timesOfDay := selectSchedules(stated, evidence, (*quantity).isTimeOfDay)
		if stated.isFrequency() && !isFrequencySupported(stated, frequencies, timesOfDay) {
			return ReasonFrequency
		}
		if stated.isTimeOfDay() && isTimeOfDayContradicted(stated, timesOfDay) {
			return ReasonFrequency
		}
	}
	return ""
}

// selectSchedules returns the schedules of stated's own medication. If it has none, it
// returns those that it may share, as the first does in "metformin and glipizide twice a day".
func selectSchedules(stated *quantity, evidence passage, isKind func(*quantity) bool) []*quantity {
	schedules := filterSlice(evidence.listQuantities(), isKind)
	if stated.medicationName == "" {
		return schedules
	}
	if ownSchedules := filterSlice(schedules, stated.hasSameMedication); len(ownSchedules) > 0 {
		return ownSchedules
	}
	var sharedSchedules []*quantity
	for index, token := range evidence {
		if token.isQuantity() && isKind(token.quantity) &&
			(token.quantity.medicationName == "" || namesMedication(evidence.getRange(index-maxDoseDistance, index), stated.medicationName)) {
			sharedSchedules = append(sharedSchedules, token.quantity)
		}
	}
	return sharedSchedules
}

func isFrequencySupported(stated *quantity, frequencies, timesOfDay []*quantity) bool {
	if len(frequencies) > 0 {
		return slices.ContainsFunc(frequencies, stated.hasSameAmount)
	}
	// "In the morning and at night" is twice a day.
	distinctHours := map[float64]bool{}
	for _, timeOfDay := range timesOfDay {
		distinctHours[timeOfDay.number] = true
	}
	return stated.hasSameAmount(newFrequency(float64(len(distinctHours)), unitsByName["day"].scale))
}

func isTimeOfDayContradicted(stated *quantity, timesOfDay []*quantity) bool {
	return stated.medicationName != "" && slices.ContainsFunc(timesOfDay, stated.hasSameMedication) &&
		!slices.ContainsFunc(timesOfDay, stated.hasSameAmount)
}
