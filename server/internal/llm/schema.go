package llm

import (
	"bytes"
	"encoding/json"
	"fmt"

	"windrow/server/internal/drafting"
)

// The schemas hold no lengths or patterns. llama.cpp cannot compile some of
// those, and then generates unconstrained text without an error.

type namedSchema struct {
	Name   string `json:"name"`
	Strict bool   `json:"strict"`
	Schema schema `json:"schema"`
}

type schema struct {
	Type                 string     `json:"type"`
	Items                *schema    `json:"items,omitempty"`
	Properties           properties `json:"properties,omitempty"`
	Required             []string   `json:"required,omitempty"`
	AdditionalProperties *bool      `json:"additionalProperties,omitempty"`
}

type property struct {
	name   string
	schema schema
}

// properties keeps its order in JSON, unlike a map. The model writes its reply in that order.
type properties []property

func (p properties) MarshalJSON() ([]byte, error) {
	members := make([][]byte, len(p))
	for index, property := range p {
		encodedSchema, err := json.Marshal(property.schema)
		if err != nil {
			return nil, err
		}
		members[index] = fmt.Appendf(nil, "%q:%s", property.name, encodedSchema)
	}
	return fmt.Appendf(nil, "{%s}", bytes.Join(members, []byte(","))), nil
}

var (
	integerSchema = schema{Type: "integer"}
	stringSchema  = schema{Type: "string"}

	entailmentSchema = namedSchema{Name: "entailment", Strict: true, Schema: buildObjectSchema(properties{
		{"verdicts", buildArraySchema(buildObjectSchema(properties{
			{"statement", integerSchema},
			{"supported", schema{Type: "boolean"}},
		}))},
	})}
)

func buildDraftSchema(noteType drafting.NoteType, hasReviewText, hasEarlierStatements bool) namedSchema {
	// Citations come first, so that the model chooses its evidence before it writes.
	statement := properties{{"citations", buildArraySchema(integerSchema)}, {"text", stringSchema}}
	if hasReviewText {
		statement = append(statement, property{"reviewText", stringSchema})
	}
	var sections, reply properties
	for _, section := range noteType.Sections {
		sections = append(sections, property{section.Key, buildArraySchema(buildObjectSchema(statement))})
	}
	if hasEarlierStatements {
		reply = append(reply, property{"obsolete", buildArraySchema(integerSchema)})
	}
	reply = append(reply, property{"sections", buildObjectSchema(sections)})
	return namedSchema{Name: "note", Strict: true, Schema: buildObjectSchema(reply)}
}

func buildArraySchema(items schema) schema {
	return schema{Type: "array", Items: &items}
}

func buildObjectSchema(members properties) schema {
	object := schema{Type: "object", Properties: members, AdditionalProperties: new(false)}
	for _, member := range members {
		object.Required = append(object.Required, member.name)
	}
	return object
}
