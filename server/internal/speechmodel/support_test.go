package speechmodel

import (
	"io"
	"net/http/httptest"
	"os"
	"path/filepath"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/require"
)

const encoderFileName = "encoder_model.onnx"

// startFakeS3 points the AWS SDK at an in-memory S3 on loopback that has the bucket "models".
func startFakeS3(t *testing.T) {
	t.Helper()
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket("models"))
	server := httptest.NewServer(gofakes3.New(backend).Server())
	t.Cleanup(server.Close)

	t.Setenv("AWS_ENDPOINT_URL_S3", server.URL)
	t.Setenv("AWS_REGION", "us-east-1")
	t.Setenv("AWS_ACCESS_KEY_ID", "test-key-id")
	t.Setenv("AWS_SECRET_ACCESS_KEY", "test-key")
	t.Setenv("AWS_EC2_METADATA_DISABLED", "true")
	t.Setenv("AWS_PROFILE", "")
	t.Setenv("AWS_CONFIG_FILE", os.DevNull)
	t.Setenv("AWS_SHARED_CREDENTIALS_FILE", os.DevNull)
}

func openTestCatalog(t *testing.T, location string) *Catalog {
	t.Helper()
	catalog, err := OpenCatalog(t.Context(), location)
	require.NoError(t, err)
	return catalog
}

func runOnEachStore(t *testing.T, test func(t *testing.T, catalog *Catalog)) {
	t.Run("directory", func(t *testing.T) {
		test(t, openTestCatalog(t, filepath.Join(t.TempDir(), "store")))
	})
	for _, location := range []string{"s3://models", "s3://models/windrow/speech/"} {
		t.Run(location, func(t *testing.T) {
			startFakeS3(t)
			test(t, openTestCatalog(t, location))
		})
	}
}

// createSourceDirectory writes files whose content is their name.
func createSourceDirectory(t *testing.T, fileNames ...string) string {
	t.Helper()
	directory := t.TempDir()
	for _, fileName := range fileNames {
		writeSourceFile(t, directory, fileName, fileName)
	}
	return directory
}

func writeSourceFile(t *testing.T, directory, fileName, content string) {
	t.Helper()
	require.NoError(t, os.WriteFile(filepath.Join(directory, fileName), []byte(content), 0o600))
}

func buildRelease(t *testing.T, id string, languages ...string) Release {
	t.Helper()
	directory := createSourceDirectory(t, encoderFileName, "decoder_model_merged.onnx", "tokens.txt")
	return Release{ID: id, ModelType: "moonshine_v2", Languages: languages, SourceDirectory: directory}
}

func importRelease(t *testing.T, catalog *Catalog, release Release) Model {
	t.Helper()
	model, err := catalog.Import(t.Context(), release)
	require.NoError(t, err)
	return model
}

func listModels(t *testing.T, catalog *Catalog) []Model {
	t.Helper()
	models, err := catalog.ListModels(t.Context())
	require.NoError(t, err)
	return models
}

func readEnglishEncoder(t *testing.T, catalog *Catalog, offset int64, whence int) string {
	t.Helper()
	_, content, err := catalog.OpenFile(t.Context(), "english", encoderFileName)
	require.NoError(t, err)
	defer content.Close()
	_, err = content.Seek(offset, whence)
	require.NoError(t, err)
	data, err := io.ReadAll(content)
	require.NoError(t, err)
	return string(data)
}
