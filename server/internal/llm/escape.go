package llm

import (
	"regexp"
	"strings"

	"windrow/server/internal/drafting"
)

var (
	markupEscaper = strings.NewReplacer("<", "&lt;", "[", "(", "]", ")")
	// escapedComparisonPattern matches the "<" of "BP <140", which cannot open a tag.
	escapedComparisonPattern = regexp.MustCompile(`&lt;([ =]*\.?\d)`)
)

// escapeData keeps text inside its line of a prompt. The result cannot close a delimiter,
// imitate a numbered line, or hold a chat template's token such as <|im_end|> or [INST].
func escapeData(text string) string {
	return escapedComparisonPattern.ReplaceAllString(markupEscaper.Replace(drafting.FlattenText(text)), "<$1")
}

// unescapeData restores each "<" that a model copied from the prompt in its escaped form.
func unescapeData(text string) string {
	return strings.ReplaceAll(text, "&lt;", "<")
}
