package llm

import (
	_ "embed" // The prompts are embedded strings.
	"strings"
	"text/template"

	"golang.org/x/text/language"
	"golang.org/x/text/language/display"

	"windrow/server/internal/drafting"
)

var (
	//go:embed prompts/system.txt
	systemPrompt string
	//go:embed prompts/draft.txt
	draftPromptSource string
	//go:embed prompts/entailment.txt
	entailmentPromptSource string

	draftTemplate      = template.Must(template.New("draft").Parse(draftPromptSource))
	entailmentTemplate = template.Must(template.New("entailment").Parse(entailmentPromptSource))
)

type draftPromptValues struct {
	Transcript        string
	EarlierStatements string
	NoteType          drafting.NoteType
	NoteLanguage      string
	ReviewLanguage    string
}

type entailmentPromptValues struct {
	Transcript string
	Statements string
}

func mustRenderPrompt(promptTemplate *template.Template, values any) string {
	var prompt strings.Builder
	if err := promptTemplate.Execute(&prompt, values); err != nil {
		panic(err)
	}
	return prompt.String()
}

// describeLanguage returns "Mexican Spanish (es-MX)" for es-MX, and "" for "".
func describeLanguage(languageTag string) string {
	if languageTag == "" {
		return ""
	}
	tag, err := language.Parse(languageTag)
	if name := display.English.Tags().Name(tag); err == nil && name != "" {
		return name + " (" + languageTag + ")"
	}
	return "the language with BCP 47 tag " + languageTag
}
