package verifier

// polarity is whether a speaker affirmed or negated a token.
type polarity int

const (
	polarityAffirmed polarity = iota
	// polarityUncertain may be either: "switch from lisinopril", or a word far from its negation cue.
	polarityUncertain
	// polarityHypothetical is neither: "if you get a fever".
	polarityHypothetical
	// polarityAsked is that of a question without a plain yes or no.
	polarityAsked
	// polarityDenied is that of a question answered with no.
	polarityDenied
	polarityNegated
	// polarityStopped is the negation of an order: "stop the lisinopril".
	polarityStopped
)

func (p polarity) isNegative() bool {
	return p == polarityDenied || p == polarityNegated || p == polarityStopped
}

func (p polarity) isPossiblyNegative() bool {
	return p.isNegative() || p == polarityUncertain
}

func (p polarity) isCertain() bool {
	return p.isNegative() || p == polarityAffirmed
}
