package test

import (
	"bytes"
	"compress/gzip"
	"io"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestLongReplyIsGzipped(t *testing.T) {
	t.Parallel()
	client := signInWithEncounter(t)
	client.UploadSegments(BuildSegments("e1", 50)...)

	response := client.WithHeader("Accept-Encoding", "gzip").Get("/sync")

	require.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
	reader, err := gzip.NewReader(bytes.NewReader(response.Body))
	require.NoError(t, err)
	body, err := io.ReadAll(reader)
	require.NoError(t, err)
	assert.Equal(t, client.WithHeader("Accept-Encoding", "identity").Get("/sync").Body, body)
}

func TestShortReplyIsNotGzipped(t *testing.T) {
	t.Parallel()

	response := signInToNewServer(t).WithHeader("Accept-Encoding", "gzip").Get("/sync")

	assert.Empty(t, response.Header.Get("Content-Encoding"))
}

func TestRepliesWithClinicalTextForbidCaching(t *testing.T) {
	t.Parallel()
	client := signInToNewServer(t)

	for _, row := range listSyncedRows("e1") {
		assert.Equal(t, "no-store", client.Put(row.path, row.body).Header.Get("Cache-Control"), row.entity)
	}
	assert.Equal(t, "no-store", client.Get("/sync").Header.Get("Cache-Control"))
}
