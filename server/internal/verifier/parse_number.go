package verifier

import "math"

// Each read function below takes the index at which to start, and returns a
// value and the index after it. It returns end == start when nothing matches.

// mergeNumbers replaces the tokens of each number with one quantity.
func mergeNumbers(tokens passage) passage {
	merged := make(passage, 0, len(tokens))
	for start := 0; start < len(tokens); {
		first := tokens[start]
		number, end := readNumber(tokens, start)
		if end > start {
			isIndefinite := number == 1 && end == start+1 && !first.isNumeral
			first.term, first.quantity = term{}, &quantity{number: number, isIndefinite: isIndefinite}
		}
		merged = append(merged, first)
		start = max(end, start+1)
	}
	linkRatios(merged)
	return merged
}

func linkRatios(tokens passage) {
	for index, numerator := range tokens {
		denominator := tokens.getToken(index + 2)
		if !numerator.isQuantity() || !denominator.isQuantity() || !tokens[index+1].hasRole(roleRatio) {
			continue
		}
		numerator.quantity.denominator = denominator.quantity.number
		// The scale of a score such as "7/10" often goes unsaid.
		if denominator.quantity.number == 10 && !isUnitAt(tokens, index+3) {
			denominator.quantity.isImplied = true
		}
	}
}

func readNumber(tokens passage, start int) (value float64, end int) {
	if value, end = readFraction(tokens, start); end > start {
		return value, end
	}
	value, end = readCardinal(tokens, start)
	if end == start {
		// "At this point five days have passed" has no decimal.
		if tokens.getToken(start - 1).hasRole(roleDeterminer) {
			return 0, start
		}
		return readDecimals(tokens, start)
	}
	if minutes := tokens.getToken(end + 1); tokens.getToken(end).text == ":" && minutes.isNumeral && len(minutes.text) == 2 && !isUnitAt(tokens, end+2) {
		return joinClockTime(value, minutes.cardinal), end + 2
	}
	if isImpliedHundreds(tokens, start, value) {
		if remainder, remainderEnd := readHundredsRemainder(tokens, end); remainderEnd > end {
			value, end = value*100+remainder, remainderEnd
		}
	}
	if decimals, decimalsEnd := readDecimals(tokens, end); decimalsEnd > end {
		return value + decimals, decimalsEnd
	}
	fractionStart := tokens.skipRoles(end, roleAnd)
	if fraction, fractionEnd := readFraction(tokens, fractionStart); fractionEnd > fractionStart {
		return value + fraction, fractionEnd
	}
	return value, end
}

// joinClockTime returns a time as it is spoken: 8:30 is "eight thirty", and 9:00 is "nine".
func joinClockTime(hour, minutes float64) float64 {
	if minutes == 0 {
		return hour
	}
	return hour*100 + minutes
}

// readCardinal reads "250", "two hundred and fifty" or "doscientos cincuenta".
func readCardinal(tokens passage, start int) (value float64, end int) {
	var thousands, group float64
	addendLimit, multiplierLimit := math.Inf(1), math.Inf(1)
	for end = start; ; {
		index := end
		if end > start && isCardinalJoiner(tokens, end, addendLimit) {
			index++
		}
		next := tokens.getToken(index)
		switch {
		// The "three" of "five hundred three times a day" starts another number.
		case !next.isCardinal || (end > start && (next.isNumeral || tokens.getToken(index+1).unit.dimension == dimensionRepetition)):
			return thousands + group, end
		case next.isNumeral:
			group, addendLimit = next.cardinal, 0
		case next.cardinal == 100 && group < 100:
			group, addendLimit = multiplyGroup(group, 100), 100
		case next.cardinal >= 1000 && next.cardinal < multiplierLimit:
			thousands += multiplyGroup(group, next.cardinal)
			group, addendLimit, multiplierLimit = 0, 1000, next.cardinal
		case next.cardinal < addendLimit && (next.cardinal > 0 || end == start):
			group, addendLimit = group+next.cardinal, getAddendLimit(next.cardinal)
		default:
			return thousands + group, end
		}
		end = index + 1
	}
}

func multiplyGroup(group, multiplier float64) float64 {
	if group == 0 {
		return multiplier
	}
	return group * multiplier
}

// getAddendLimit returns the bound on the word that may follow: "forty" takes "five" but not "ten".
func getAddendLimit(cardinal float64) float64 {
	switch {
	case cardinal >= 100:
		return 100
	case cardinal >= 20 && math.Mod(cardinal, 10) == 0:
		return 10
	}
	return 0
}

// isCardinalJoiner is true in "a hundred and two" and false in "between one hundred and two hundred".
func isCardinalJoiner(tokens passage, index int, addendLimit float64) bool {
	if tokens.getToken(index).hasRole(roleTensJoiner) {
		return addendLimit == 10
	}
	return tokens.getToken(index).hasRole(roleAnd) && addendLimit >= 100 && tokens.getToken(index+2).cardinal != addendLimit
}

// isImpliedHundreds reports whether value can be the "one" of "one forty" or the "twenty" of "twenty nineteen".
func isImpliedHundreds(tokens passage, start int, value float64) bool {
	return value >= 1 && value <= 20 && !tokens[start].isNumeral && !tokens.getToken(start-1).hasRole(roleLabel)
}

// readHundredsRemainder reads the "forty" of "one forty" or the "oh two" of "one oh two".
func readHundredsRemainder(tokens passage, start int) (value float64, end int) {
	if digit := tokens.getToken(start + 1); tokens.getToken(start).hasRole(roleZero) && digit.isCardinal && digit.cardinal < 10 {
		return digit.cardinal, start + 2
	}
	value, end = readCardinal(tokens, start)
	// "Take one thirty minutes before" and "one forty milligram tablet" each have two numbers.
	isSeparate := tokens.getToken(end).unit.dimension == dimensionDuration ||
		(tokens.getToken(end).unit.isStrength() && tokens.getToken(end+1).unit.dimension == dimensionDoseForm)
	if value < 10 || value > 99 || isSeparate || tokens[start].isNumeral {
		return 0, start
	}
	return value, end
}

// readDecimals reads "point zero five" or "point twenty five".
func readDecimals(tokens passage, start int) (value float64, end int) {
	if !tokens.getToken(start).hasRole(roleDecimalPoint) {
		return 0, start
	}
	end = start
	for index, divisor := start+1, 1.0; ; index = end {
		digits, digitsEnd := readCardinal(tokens, index)
		if tokens.getToken(index).hasRole(roleZero) {
			digits, digitsEnd = 0, index+1
		}
		// The "three" of "two point five three times a day" starts another number.
		if digitsEnd == index || tokens.getToken(digitsEnd).unit.dimension == dimensionRepetition {
			return value, end
		}
		divisor *= math.Pow(10, math.Floor(math.Log10(max(1, digits)))+1)
		value, end = value+digits/divisor, digitsEnd
	}
}

// readFraction reads "half", "a quarter", or "1/2" before a unit. Without one, "1/2" may be a date or a score.
func readFraction(tokens passage, start int) (value float64, end int) {
	first, denominator := tokens.getToken(start), tokens.getToken(start+2)
	switch {
	case first.hasRole(roleHalf):
		return 0.5, start + 1
	case first.hasRole(roleQuarter):
		return 0.25, start + 1
	case !first.isNumeral || tokens.getToken(start+1).text != "/":
		return 0, start
	}
	hasUnit := tokens.getToken(tokens.skipRoles(start+3, roleOf|roleArticle)).unit.dimension != dimensionNone
	if hasUnit && first.cardinal < denominator.cardinal && denominator.cardinal <= 4 {
		return first.cardinal / denominator.cardinal, start + 3
	}
	return 0, start
}
