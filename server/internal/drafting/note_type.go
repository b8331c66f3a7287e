// Package drafting turns a draft request into a note: it queues the job, runs a
// NoteDrafter, and keeps only the statements that the transcript supports.
package drafting

import (
	"cmp"
	"embed"
	"encoding/json"
	"fmt"
	"io/fs"
	"slices"
	"strings"

	"windrow/server/internal/lexicon"
)

const fallbackLanguage = "en"

//go:embed notetypes not_discussed.json
var definitionFiles embed.FS

var (
	noteTypes        = mustLoadNoteTypes()
	notDiscussedText = mustDecodeFile[Translations]("not_discussed.json")
)

// Translations holds one text by base language.
type Translations map[string]string

// GetText returns the text in the base language of languageTag, or in English when there is none.
func (t Translations) GetText(languageTag string) string {
	return cmp.Or(t[lexicon.GetBaseLanguage(languageTag)], t[fallbackLanguage])
}

// SectionDefinition describes one section of a NoteType.
type SectionDefinition struct {
	// Key names the section in the prompt and in the model's reply.
	Key      string       `json:"key"`
	Headings Translations `json:"headings"`
	// ListsCurrentMedications makes a superseded dose unsupported in this section.
	ListsCurrentMedications bool `json:"listsCurrentMedications"`
	// IsHistory marks a section of past events, which a much later part of the transcript leaves true.
	IsHistory bool `json:"isHistory"`
}

// NoteType is notetypes/<type>.json with its prompt, notetypes/<type>.txt.
// The file's other fields are for the app.
type NoteType struct {
	Type  string `json:"type"`
	Order int    `json:"order"`
	// IsForPatient gives the note a reading grade.
	IsForPatient bool `json:"isForPatient"`
	// SpansAdmission adds the admission's earlier encounters to the transcript.
	SpansAdmission bool                `json:"spansAdmission"`
	Sections       []SectionDefinition `json:"sections"`
	Prompt         string              `json:"-"`
}

// FindSection returns the section whose Key is sectionKey.
func (n NoteType) FindSection(sectionKey string) (SectionDefinition, bool) {
	for _, section := range n.Sections {
		if section.Key == sectionKey {
			return section, true
		}
	}
	return SectionDefinition{}, false
}

// ListNoteTypes returns every note type in display order.
func ListNoteTypes() []NoteType {
	return slices.Clone(noteTypes)
}

// FindNoteType returns the note type named typeName.
func FindNoteType(typeName string) (NoteType, bool) {
	for _, noteType := range noteTypes {
		if noteType.Type == typeName {
			return noteType, true
		}
	}
	return NoteType{}, false
}

func mustLoadNoteTypes() []NoteType {
	paths, err := fs.Glob(definitionFiles, "notetypes/*.json")
	if err != nil {
		panic(err)
	}
	loaded := make([]NoteType, len(paths))
	for index, path := range paths {
		loaded[index] = mustDecodeFile[NoteType](path)
		loaded[index].Prompt = strings.TrimSpace(string(mustReadFile(strings.TrimSuffix(path, ".json") + ".txt")))
	}
	slices.SortFunc(loaded, func(a, b NoteType) int { return cmp.Compare(a.Order, b.Order) })
	return loaded
}

func mustDecodeFile[T any](path string) T {
	var value T
	if err := json.Unmarshal(mustReadFile(path), &value); err != nil {
		panic(fmt.Errorf("decode %s: %w", path, err))
	}
	return value
}

func mustReadFile(path string) []byte {
	content, err := definitionFiles.ReadFile(path)
	if err != nil {
		panic(err)
	}
	return content
}
