package drafting

import (
	"strings"
	"unicode/utf8"

	"windrow/server/internal/domain"
)

// buildSection takes the statements of all sections, and builds the body from its own that have no Reason.
func buildSection(definition SectionDefinition, statements []SectionStatement, languageTag string) domain.Section {
	section := domain.Section{
		Heading:               definition.Headings.GetText(languageTag),
		Statements:            []domain.Statement{},
		UnsupportedStatements: []domain.Statement{},
	}
	remainingLength := maxBodyLength
	for _, statement := range statements {
		if statement.SectionKey != definition.Key {
			continue
		}
		length := utf8.RuneCountInString(statement.Text)
		if statement.Reason == "" && length > remainingLength {
			statement.Reason = reasonLength
		}
		if statement.Reason == "" {
			section.Statements = append(section.Statements, statement.Statement)
			remainingLength -= length + len("\n")
		} else {
			section.UnsupportedStatements = append(section.UnsupportedStatements, statement.Statement)
		}
	}
	section.Body = joinTexts(section.Statements)
	if len(section.Statements) == 0 && len(section.UnsupportedStatements) == 0 {
		section.Body = notDiscussedText.GetText(languageTag)
	}
	return section
}

func joinTexts(statements []domain.Statement) string {
	texts := make([]string, len(statements))
	for index, statement := range statements {
		texts[index] = statement.Text
	}
	return strings.Join(texts, "\n")
}
