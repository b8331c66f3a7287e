package lexicon

// PhraseTrie maps sequences of words to values. The zero value is empty.
type PhraseTrie[Value any] struct {
	value    *Value
	children map[string]*PhraseTrie[Value]
}

// Insert returns the value of words, after adding a zero value if they have none.
func (trie *PhraseTrie[Value]) Insert(words []string) *Value {
	node := trie
	for _, word := range words {
		if node.children == nil {
			node.children = map[string]*PhraseTrie[Value]{}
		}
		if node.children[word] == nil {
			node.children[word] = &PhraseTrie[Value]{}
		}
		node = node.children[word]
	}
	if node.value == nil {
		node.value = new(Value)
	}
	return node.value
}

// MatchLongest returns the value and length of the longest phrase that starts words, or nil and 0.
func (trie *PhraseTrie[Value]) MatchLongest(words []string) (value *Value, wordCount int) {
	node := trie
	for index, word := range words {
		if node = node.children[word]; node == nil {
			break
		}
		if node.value != nil {
			value, wordCount = node.value, index+1
		}
	}
	return value, wordCount
}
