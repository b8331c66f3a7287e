package verifier

import "slices"

// sideContextRadius is the number of tokens on each side that tell "swelling of the left knee" from "the right knee is fine".
const sideContextRadius = 4

// checkLaterality requires each side of statement to be the one spoken in the most similar words.
func checkLaterality(statement, evidence passage) string {
	for index, stated := range statement {
		if stated.isSide() && !isSideSupported(stated.side, findSideMentions(statement, index, evidence)) {
			return ReasonLaterality
		}
	}
	return ""
}

// findSideMentions returns the closest of the sides spoken for the body
// part of statement[index], or of all spoken sides when it has none.
func findSideMentions(statement passage, index int, evidence passage) passage {
	isMention := func(t *token) bool { return t.isSide() && t.bodyPart == statement[index].bodyPart }
	if statement[index].bodyPart == "" || !slices.ContainsFunc(evidence, isMention) {
		isMention = (*token).isSide
	}
	// "Bilateral" can sum up two sentences that share no words.
	if statement[index].side == sideBoth {
		return filterSlice(evidence, isMention)
	}
	return findClosestMentions(statement, index, evidence, sideContextRadius, isMention)
}

// isSideSupported lets the majority decide, because a visit about one knee often mentions the other.
func isSideSupported(side string, mentions passage) bool {
	countsBySide := map[string]int{}
	for _, mention := range mentions {
		countsBySide[mention.side]++
	}
	switch {
	case countsBySide[sideBoth] > 0:
		return true
	case side == sideBoth:
		// "Your lungs are clear" names no side and means both.
		return (countsBySide[sideLeft] > 0) == (countsBySide[sideRight] > 0)
	}
	return countsBySide[side] > 0 && 2*countsBySide[side] >= len(mentions)
}
