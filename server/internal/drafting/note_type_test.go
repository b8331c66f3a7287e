package drafting

import (
	"maps"
	"slices"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func loadAPISchemas(t *testing.T) openapi3.Schemas {
	document, err := openapi3.NewLoader().LoadFromFile("../../openapi.yaml")
	require.NoError(t, err)
	return document.Components.Schemas
}

func TestNoteTypesMatchTheAPIEnum(t *testing.T) {
	var typeNames []any
	for _, noteType := range ListNoteTypes() {
		typeNames = append(typeNames, noteType.Type)
	}

	assert.ElementsMatch(t, loadAPISchemas(t)["NoteType"].Value.Enum, typeNames)
}

func TestLengthLimitsMatchTheAPI(t *testing.T) {
	schemas := loadAPISchemas(t)

	assert.EqualValues(t, *schemas["Statement"].Value.Properties["text"].Value.MaxLength, maxStatementLength)
	assert.EqualValues(t, *schemas["Section"].Value.Properties["body"].Value.MaxLength, maxBodyLength)
}

func TestNoteTypesHaveTheSpecifiedHeadingsInOrder(t *testing.T) {
	for typeName, expectedHeadings := range map[string][]string{
		"discharge":  {"Admission reason", "Hospital course", "Discharge diagnoses", "Medications", "Follow-up", "Pending results"},
		"afterVisit": {"What we discussed", "Your medicines", "What to do next", "When to seek help"},
		"handoff":    {"Situation", "Background", "Assessment", "Recommendation", "To-do items"},
		"progress":   {"Subjective", "Objective", "Assessment", "Plan"},
	} {
		noteType, _ := FindNoteType(typeName)
		var headings []string
		for _, section := range noteType.Sections {
			headings = append(headings, section.Headings.GetText("en"))
		}

		assert.Equal(t, expectedHeadings, headings)
	}
}

func TestEveryHeadingHasTheSameTwelveLanguages(t *testing.T) {
	expectedLanguages := slices.Sorted(maps.Keys(notDiscussedText))
	require.Len(t, expectedLanguages, 12)

	for _, noteType := range ListNoteTypes() {
		for _, section := range noteType.Sections {
			assert.Equal(t, expectedLanguages, slices.Sorted(maps.Keys(section.Headings)), "%s %s", noteType.Type, section.Key)
		}
	}
}

func TestEveryPromptDescribesEachOfItsSections(t *testing.T) {
	for _, noteType := range ListNoteTypes() {
		for _, section := range noteType.Sections {
			assert.Contains(t, noteType.Prompt, "\n- "+section.Key+": ")
		}
	}
}
