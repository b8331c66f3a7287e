package verifier

import "slices"

// scheduleListLength bounds the tokens of a list such as "morning, noon and at night".
const scheduleListLength = 8

// mergeFrequencies turns each period ("a day", "every 8 hours", "daily"), with
// the repetitions before it ("two or three times"), into frequencies.
func mergeFrequencies(tokens passage) passage {
	merged := make(passage, 0, len(tokens))
	for index, current := range tokens {
		markPeriod(tokens, index)
		last := len(merged) - 1
		if !current.hasDimension(dimensionFrequency) || !isRepetitionCount(merged.getToken(last), current.quantity) {
			merged = append(merged, current)
			continue
		}
		periodSec := 1 / (current.quantity.number * current.quantity.scale)
		if isRangeAt(merged, last-2) && isRepetitionCount(merged[last-2], current.quantity) {
			merged[last-2].quantity = newFrequency(merged[last-2].quantity.number, periodSec)
		}
		merged[last].quantity = newFrequency(merged[last].quantity.number, periodSec)
	}
	return merged
}

// isRepetitionCount matches the "three times" of any period, and the "five days" of "five days a week".
func isRepetitionCount(count *token, period *quantity) bool {
	isWeekly := period.hasSameAmount(newFrequency(1, unitsByName["week"].scale))
	return count.hasDimension(dimensionRepetition) || (isWeekly && count.isQuantity() && count.quantity.unit == unitsByName["day"])
}

// markPeriod makes a frequency of the period that starts at index, if there is one.
func markPeriod(tokens passage, index int) {
	current, next := tokens[index], tokens.getToken(index+1)
	switch {
	case current.hasRole(rolePer) && current.hasDimension(dimensionDuration): // "a day"
		if !isDuration(tokens.getToken(index-1), next) {
			current.quantity = newFrequency(1, current.quantity.scale)
		}
	case current.hasRole(rolePer|roleEvery) && next.unit.dimension == dimensionDuration: // "per day"
		if current.hasRole(roleEvery) || !isDuration(tokens.getToken(index-1), tokens.getToken(index+2)) {
			current.quantity = newFrequency(1, next.unit.scale)
		}
	case current.hasRole(roleEvery) && next.hasDimension(dimensionDuration): // "every 6 to 8 hours"
		if isRangeAt(tokens, index+1) && tokens[index+3].quantity.unit == next.quantity.unit {
			convertToInterval(tokens[index+3].quantity)
		}
		convertToInterval(next.quantity)
	case isDailyTotalAt(tokens, index): // "3 g in 24 hours"
		convertToInterval(next.quantity)
	case current.hasRole(roleEvery) && isTimeOfDayToken(next): // "every morning and night"
		current.quantity = newFrequency(consumeScheduleList(tokens, index+1, isTimeOfDayToken), unitsByName["day"].scale)
	case current.hasRole(roleEvery) && isWeekdayToken(next): // "every Monday"
		current.quantity = newFrequency(consumeScheduleList(tokens, index+1, isWeekdayToken), unitsByName["week"].scale)
	}
}

func isTimeOfDayToken(t *token) bool { return t.hasDimension(dimensionTimeOfDay) }
func isWeekdayToken(t *token) bool   { return t.hasRole(roleWeekday) }

func isDailyTotalAt(tokens passage, index int) bool {
	period := tokens.getToken(index + 1)
	return tokens[index].hasRole(roleWithin) &&
		period.isQuantity() && period.quantity.hasSameAmount(&quantity{number: 1, unit: unitsByName["day"]}) &&
		slices.ContainsFunc(tokens.getRange(index-maxCueDistance, index).listQuantities(), (*quantity).isDose)
}

// isDuration tells "in a week" and "a week ago" from "twice a week", by the tokens around "a week".
func isDuration(previous, next *token) bool {
	if previous.hasDimension(dimensionRepetition) {
		return false
	}
	return previous.hasRole(roleDurationStart|roleSentenceEnd) || next.hasRole(roleDurationEnd)
}

// convertToInterval makes "8 hours" one occurrence in 8 hours, and keeps 8 as its spoken number.
func convertToInterval(duration *quantity) {
	if duration.number > 0 {
		intervalSec := duration.number * duration.scale
		duration.unit = unit{dimensionFrequency, 1 / intervalSec / duration.number}
	}
}

// consumeScheduleList counts the items of the list at start. It clears the role
// of a repeated "every", so that "every morning and every night" is one frequency.
func consumeScheduleList(tokens passage, start int, isItem func(*token) bool) (itemCount float64) {
	for offset, token := range tokens.getRange(start, start+scheduleListLength) {
		switch {
		case isItem(token):
			// "Every morning with breakfast" is one item.
			if offset == 0 || tokens[start:start+offset].containsRole(roleAnd|roleComma) {
				itemCount++
			}
		case token.hasRole(roleEvery) && isItem(tokens.getToken(start+offset+1)):
			token.roles = roleFunction
		case !token.hasRole(roleAnd | roleComma | rolePreposition | roleDeterminer):
			return itemCount
		}
	}
	return itemCount
}
