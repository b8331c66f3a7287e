package drafting

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

var bulletPattern = regexp.MustCompile(`^[-*•] `)

// FlattenText returns text as one NFC line with single spaces and no control characters.
func FlattenText(text string) string {
	words := strings.FieldsFunc(norm.NFC.String(text), func(character rune) bool {
		return unicode.IsSpace(character) || unicode.IsControl(character)
	})
	return strings.Join(words, " ")
}

// normalizeStatements makes each statement one line in safe notation, and drops
// blanks, repeats within a section, and a model's own "Not discussed.".
func normalizeStatements(statements []SectionStatement, languages Languages) []SectionStatement {
	type statementKey struct{ sectionKey, text string }
	isSeen := map[statementKey]bool{}
	var normalized []SectionStatement
	for _, statement := range statements {
		statement.Text = normalizeText(statement.Text, languages.Note)
		statement.ReviewText = normalizeText(statement.ReviewText, languages.Review)
		if languages.Review == "" {
			statement.ReviewText = ""
		}
		key := statementKey{statement.SectionKey, statement.Text}
		if !isSeen[key] && !isPlaceholder(statement.Text, languages.Note) {
			isSeen[key] = true
			normalized = append(normalized, statement)
		}
	}
	return normalized
}

func normalizeText(text, languageTag string) string {
	return correctNotation(bulletPattern.ReplaceAllString(FlattenText(text), ""), languageTag)
}

func isPlaceholder(text, languageTag string) bool {
	placeholders := []string{"", notDiscussedText.GetText(languageTag), notDiscussedText[fallbackLanguage]}
	return slices.ContainsFunc(placeholders, func(placeholder string) bool {
		return strings.EqualFold(strings.TrimSuffix(text, "."), strings.TrimSuffix(placeholder, "."))
	})
}
