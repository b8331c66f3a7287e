package test

import (
	"crypto/sha256"
	"fmt"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"windrow/server/internal/domain"
	"windrow/server/internal/openapi"
	"windrow/server/internal/speechmodel"
	"windrow/server/internal/wiring"
)

const speechModelFilePath = "/speech-models/tiny/files/model.onnx"

var speechModelContent = strings.Repeat("0123456789", 1000)

func createSpeechModelRelease(t testing.TB) (sourceDirectory string) {
	t.Helper()
	sourceDirectory = t.TempDir()
	for _, fileName := range []string{"model.onnx", "tokens.txt", "README.md"} {
		require.NoError(t, os.WriteFile(filepath.Join(sourceDirectory, fileName), []byte(speechModelContent), 0o600))
	}
	return sourceDirectory
}

func signInWithSpeechModel(t *testing.T) Client {
	t.Helper()
	return signInAfterImport(t, createSpeechModelRelease(t))
}

// signInAfterImport runs the import command with only SPEECH_MODEL_STORE set, and signs in to a server on that store.
func signInAfterImport(t testing.TB, sourceDirectory string) Client {
	t.Helper()
	storeDirectory := t.TempDir()
	RunCommand(t, NewServerCommand(t, map[string]string{"SPEECH_MODEL_STORE": storeDirectory},
		"import-speech-model", "-id", "tiny", "-type", "nemo_ctc", "-languages", "en,es", sourceDirectory))

	catalog, err := speechmodel.OpenCatalog(t.Context(), storeDirectory)
	require.NoError(t, err)
	return StartServer(t, func(options *wiring.Options) { options.SpeechModels = catalog }).SignIn(leeEmail)
}

func TestManifestListsAnImportedSpeechModel(t *testing.T) {
	t.Parallel()
	manifest := Decode[openapi.SpeechModelManifest](t, signInWithSpeechModel(t).Get("/speech-models"))

	expectedSHA256 := fmt.Sprintf("%x", sha256.Sum256([]byte(speechModelContent)))
	assert.Equal(t, []openapi.SpeechModel{{
		ID: "tiny", ModelType: "nemo_ctc", Languages: []string{"en", "es"},
		Files: []openapi.SpeechModelFile{
			{Name: "model.onnx", SizeBytes: 10000, Sha256: expectedSHA256},
			{Name: "tokens.txt", SizeBytes: 10000, Sha256: expectedSHA256},
		},
	}}, manifest.Models)
}

func TestSpeechModelFileDownloadsWhole(t *testing.T) {
	t.Parallel()
	response := signInWithSpeechModel(t).Get(speechModelFilePath)

	RequireStatus(t, response, http.StatusOK)
	assert.Equal(t, speechModelContent, string(response.Body))
}

func TestSpeechModelRangeIsSentUncompressed(t *testing.T) {
	t.Parallel()
	client := signInWithSpeechModel(t).WithHeader("Accept-Encoding", "gzip")

	response := client.WithHeader("Range", "bytes=3-5002").Get(speechModelFilePath)

	RequireStatus(t, response, http.StatusPartialContent)
	assert.Equal(t, "bytes 3-5002/10000", response.Header.Get("Content-Range"))
	assert.Equal(t, speechModelContent[3:5003], string(response.Body))
}

func TestSpeechModelRangeAfterTheEndGets416(t *testing.T) {
	t.Parallel()
	response := signInWithSpeechModel(t).WithHeader("Range", "bytes=10000-").Get(speechModelFilePath)

	RequireStatus(t, response, http.StatusRequestedRangeNotSatisfiable)
}

func TestSeveralSpeechModelRangesGet400(t *testing.T) {
	t.Parallel()
	response := signInWithSpeechModel(t).WithHeader("Range", "bytes=0-1,4-5").Get(speechModelFilePath)

	RequireError(t, response, http.StatusBadRequest, domain.CodeInvalidRequest)
}

func TestSpeechModelFileOutsideTheManifestGets404(t *testing.T) {
	t.Parallel()
	response := signInWithSpeechModel(t).Get("/speech-models/tiny/files/README.md")

	RequireError(t, response, http.StatusNotFound, domain.CodeNotFound)
}

func TestImportSpeechModelWithoutArgumentsPrintsItsUsage(t *testing.T) {
	t.Parallel()
	output, err := NewServerCommand(t, nil, "import-speech-model").CombinedOutput()

	require.Error(t, err)
	assert.Contains(t, string(output), "usage: server import-speech-model -id ID")
}
