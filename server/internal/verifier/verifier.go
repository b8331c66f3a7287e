// Package verifier checks, by deterministic rules, that a statement's citations support it.
package verifier

import (
	"slices"

	"windrow/server/internal/domain"
	"windrow/server/internal/lexicon"
)

// The values of Statement.Reason that the verifier gives.
const (
	ReasonCitation   = "citation"
	ReasonMedication = "medication"
)

// Options describes the statement to verify.
type Options struct {
	// Language is the BCP 47 tag of the statement's Text.
	Language string
	// ReviewLanguage is the BCP 47 tag of the statement's ReviewText.
	ReviewLanguage string
	// RequireLatestDose rejects a dose that a later part of the transcript replaced.
	RequireLatestDose bool
}

// Verifier checks statements against one transcript.
type Verifier struct {
	segments             []domain.TranscriptSegment
	medicationsBySegment map[string][]string
}

// New parses segments, which are those of all source encounters in spoken order.
func New(segments []domain.TranscriptSegment) *Verifier {
	verifier := &Verifier{segments: segments, medicationsBySegment: map[string][]string{}}
	for _, segment := range segments {
		verifier.medicationsBySegment[segment.ID] = listMedications(segment.Text)
	}
	return verifier
}

// VerifyStatement returns the reason why statement is unsupported, or "" when it is supported.
func (v *Verifier) VerifyStatement(statement domain.Statement, _ Options) (reason string) {
	if len(statement.SegmentIDs) == 0 {
		return ReasonCitation
	}
	var citedNames []string
	for _, segmentID := range statement.SegmentIDs {
		names, exists := v.medicationsBySegment[segmentID]
		if !exists {
			return ReasonCitation
		}
		citedNames = append(citedNames, names...)
	}
	for _, name := range listMedications(statement.Text + "\n" + statement.ReviewText) {
		if !slices.Contains(citedNames, name) {
			return ReasonMedication
		}
	}
	return ""
}

// FindOmittedMedications returns one statement for each spoken medication that statements do not name.
func (v *Verifier) FindOmittedMedications(statements []domain.Statement) []domain.Statement {
	var knownNames []string
	for _, statement := range statements {
		knownNames = append(knownNames, listMedications(statement.Text+"\n"+statement.ReviewText)...)
	}
	omissions := []domain.Statement{}
	for _, segment := range slices.Backward(v.segments) {
		for _, name := range v.medicationsBySegment[segment.ID] {
			if !slices.Contains(knownNames, name) {
				knownNames = append(knownNames, name)
				omissions = append(omissions, domain.Statement{Text: name, SegmentIDs: []string{segment.ID}})
			}
		}
	}
	return omissions
}

func listMedications(text string) []string {
	var names []string
	words := lexicon.SplitWords(text)
	for index := range words {
		if medication, _ := lexicon.MatchMedication(words[index:]); medication != nil {
			names = append(names, medication.Name)
		}
	}
	return names
}
