package llm

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"windrow/server/internal/domain"
	"windrow/server/internal/drafting"
)

var twoSectionNoteType = drafting.NoteType{Sections: []drafting.SectionDefinition{{Key: "assessment"}, {Key: "plan"}}}

var invalidDraftReplies = map[string]string{
	"null":                   `null`,
	"missing section":        `{"sections": {"plan": []}}`,
	"null section":           `{"sections": {"assessment": null, "plan": []}}`,
	"unknown section":        `{"sections": {"assessment": [], "plan": [], "allergies": []}}`,
	"statement without text": `{"sections": {"assessment": [], "plan": [{"citations": [1], "statement": "Rest."}]}}`,
	"citation as text":       `{"sections": {"assessment": [], "plan": [{"citations": ["one"], "text": "Rest."}]}}`,
	"text after the object":  `{"sections": {"assessment": [], "plan": []}} Also start aspirin.`,
}

var invalidEntailmentReplies = map[string]string{
	"no verdicts":         `{}`,
	"one verdict missing": `{"verdicts": [{"statement": 1, "supported": true}]}`,
	"repeated number":     `{"verdicts": [{"statement": 1, "supported": true}, {"statement": 1, "supported": true}]}`,
	"unknown number":      `{"verdicts": [{"statement": 1, "supported": true}, {"statement": 3, "supported": true}]}`,
	"no decision":         `{"verdicts": [{"statement": 1, "supported": true}, {"statement": 2}]}`,
}

func TestParseDraftReplyRejectsAnotherShape(t *testing.T) {
	for name, content := range invalidDraftReplies {
		_, err := parseDraftReply(content, twoSectionNoteType)

		assert.Equal(t, domain.CodeModelFailed, domain.GetErrorCode(err), name)
	}
}

func TestParseEntailmentReplyRequiresOneVerdictForEachStatement(t *testing.T) {
	for name, content := range invalidEntailmentReplies {
		_, err := parseEntailmentReply(content, 2)

		assert.Equal(t, domain.CodeModelFailed, domain.GetErrorCode(err), name)
	}
}

func TestParseEntailmentReplyOrdersVerdictsByNumber(t *testing.T) {
	verdicts, err := parseEntailmentReply(`{"verdicts": [{"statement": 2, "supported": false}, {"statement": 1, "supported": true}]}`, 2)

	require.NoError(t, err)
	assert.Equal(t, []bool{true, false}, verdicts)
}

func FuzzParseDraftReply(f *testing.F) {
	f.Add(`{"obsolete": [0, 9], "sections": {"assessment": [], "plan": [{"citations": [2, -1, 7], "text": "Rest."}]}}`)
	for _, content := range invalidDraftReplies {
		f.Add(content)
	}
	run := draftRun{transcript: numberTranscript(buildTranscript("My knee hurts.", "Rest it.")), noteType: twoSectionNoteType}

	f.Fuzz(func(t *testing.T, content string) {
		reply, err := parseDraftReply(content, twoSectionNoteType)
		if err != nil {
			require.Equal(t, domain.CodeModelFailed, domain.GetErrorCode(err))
			return
		}
		require.True(t, json.Valid([]byte(content)))
		for _, statement := range run.listStatements(reply) {
			require.NotEmpty(t, statement.Text)
			require.Subset(t, []string{"segment-1", "segment-2"}, statement.SegmentIDs)
		}
	})
}

func FuzzParseEntailmentReply(f *testing.F) {
	f.Add(`{"verdicts": [{"statement": 1, "supported": true}, {"statement": 2, "supported": false}]}`)
	for _, content := range invalidEntailmentReplies {
		f.Add(content)
	}

	f.Fuzz(func(t *testing.T, content string) {
		verdicts, err := parseEntailmentReply(content, 2)
		if err != nil {
			require.Equal(t, domain.CodeModelFailed, domain.GetErrorCode(err))
			return
		}
		require.Len(t, verdicts, 2)
	})
}
