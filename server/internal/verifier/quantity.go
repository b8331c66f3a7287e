package verifier

import (
	"math"
	"slices"
)

// The dimensions that the rules name. data/units.txt has others, which are only compared.
const (
	dimensionNone       = ""
	dimensionDoseForm   = "dose-form"
	dimensionDuration   = "duration"
	dimensionRepetition = "repetition"
	dimensionFrequency  = "frequency"
	dimensionTimeOfDay  = "time-of-day"
)

var strengthDimensions = []string{"mass", "mass-per-weight", "volume", "activity", "equivalent"}

type unit struct {
	dimension string
	// scale converts a number to the dimension's base unit.
	scale float64
}

func (u unit) isStrength() bool {
	return slices.Contains(strengthDimensions, u.dimension)
}

// quantity is a number with its unit, a frequency or a time of day.
type quantity struct {
	unit
	// number is the number as spoken: 2 in "twice a day" and 12 in "every 12 hours".
	number float64
	// denominator is 90 for the 140 of "140/90", and otherwise 0.
	denominator float64
	// subject is the word that a number without a unit labels or counts: "stage" or "cats".
	subject string
	// isImplied marks a word that is no number, such as "yesterday".
	isImplied bool
	// isIndefinite marks "a" or "one", which may be an article or a pronoun.
	isIndefinite bool
	// isFormer, isTarget and isLimit mark "from 10 mg", "to 20 mg" and "at most 3 g".
	isFormer, isTarget, isLimit bool
	// medicationName names the medication that this dose, schedule or duration belongs to, if any.
	medicationName string
	// measurement names the vital sign or lab test that this is the value of, if any.
	measurement string
	// isLooselyBound marks a dose that may measure something else: "Lasix, and a 2 g sodium diet".
	isLooselyBound bool
}

// newFrequency returns count occurrences in each period. Its base unit is occurrences a second.
func newFrequency(count, periodSec float64) *quantity {
	return &quantity{number: count, unit: unit{dimensionFrequency, 1 / periodSec}}
}

func (q *quantity) hasUnit() bool     { return q.dimension != dimensionNone }
func (q *quantity) isFrequency() bool { return q.dimension == dimensionFrequency }
func (q *quantity) isTimeOfDay() bool { return q.dimension == dimensionTimeOfDay }
func (q *quantity) isSchedule() bool  { return q.isFrequency() || q.isTimeOfDay() }

// isDose is also true for a number without a unit that belongs to a medication: "metformin 500".
func (q *quantity) isDose() bool {
	return q.isStrength() || q.dimension == dimensionDoseForm || (!q.hasUnit() && q.medicationName != "")
}

// hasSameNumber compares the numbers as spoken, whatever their units.
func (q *quantity) hasSameNumber(other *quantity) bool {
	return !q.isTimeOfDay() && !other.isTimeOfDay() && isNearlyEqual(q.number, other.number)
}

// hasSameAmount compares two quantities that have units: 1 g equals 1000 mg.
func (q *quantity) hasSameAmount(other *quantity) bool {
	return q.hasUnit() && q.dimension == other.dimension && isNearlyEqual(q.number*q.scale, other.number*other.scale)
}

// isEquivalent compares amounts, or numbers when a unit went unsaid.
func (q *quantity) isEquivalent(other *quantity) bool {
	if q.hasUnit() && other.hasUnit() {
		return q.hasSameAmount(other)
	}
	return q.hasSameNumber(other)
}

// canShareMedication is false only when the two belong to different medications.
func (q *quantity) canShareMedication(other *quantity) bool {
	return q.medicationName == "" || other.medicationName == "" || q.hasSameMedication(other)
}

func (q *quantity) hasSameMedication(other *quantity) bool {
	return includesMedication(q.medicationName, other.medicationName)
}

// canShareMeasurement is false only when the two are values of different measurements.
func (q *quantity) canShareMeasurement(other *quantity) bool {
	return q.measurement == "" || other.measurement == "" || q.measurement == other.measurement
}

func isNearlyEqual(first, second float64) bool {
	return first == second || math.Abs(first-second) <= 1e-12*math.Min(first, second)
}
