package domain

import "time"

// RFC 3339 has four-digit years, so a row outside this range would make every later pull fail.
var (
	minTime = time.Date(1, time.January, 1, 0, 0, 0, 0, time.UTC)
	maxTime = time.Date(9999, time.December, 31, 0, 0, 0, 0, time.UTC)
)

// NormalizeTime returns value in UTC, truncated to the millisecond as the app stores it.
func NormalizeTime(fieldName string, value time.Time) (time.Time, error) {
	if value.Before(minTime) || value.After(maxTime) {
		return time.Time{}, Errorf(CodeInvalidRequest, "%s is not between %s and %s",
			fieldName, minTime.Format(time.RFC3339), maxTime.Format(time.RFC3339))
	}
	return value.UTC().Truncate(time.Millisecond), nil
}

// normalizeTimeField applies NormalizeTime in place. A nil field is valid.
func normalizeTimeField(fieldName string, field *time.Time) (err error) {
	if field != nil {
		*field, err = NormalizeTime(fieldName, *field)
	}
	return err
}
