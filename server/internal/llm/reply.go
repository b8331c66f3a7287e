package llm

import (
	"encoding/json"

	"windrow/server/internal/drafting"
)

// No error here includes the decoder's own, which can quote the reply.

type draftReply struct {
	// ObsoleteNumbers names the earlier statements that the window made untrue.
	ObsoleteNumbers []int                       `json:"obsolete"`
	Sections        map[string][]replyStatement `json:"sections"`
}

type replyStatement struct {
	Citations  []int  `json:"citations"`
	Text       string `json:"text"`
	ReviewText string `json:"reviewText"`
}

// parseDraftReply requires exactly the sections of noteType. Otherwise a section
// that the model skipped or misnamed would read "Not discussed.".
func parseDraftReply(content string, noteType drafting.NoteType) (draftReply, error) {
	var reply draftReply
	if json.Unmarshal([]byte(content), &reply) != nil {
		return draftReply{}, newModelError("the draft reply is not JSON of the requested schema")
	}
	if len(reply.Sections) > len(noteType.Sections) {
		return draftReply{}, newModelError("the draft reply has %d sections, expected %d", len(reply.Sections), len(noteType.Sections))
	}
	for _, section := range noteType.Sections {
		if reply.Sections[section.Key] == nil {
			return draftReply{}, newModelError("the draft reply lacks section %s", section.Key)
		}
		for _, statement := range reply.Sections[section.Key] {
			if statement.Text == "" {
				return draftReply{}, newModelError("a statement of section %s has no text", section.Key)
			}
		}
	}
	return reply, nil
}

// parseEntailmentReply requires exactly one verdict for each number from 1 to statementCount.
func parseEntailmentReply(content string, statementCount int) ([]bool, error) {
	var reply struct {
		Verdicts []struct {
			Statement int   `json:"statement"`
			Supported *bool `json:"supported"`
		} `json:"verdicts"`
	}
	if json.Unmarshal([]byte(content), &reply) != nil {
		return nil, newModelError("the entailment reply is not JSON of the requested schema")
	}
	if len(reply.Verdicts) != statementCount {
		return nil, newModelError("the entailment reply has %d verdicts, expected %d", len(reply.Verdicts), statementCount)
	}
	verdictsByNumber := map[int]*bool{}
	for _, verdict := range reply.Verdicts {
		verdictsByNumber[verdict.Statement] = verdict.Supported
	}
	verdicts := make([]bool, statementCount)
	for index := range verdicts {
		isSupported := verdictsByNumber[index+1]
		if isSupported == nil {
			return nil, newModelError("the entailment reply has no verdict for statement %d", index+1)
		}
		verdicts[index] = *isSupported
	}
	return verdicts, nil
}
