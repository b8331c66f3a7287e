package speechmodel

import (
	"io"
	"testing"

	"github.com/stretchr/testify/assert"

	"windrow/server/internal/domain"
)

func TestListModelsIsEmptyBeforeAnyImport(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, catalog *Catalog) {
		assert.Empty(t, listModels(t, catalog))
	})
}

func TestListModelsPutsModelsWithFewerLanguagesFirst(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, catalog *Catalog) {
		multilingual := importRelease(t, catalog, buildRelease(t, "any", "en", "es"))
		english := importRelease(t, catalog, buildRelease(t, "english", "en"))

		assert.Equal(t, []Model{english, multilingual}, listModels(t, catalog))
	})
}

func TestListModelsFailsWhenTheBucketIsMissing(t *testing.T) {
	startFakeS3(t)

	_, err := openTestCatalog(t, "s3://absent").ListModels(t.Context())

	assert.ErrorContains(t, err, "NoSuchBucket")
}

func TestOpenFileReadsFromAnyOffset(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, catalog *Catalog) {
		importRelease(t, catalog, buildRelease(t, "english", "en"))

		assert.Equal(t, "encoder_model.onnx", readEnglishEncoder(t, catalog, 0, io.SeekStart))
		assert.Equal(t, "model.onnx", readEnglishEncoder(t, catalog, 8, io.SeekStart))
		assert.Equal(t, "onnx", readEnglishEncoder(t, catalog, -4, io.SeekEnd))
		assert.Empty(t, readEnglishEncoder(t, catalog, 0, io.SeekEnd))
	})
}

func TestOpenFileReturnsNotFoundOutsideTheManifest(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, catalog *Catalog) {
		importRelease(t, catalog, buildRelease(t, "english", "en"))

		for modelID, fileName := range map[string]string{
			"absent":               encoderFileName,
			"english":              "absent.onnx",
			"../manifests/english": encoderFileName,
		} {
			_, _, err := catalog.OpenFile(t.Context(), modelID, fileName)

			assert.Equal(t, domain.CodeNotFound, domain.GetErrorCode(err), modelID)
		}
	})
}

func TestOpenCatalogNamesTheVariableOfAnInvalidLocation(t *testing.T) {
	for _, location := range []string{"", "s3://", "gs://models"} {
		_, err := OpenCatalog(t.Context(), location)

		assert.ErrorContains(t, err, "SPEECH_MODEL_STORE", location)
	}
}

func TestOpenCatalogRequiresARegionForS3(t *testing.T) {
	startFakeS3(t)
	t.Setenv("AWS_REGION", "")
	t.Setenv("AWS_DEFAULT_REGION", "")

	_, err := OpenCatalog(t.Context(), "s3://models")

	assert.ErrorContains(t, err, "AWS_REGION")
}
