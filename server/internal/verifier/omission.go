package verifier

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"windrow/server/internal/domain"
	"windrow/server/internal/lexicon"
)

// maxNameWordCount covers the longest listed medication name.
const maxNameWordCount = 5

var latinWordPattern = regexp.MustCompile(`[\p{Latin}\p{Mn}]+|\d+`)

// FindOmittedMedications returns a statement for each medication that was spoken
// and that statements do not name. Its text is the name as spoken, and it cites the
// last mention. A medication that was only denied or taken back is not an omission.
func (v *Verifier) FindOmittedMedications(statements []domain.Statement) []domain.Statement {
	isListed := map[string]bool{}
	for _, statement := range statements {
		tokens := tokenizeText(statement.Text+"\n"+statement.ReviewText, fallbackVocabulary, 0)
		for _, mention := range filterSlice(tokens, (*token).isMedication) {
			isListed[mention.medication.Name], isListed[getFamilyName(mention.medication.Name)] = true, true
		}
	}
	omissions := []domain.Statement{}
	for _, mention := range slices.Backward(filterSlice(v.transcript, v.isReportableMention)) {
		if isListed[mention.medication.Name] {
			continue
		}
		isListed[mention.medication.Name], isListed[getFamilyName(mention.medication.Name)] = true, true
		segment := v.segments[mention.segmentIndex]
		omissions = append(omissions, domain.Statement{
			Text:       capitalizeText(findOriginalSpelling(segment.Text, mention)),
			SegmentIDs: []string{segment.ID},
		})
	}
	slices.Reverse(omissions)
	return omissions
}

func (v *Verifier) isReportableMention(mention *token) bool {
	if !mention.isMedication() || mention.polarity == polarityDenied || mention.replacement != nil {
		return false
	}
	// "Your potassium is 4.1" is a lab value.
	strengths := v.orders.latestValues[orderKey{mention.medication.Name, dimensionNone}]
	frequencies := v.orders.latestValues[orderKey{mention.medication.Name, dimensionFrequency}]
	return !mention.medication.IsSupplement || slices.ContainsFunc(strengths, (*quantity).hasUnit) || len(frequencies) > 0
}

// findOriginalSpelling returns mention with the case, accents and hyphens that it has in segmentText.
func findOriginalSpelling(segmentText string, mention *token) string {
	wordRanges := latinWordPattern.FindAllStringIndex(segmentText, -1)
	for index, firstRange := range wordRanges {
		for _, lastRange := range wordRanges[index:min(index+maxNameWordCount, len(wordRanges))] {
			spelling := segmentText[firstRange[0]:lastRange[1]]
			if strings.Join(lexicon.SplitWords(spelling), " ") == mention.text {
				return spelling
			}
		}
	}
	return mention.text
}

func capitalizeText(text string) string {
	characters := []rune(text)
	characters[0] = unicode.ToUpper(characters[0])
	return string(characters)
}
