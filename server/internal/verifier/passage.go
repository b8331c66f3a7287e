package verifier

import "slices"

// maxSkipLength keeps parsing linear when a recognizer repeats one word without end.
const maxSkipLength = 16

// passage is a parsed statement, a parsed transcript, or the cited part of one.
type passage []*token

// boundaryToken stands for every index outside a passage. It is never modified.
var boundaryToken = &token{term: term{roles: roleSentenceEnd}}

func (p passage) getToken(index int) *token {
	if index < 0 || index >= len(p) {
		return boundaryToken
	}
	return p[index]
}

// getRange returns p[start:end], clipped to p.
func (p passage) getRange(start, end int) passage {
	return p[min(max(0, start), len(p)):min(end, len(p))]
}

// getSentence returns the part of index's sentence that is within radius tokens of it.
func (p passage) getSentence(index, radius int) passage {
	start := index
	for start > index-radius && !p.getToken(start-1).isSentenceEnd() {
		start--
	}
	return p.getRange(start, index+radius+1).cutAtRole(roleSentenceEnd)
}

// skipRoles returns the first index from start whose token has none of roles, at most maxSkipLength later.
func (p passage) skipRoles(start int, roles role) int {
	end := start
	for end < min(len(p), start+maxSkipLength) && p[end].hasRole(roles) {
		end++
	}
	return end
}

// cutAtRole returns the tokens before the first one that has any of roles.
func (p passage) cutAtRole(roles role) passage {
	if end := slices.IndexFunc(p, func(t *token) bool { return t.hasRole(roles) }); end >= 0 {
		return p[:end]
	}
	return p
}

func (p passage) containsRole(roles role) bool {
	return len(p.cutAtRole(roles)) < len(p)
}

func (p passage) listQuantities() []*quantity {
	var quantities []*quantity
	for _, token := range p {
		if token.isQuantity() {
			quantities = append(quantities, token.quantity)
		}
	}
	return quantities
}

func filterSlice[Slice ~[]Item, Item any](items Slice, isIncluded func(Item) bool) Slice {
	var included Slice
	for _, item := range items {
		if isIncluded(item) {
			included = append(included, item)
		}
	}
	return included
}
