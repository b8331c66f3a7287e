package verifier

// role is a set of grammatical roles. data/roles.txt lists the phrases of each.
type role uint64

const (
	roleFunction    role = 1 << iota // carries no clinical claim: "is"
	roleFiller                       // dropped before parsing: "um"
	roleSentenceEnd                  // also a line break or a change of speaker
	roleComma
	roleAnd
	roleOr
	roleContrast    // ends a negation: "but"
	roleClauseStart // ends a negation that has its object: "I"
	roleAffirmation // "reports"
	roleResumption  // "restart"
	roleImperative  // "take"
	roleArticle
	roleDeterminer
	rolePreposition
	roleOf // links a dose to the medication after it

	roleDecimalPoint
	roleZero       // "one oh two"
	roleTensJoiner // "treinta y cinco"
	roleHalf
	roleQuarter
	roleRatio        // "140 over 90"
	roleRange        // "6 to 8 weeks"
	roleLabel        // names the number after it: "type two"
	roleUnitModifier // "two more weeks"

	roleEvery
	rolePer
	roleWithin        // "3 g in 24 hours"
	roleDurationStart // makes "a week" a duration: "in a week"
	roleDurationEnd   // "a week ago"
	roleWeekday

	roleChange       // "increase"
	roleFormer       // "from 10 mg"
	roleSubstitution // "instead of lisinopril"
	roleTarget       // "to 20 mg"
	roleLimit        // "no more than 3 g"
	roleSequence     // "then 20 mg"
	roleCorrection   // "make that"
	roleHesitation   // a correction only between two adjacent values: "sorry"

	roleAmbiguousSide // also has another meaning: "right"

	roleNegation
	roleStop        // negates an order: "discontinue"
	roleProhibition // stops an order unless more follows: "do not take"
	roleTrailing    // can negate the words before it: "strep test negative"
	roleCondition   // "if"
	roleHypothesis  // "possible"
	roleHedge       // a paraphrase may affirm or negate it: "trouble sleeping"
	roleReversal    // makes the words before it uncertain: "went away"
	roleQuestion
	roleOutcome      // the answer concerns this word alone: "Did the Tylenol help?"
	roleInterjection // can precede an answer: "well"
	roleYes
	roleNo
)

var rolesByName = map[string]role{
	"function":       roleFunction,
	"filler":         roleFiller,
	"sentence-end":   roleSentenceEnd,
	"and":            roleAnd,
	"or":             roleOr,
	"contrast":       roleContrast,
	"clause-start":   roleClauseStart,
	"affirmation":    roleAffirmation,
	"resumption":     roleResumption,
	"imperative":     roleImperative,
	"article":        roleArticle,
	"determiner":     roleDeterminer,
	"preposition":    rolePreposition,
	"of":             roleOf,
	"decimal-point":  roleDecimalPoint,
	"zero":           roleZero,
	"tens-joiner":    roleTensJoiner,
	"half":           roleHalf,
	"quarter":        roleQuarter,
	"ratio":          roleRatio,
	"range":          roleRange,
	"label":          roleLabel,
	"unit-modifier":  roleUnitModifier,
	"every":          roleEvery,
	"per":            rolePer,
	"within":         roleWithin,
	"duration-start": roleDurationStart,
	"duration-end":   roleDurationEnd,
	"weekday":        roleWeekday,
	"change":         roleChange,
	"former":         roleFormer,
	"substitution":   roleSubstitution,
	"target":         roleTarget,
	"limit":          roleLimit,
	"sequence":       roleSequence,
	"correction":     roleCorrection,
	"hesitation":     roleHesitation,
	"ambiguous-side": roleAmbiguousSide,
	"negation":       roleNegation,
	"stop":           roleStop,
	"prohibition":    roleProhibition,
	"trailing":       roleTrailing,
	"condition":      roleCondition,
	"hypothesis":     roleHypothesis,
	"hedge":          roleHedge,
	"reversal":       roleReversal,
	"outcome":        roleOutcome,
	"question":       roleQuestion,
	"interjection":   roleInterjection,
	"yes":            roleYes,
	"no":             roleNo,
}
