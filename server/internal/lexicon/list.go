package lexicon

import "strings"

// Entry is one line of a word list: `key: phrase, phrase`, or `key` alone.
type Entry struct {
	Key     string
	Phrases []string
}

// ParseList returns the folded entries of a word list, without its blank and `#` lines.
func ParseList(content string) []Entry {
	var entries []Entry
	for line := range strings.Lines(FoldText(content)) {
		line = strings.TrimSpace(line)
		if line == "" || strings.HasPrefix(line, "#") {
			continue
		}
		key, phrases, _ := strings.Cut(line, ":")
		entry := Entry{Key: key}
		for phrase := range strings.SplitSeq(phrases, ",") {
			if phrase = strings.TrimSpace(phrase); phrase != "" {
				entry.Phrases = append(entry.Phrases, phrase)
			}
		}
		entries = append(entries, entry)
	}
	return entries
}
