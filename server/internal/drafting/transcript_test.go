package drafting

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"windrow/server/internal/domain"
)

func TestLoadLocationAcceptsWhatPhonesReport(t *testing.T) {
	instant := time.Date(2027, time.January, 5, 3, 0, 0, 0, time.UTC)
	for timeZone, expectedTime := range map[string]string{
		"":               "2027-01-05 03:00:00",
		"America/Denver": "2027-01-04 20:00:00",
		"Asia/Calcutta":  "2027-01-05 08:30:00",
		"GMT-07:00":      "2027-01-04 20:00:00",
	} {
		location, err := loadLocation(timeZone)

		require.NoError(t, err)
		assert.Equal(t, expectedTime, instant.In(location).Format(time.DateTime))
	}
}

func TestLoadLocationRejectsOtherNames(t *testing.T) {
	for _, timeZone := range []string{"Mars/Olympus", "Local", "../UTC", "UTC\x00"} {
		_, err := loadLocation(timeZone)

		assert.Equal(t, domain.CodeInvalidRequest, domain.GetErrorCode(err), timeZone)
	}
}
