package test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"windrow/server/internal/domain"
	"windrow/server/internal/openapi"
)

// clinicalWord is the text that no log or error reply may quote.
const clinicalWord = "syphilis"

type invalidRequest struct {
	name              string
	path              string
	body              any
	expectedFieldName string
}

func listInvalidRequests(t *testing.T) []invalidRequest {
	t.Helper()
	rows := listSyncedRows("e1")
	encounter, segment, note := rows[0], rows[1], rows[2]
	profile := syncedRow{path: "/me", body: BuildProfile()}
	withProperty := func(name string, row syncedRow, propertyName string, value any) invalidRequest {
		return invalidRequest{name, row.path, overrideProperties(t, row.body, jsonObject{propertyName: value}), propertyName}
	}
	withBatch := func(name, expectedFieldName string, segments ...openapi.TranscriptSegment) invalidRequest {
		return invalidRequest{name, "/encounters/e1/segments", openapi.SegmentBatch{Segments: segments}, expectedFieldName}
	}
	buildText := func(length int) string { return clinicalWord + strings.Repeat("a", length-len(clinicalWord)) }

	return []invalidRequest{
		withProperty("blank display name", profile, "displayName", "  "),
		withProperty("encounter id that differs from the path", encounter, "id", "e2"),
		withProperty("blank label", encounter, "patientLabel", " \t"),
		withProperty("label of 61 characters", encounter, "patientLabel", buildText(61)),
		withProperty("null label", encounter, "patientLabel", nil),
		withProperty("NUL in the label", encounter, "patientLabel", clinicalWord+"\x00"),
		withProperty("NUL in the reason", encounter, "reason", clinicalWord+"\x00"),
		withProperty("status deleted", encounter, "status", "deleted"),
		withProperty("five languages", encounter, "spokenLanguages", []string{"en", "es", "fr", "de", "pt"}),
		withProperty("text as a timestamp", encounter, "startedAt", clinicalWord),
		withProperty("February 30", encounter, "endedAt", "2026-02-30T10:00:00Z"),
		withProperty("year 10000 in UTC", encounter, "updatedAt", "9999-12-31T23:00:00-05:00"),
		withProperty("integer above 32 bits", encounter, "durationSec", 1<<31),
		withProperty("integer with a decimal point", encounter, "durationSec", json.Number("1.0")),
		withProperty("segment id that differs from the path", segment, "id", "other"),
		withProperty("text of 4,001 characters", segment, "text", buildText(4001)),
		withProperty("NUL in the text", segment, "text", clinicalWord+"\x00"),
		withProperty("unknown speaker", segment, "speaker", clinicalWord),
		withProperty("malformed language", segment, "language", clinicalWord),
		withProperty("text as an integer", segment, "startMs", clinicalWord),
		withProperty("note id that differs from its type", note, "type", "discharge"),
		withProperty("status queued", note, "status", "queued"),
		withProperty("status drafting", note, "status", "drafting"),
		withProperty("status failed", note, "status", "failed"),
		withProperty("section of 20,001 characters", note, "sections", []jsonObject{{"heading": "A", "body": buildText(20_001)}}),
		withProperty("NUL in a section", note, "sections", []jsonObject{{"heading": "A", "body": clinicalWord + "\x00"}}),
		withProperty("section without a body", note, "sections", []jsonObject{{"heading": clinicalWord}}),
		withBatch("501 segments", "segments", BuildSegments("e1", maxBatchSize+1)...),
		withBatch("repeated id", "segments.1.id", BuildSegment("e1", 0), BuildSegment("e1", 0)),
		withBatch("segment of another encounter", "segments.0.encounterId", BuildSegment("e2", 0)),
		{"note id that differs from the path", "/notes/e1-discharge", note.body, "id"},
		{"malformed path id", "/encounters/has%20" + clinicalWord, encounter.body, "id"},
		{"missing body", encounter.path, nil, "body"},
		{"array as the body", encounter.path, []string{clinicalWord}, "body"},
		{"truncated JSON", encounter.path, []byte(`{"patientLabel": "` + clinicalWord), "body"},
		{"text after the JSON", encounter.path, append(encodeJSON(t, encounter.body), clinicalWord...), "body"},
	}
}

func TestInvalidRequestGets400ThatNamesTheFieldAndNotItsValue(t *testing.T) {
	t.Parallel()
	client := signInWithEncounter(t)

	for _, request := range listInvalidRequests(t) {
		response := client.Put(request.path, request.body)

		t.Run(request.name, func(t *testing.T) {
			requireInvalidField(t, response, request.expectedFieldName)
			assert.NotContains(t, string(response.Body), clinicalWord)
		})
	}
}

func TestNULInADeviceNameGets400AndKeepsTheCode(t *testing.T) {
	t.Parallel()
	server := StartServer(t)
	code := server.ReceiveCode(leeEmail)
	body := openapi.SignInVerification{Email: leeEmail, Code: code, DeviceName: new("iPad\x00")}

	requireInvalidField(t, server.NewClient().Post("/auth/verify", body), "deviceName")

	RequireStatus(t, server.VerifyCode(leeEmail, code), http.StatusOK)
}

func TestUnknownRouteGetsAJSON404(t *testing.T) {
	t.Parallel()

	response := StartServer(t).NewClient().Get("/dev/sign-in-code")

	RequireError(t, response, http.StatusNotFound, domain.CodeNotFound)
}
