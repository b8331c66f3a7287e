package test

import (
	"bufio"
	"bytes"
	"compress/gzip"
	"fmt"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"windrow/server/internal/domain"
	"windrow/server/internal/openapi"
)

const maxBodySizeBytes = 2 << 20

func compressWithGzip(t *testing.T, body []byte) []byte {
	t.Helper()
	var compressed bytes.Buffer
	writer := gzip.NewWriter(&compressed)
	_, err := writer.Write(body)
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return compressed.Bytes()
}

// buildPaddedEncounter returns valid JSON of exactly sizeBytes.
func buildPaddedEncounter(t *testing.T, sizeBytes int) []byte {
	t.Helper()
	body := encodeJSON(t, BuildEncounter("e1"))
	return append(body, bytes.Repeat([]byte(" "), sizeBytes-len(body))...)
}

func TestGzipBatchIsAcceptedWithOrWithoutContentEncoding(t *testing.T) {
	t.Parallel()
	client := signInWithEncounter(t)
	segments := BuildSegments("e1", 2)

	for i, sender := range []Client{client.WithHeader("Content-Encoding", "gzip"), client} {
		body := compressWithGzip(t, encodeJSON(t, openapi.SegmentBatch{Segments: segments[i : i+1]}))
		sender.Put("/encounters/e1/segments", body)
	}

	assert.Equal(t, segments, client.PullPage("").Segments)
}

func TestTruncatedGzipBodyGets400(t *testing.T) {
	t.Parallel()
	client := signInToNewServer(t)
	body := compressWithGzip(t, encodeJSON(t, BuildEncounter("e1")))

	for _, length := range []int{3, len(body) - 1} {
		requireInvalidField(t, client.Put("/encounters/e1", body[:length]), "body")
	}
}

func TestBodyAtTheSizeLimitIsAccepted(t *testing.T) {
	t.Parallel()

	response := signInToNewServer(t).Put("/encounters/e1", buildPaddedEncounter(t, maxBodySizeBytes))

	RequireStatus(t, response, http.StatusOK)
}

func TestBodyOverTheSizeLimitAfterDecompressionGets413(t *testing.T) {
	t.Parallel()
	client := signInToNewServer(t)
	body := buildPaddedEncounter(t, maxBodySizeBytes+1)

	for _, sentBody := range [][]byte{body, compressWithGzip(t, body)} {
		response := client.Put("/encounters/e1", sentBody)

		RequireError(t, response, http.StatusRequestEntityTooLarge, domain.CodePayloadTooLarge)
	}
}

func TestAuthenticationDoesNotWaitForTheBody(t *testing.T) {
	t.Parallel()
	conn, err := net.Dial("tcp", strings.TrimPrefix(StartServer(t).URL, "http://"))
	require.NoError(t, err)
	defer conn.Close()
	require.NoError(t, conn.SetDeadline(time.Now().Add(WaitTimeout)))

	_, err = fmt.Fprintf(conn, "PUT /encounters/e1 HTTP/1.1\r\nHost: windrow\r\nContent-Length: %d\r\n\r\n", maxBodySizeBytes)
	require.NoError(t, err)

	response, err := http.ReadResponse(bufio.NewReader(conn), nil)
	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusUnauthorized, response.StatusCode)
}
