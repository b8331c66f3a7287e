package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const editedCounter = 77

func TestEditOneMillisecondNewerWins(t *testing.T) {
	t.Parallel()
	runForEachEntity(t, func(t *testing.T, client Client, row syncedRow) {
		cursor := client.GetCursor()

		response := row.putVersion(t, client, editedCounter, time.Millisecond)

		assert.Equal(t, editedCounter, row.decodeCounter(t, response))
		assert.Equal(t, 1, countChanges(client.PullPage(cursor)))
	})
}

func TestOlderUploadGetsTheStoredRow(t *testing.T) {
	t.Parallel()
	runForEachEntity(t, func(t *testing.T, client Client, row syncedRow) {
		row.putVersion(t, client, editedCounter, time.Hour)

		response := row.putVersion(t, client, 5, time.Minute)

		assert.Equal(t, editedCounter, row.decodeCounter(t, response))
	})
}

func TestStoredRowStaysOnATieToTheMillisecond(t *testing.T) {
	t.Parallel()
	runForEachEntity(t, func(t *testing.T, client Client, row syncedRow) {
		row.putVersion(t, client, editedCounter, time.Second)

		response := row.putVersion(t, client, 5, time.Second+999*time.Microsecond)

		assert.Equal(t, editedCounter, row.decodeCounter(t, response))
	})
}

func TestUpdatedAtIsComparedAsAnInstantAndNotAsText(t *testing.T) {
	t.Parallel()
	runForEachEntity(t, func(t *testing.T, client Client, row syncedRow) {
		row.putVersion(t, client, editedCounter, time.Millisecond)
		baseTimeOneZoneEast := BaseTime.In(time.FixedZone("+01:00", 3600))

		response := client.Put(row.path, row.buildVersion(t, 5, baseTimeOneZoneEast))

		assert.Equal(t, editedCounter, row.decodeCounter(t, response))
	})
}

func TestRetryAfterALostReplyChangesNothing(t *testing.T) {
	t.Parallel()
	runForEachEntity(t, func(t *testing.T, client Client, row syncedRow) {
		lostResponse := row.putVersion(t, client, editedCounter, time.Second)
		cursor := client.GetCursor()

		retryResponse := row.putVersion(t, client, editedCounter, time.Second)

		assert.Equal(t, Decode[jsonObject](t, lostResponse), Decode[jsonObject](t, retryResponse))
		assert.Equal(t, cursor, client.GetCursor())
	})
}

func TestEditsApplyWhenAPhoneClockIsADaySlowOrFast(t *testing.T) {
	t.Parallel()
	runForEachEntity(t, func(t *testing.T, client Client, row syncedRow) {
		slowClock, fastClock := time.Now().Add(-day), time.Now().Add(day)
		// A phone with a correct clock stamps its edit 1 ms after the version that it edited.
		for index, updatedAt := range []time.Time{slowClock, fastClock, fastClock.Add(time.Millisecond)} {
			response := client.Put(row.path, row.buildVersion(t, editedCounter+index, updatedAt))

			assert.Equal(t, editedCounter+index, row.decodeCounter(t, response))
		}
	})
}

func TestNewestOfConcurrentUploadsWins(t *testing.T) {
	t.Parallel()
	runForEachEntity(t, func(t *testing.T, client Client, row syncedRow) {
		const versionCount = 8
		var versions []jsonObject
		for counter := 1; counter <= versionCount; counter++ {
			versions = append(versions, row.buildVersion(t, counter, BaseTime.Add(time.Duration(counter)*time.Second)))
		}

		countByStatus := sendConcurrently(t, versionCount, func(index int) (Response, error) {
			return client.TrySend(t.Context(), http.MethodPut, row.path, versions[index])
		})

		require.Equal(t, map[int]int{http.StatusOK: versionCount}, countByStatus)
		assert.Equal(t, versionCount, row.decodeCounter(t, client.Put(row.path, row.body)))
	})
}
