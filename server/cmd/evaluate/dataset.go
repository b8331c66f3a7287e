package main

import (
	"cmp"
	"encoding/json"
	"errors"
	"flag"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"strconv"

	"windrow/server/internal/domain"
)

// datasetEncounter is a line of any .jsonl file of the dataset that has segments.
type datasetEncounter struct {
	ID       string                     `json:"id"`
	Language string                     `json:"language"`
	Segments []domain.TranscriptSegment `json:"segments"`
}

// parseFlags adds the required -data flag to flags, parses arguments and returns its value.
func parseFlags(flags *flag.FlagSet, arguments []string) (dataDirectory string, err error) {
	flags.StringVar(&dataDirectory, "data", "", "directory of the dataset's .jsonl files")
	if err := flags.Parse(arguments); err != nil {
		return "", err
	}
	if dataDirectory == "" {
		return "", errors.New("flag -data is required")
	}
	return dataDirectory, nil
}

// readEncounters returns the encounters of every .jsonl file in dataDirectory, with segment ids assigned.
func readEncounters(dataDirectory string) ([]datasetEncounter, error) {
	entries, err := os.ReadDir(dataDirectory)
	if err != nil {
		return nil, err
	}
	var encounters []datasetEncounter
	for _, entry := range entries {
		if filepath.Ext(entry.Name()) != ".jsonl" {
			continue
		}
		rows, err := readJSONLines[datasetEncounter](filepath.Join(dataDirectory, entry.Name()))
		if err != nil {
			return nil, err
		}
		for _, row := range rows {
			if len(row.Segments) == 0 {
				continue
			}
			if err := validateEncounter(row); err != nil {
				return nil, fmt.Errorf("encounter %q of %s: %w", row.ID, entry.Name(), err)
			}
			completeSegments(row)
			encounters = append(encounters, row)
		}
	}
	if len(encounters) == 0 {
		return nil, fmt.Errorf("no .jsonl file in %s has a row with segments", dataDirectory)
	}
	return encounters, nil
}

func validateEncounter(encounter datasetEncounter) error {
	if encounter.Language == "" {
		return errors.New("language is required")
	}
	for index := 1; index < len(encounter.Segments); index++ {
		if encounter.Segments[index].Index <= encounter.Segments[index-1].Index {
			return fmt.Errorf("segments[%d].index must exceed the previous index", index)
		}
	}
	return nil
}

func completeSegments(encounter datasetEncounter) {
	for index := range encounter.Segments {
		segment := &encounter.Segments[index]
		segment.ID = buildSegmentID(encounter.ID, segment.Index)
		segment.EncounterID = encounter.ID
		segment.Language = cmp.Or(segment.Language, encounter.Language)
	}
}

func buildSegmentID(encounterID string, segmentIndex int) string {
	return encounterID + "-" + strconv.Itoa(segmentIndex)
}

func readJSONLines[Row any](path string) ([]Row, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	defer file.Close()

	var rows []Row
	for decoder := json.NewDecoder(file); ; {
		var row Row
		if err := decoder.Decode(&row); errors.Is(err, io.EOF) {
			return rows, nil
		} else if err != nil {
			return nil, fmt.Errorf("decode row %d of %s: %w", len(rows)+1, path, err)
		}
		rows = append(rows, row)
	}
}
