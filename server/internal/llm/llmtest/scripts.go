package llmtest

import (
	"encoding/json"
	"fmt"
	"regexp"
	"slices"
	"strings"
)

// Statement is a statement as the model writes it.
type Statement struct {
	SectionKey string `json:"-"`
	Citations  []int  `json:"citations"`
	Text       string `json:"text"`
	ReviewText string `json:"reviewText,omitempty"`
}

var numberedStatementPattern = regexp.MustCompile(`(?m)^\d+\. \w+: (.*)$`)

// DraftStatements is a model that writes each of statements in the windows that
// hold its first citation, and finds every statement entailed.
func DraftStatements(statements ...Statement) Script {
	return func(call Call) Reply {
		if call.IsEntailmentCheck() {
			return call.BuildEntailmentReply()
		}
		return call.BuildDraftReply(slices.DeleteFunc(slices.Clone(statements), func(statement Statement) bool {
			return !call.HasLine(statement.Citations[0])
		}))
	}
}

// ReplyAlways gives reply to every call.
func ReplyAlways(reply Reply) Script {
	return func(Call) Reply { return reply }
}

// HangUntilCancelled is a Script that never replies.
func HangUntilCancelled(call Call) Reply {
	<-call.Context.Done()
	return Reply{}
}

// IsEntailmentCheck reports whether c asks for verdicts instead of a draft.
func (c Call) IsEntailmentCheck() bool {
	return c.ResponseFormat.JSONSchema.Name == "entailment"
}

// HasLine reports whether the prompt's transcript has the line with lineNumber.
func (c Call) HasLine(lineNumber int) bool {
	return strings.Contains(c.GetPrompt(), fmt.Sprintf("\n[%d] ", lineNumber))
}

// ListStatementTexts returns the prompt's numbered statements.
func (c Call) ListStatementTexts() []string {
	_, statements, _ := strings.Cut(c.GetPrompt(), "<statements>")
	var texts []string
	for _, groups := range numberedStatementPattern.FindAllStringSubmatch(statements, -1) {
		texts = append(texts, groups[1])
	}
	return texts
}

// BuildDraftReply fills the sections of the call's schema with statements, and
// marks the prompt's earlier statements that are in obsoleteTexts.
func (c Call) BuildDraftReply(statements []Statement, obsoleteTexts ...string) Reply {
	var schema struct {
		Properties struct{ Sections struct{ Required []string } }
	}
	if err := json.Unmarshal(c.ResponseFormat.JSONSchema.Schema, &schema); err != nil {
		panic(err)
	}
	sections := map[string][]Statement{}
	for _, sectionKey := range schema.Properties.Sections.Required {
		sections[sectionKey] = []Statement{}
	}
	for _, statement := range statements {
		sections[statement.SectionKey] = append(sections[statement.SectionKey], statement)
	}
	obsoleteNumbers := []int{}
	for index, text := range c.ListStatementTexts() {
		if slices.Contains(obsoleteTexts, text) {
			obsoleteNumbers = append(obsoleteNumbers, index+1)
		}
	}
	return Reply{Content: mustEncodeJSON(object{"obsolete": obsoleteNumbers, "sections": sections})}
}

// BuildEntailmentReply accepts each of the prompt's statements that is not in rejectedTexts.
func (c Call) BuildEntailmentReply(rejectedTexts ...string) Reply {
	var verdicts []object
	for index, text := range c.ListStatementTexts() {
		verdicts = append(verdicts, object{"statement": index + 1, "supported": !slices.Contains(rejectedTexts, text)})
	}
	return Reply{Content: mustEncodeJSON(object{"verdicts": verdicts})}
}
