package domain

import "time"

// RFC 3339 has four-digit years, so a row outside this range would make every later pull fail.
var (
	minTime = time.Date(1, time.January, 1, 0, 0, 0, 0, time.UTC)
	maxTime = time.Date(9999, time.December, 31, 0, 0, 0, 0, time.UTC)
)

// normalizeTimeField converts field to UTC, truncated to the millisecond as the app stores
// it. A nil field is valid.
func normalizeTimeField(fieldName string, field *time.Time) error {
	if field == nil {
		return nil
	}
	if field.Before(minTime) || field.After(maxTime) {
		return Errorf(CodeInvalidRequest, "%s is not between %s and %s",
			fieldName, minTime.Format(time.RFC3339), maxTime.Format(time.RFC3339))
	}
	*field = field.UTC().Truncate(time.Millisecond)
	return nil
}
