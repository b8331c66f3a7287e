package main

import (
	"cmp"
	"maps"
	"slices"

	"windrow/server/internal/lexicon"
)

// A drafted statement cites up to about this many segments.
const citationCount = 3

// wordIndex finds the segments of one encounter that contain a word.
type wordIndex struct {
	segmentIndexesByWord map[string]map[int]bool
	lastSegmentIndex     int
}

func buildWordIndex(encounter datasetEncounter) wordIndex {
	index := wordIndex{segmentIndexesByWord: map[string]map[int]bool{}}
	for _, segment := range encounter.Segments {
		index.lastSegmentIndex = segment.Index
		for _, word := range lexicon.SplitWords(segment.Text) {
			if index.segmentIndexesByWord[word] == nil {
				index.segmentIndexesByWord[word] = map[int]bool{}
			}
			index.segmentIndexesByWord[word][segment.Index] = true
		}
	}
	return index
}

// findCitations returns the segments that share the rarest words with sentence, each with the reply after it.
func (index wordIndex) findCitations(sentence string) []int {
	// With at least one citation, a sentence is never rejected merely for having none.
	scores := map[int]float64{index.lastSegmentIndex: 0}
	for _, word := range lexicon.SplitWords(sentence) {
		for segmentIndex := range index.segmentIndexesByWord[word] {
			scores[segmentIndex] += 1 / float64(len(index.segmentIndexesByWord[word]))
		}
	}
	rankedIndexes := slices.SortedFunc(maps.Keys(scores), func(first, second int) int {
		return cmp.Or(cmp.Compare(scores[second], scores[first]), cmp.Compare(first, second))
	})
	var citations []int
	for _, segmentIndex := range rankedIndexes[:min(citationCount, len(rankedIndexes))] {
		citations = append(citations, segmentIndex, min(segmentIndex+1, index.lastSegmentIndex))
	}
	return citations
}
