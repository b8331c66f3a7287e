package drafting

import (
	"fmt"
	"time"
	_ "time/tzdata" // A minimal container image has no zone database.

	"windrow/server/internal/domain"
)

const minWordCount = 20

// Transcript is what a NoteDrafter may read. It holds no patient label.
type Transcript struct {
	// Visits is in date order.
	Visits []TranscriptVisit
}

// TranscriptVisit is one encounter of a Transcript.
type TranscriptVisit struct {
	// StartedAt is in the clinician's time zone.
	StartedAt        time.Time
	FailedChunkCount int
	Segments         []domain.TranscriptSegment
}

// ListSegments returns the segments of all visits in spoken order.
func (t Transcript) ListSegments() []domain.TranscriptSegment {
	var segments []domain.TranscriptSegment
	for _, visit := range t.Visits {
		segments = append(segments, visit.Segments...)
	}
	return segments
}

// computeVersion returns Note.TranscriptVersion, which the app recomputes to detect an edit.
func (t Transcript) computeVersion() string {
	segments := t.ListSegments()
	var updatedAtSumMs int64
	for _, segment := range segments {
		updatedAtSumMs += segment.UpdatedAt.UnixMilli()
	}
	return fmt.Sprintf("%d:%d", len(segments), updatedAtSumMs)
}

// buildTranscript fails unless every visit is ready and together they hold minWordCount words.
func buildTranscript(visits []domain.Visit, timeZone string) (Transcript, error) {
	location, err := loadLocation(timeZone)
	if err != nil {
		return Transcript{}, err
	}
	var transcript Transcript
	for _, visit := range visits {
		if visit.Encounter.Status != domain.EncounterStatusReady {
			return Transcript{}, domain.Errorf(domain.CodeEncounterNotReady,
				"encounter %s has status %s, expected ready", visit.Encounter.ID, visit.Encounter.Status)
		}
		transcript.Visits = append(transcript.Visits, TranscriptVisit{
			StartedAt:        visit.Encounter.StartedAt.In(location),
			FailedChunkCount: visit.Encounter.FailedChunkCount,
			Segments:         visit.Segments,
		})
	}
	return transcript, checkWordCount(transcript.ListSegments())
}

func checkWordCount(segments []domain.TranscriptSegment) error {
	wordCount := 0
	for _, segment := range segments {
		if wordCount += countWords(segment.Text); wordCount >= minWordCount {
			return nil
		}
	}
	return domain.Errorf(domain.CodeTranscriptTooShort, "word count %d is below the minimum %d", wordCount, minWordCount)
}

func loadLocation(timeZone string) (*time.Location, error) {
	// A phone that knows only its UTC offset reports a zone such as GMT-07:00.
	if offsetTime, err := time.Parse("GMT-07:00", timeZone); err == nil {
		_, offsetSec := offsetTime.Zone()
		return time.FixedZone(timeZone, offsetSec), nil
	}
	location, err := time.LoadLocation(timeZone)
	if err != nil || location == time.Local {
		return nil, domain.Errorf(domain.CodeInvalidRequest, "timeZone is not an IANA time zone")
	}
	return location, nil
}
