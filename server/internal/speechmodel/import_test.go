package speechmodel

import (
	"io"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestImportRecordsSizeAndSHA256(t *testing.T) {
	release := buildRelease(t, "english", "en")
	writeSourceFile(t, release.SourceDirectory, encoderFileName, "abc")

	model := importRelease(t, openTestCatalog(t, t.TempDir()), release)

	const expectedSHA256 = "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad"
	assert.Contains(t, model.Files, File{Name: encoderFileName, SizeBytes: 3, SHA256: expectedSHA256})
}

func TestImportCanonicalizesLanguages(t *testing.T) {
	model := importRelease(t, openTestCatalog(t, t.TempDir()), buildRelease(t, "any", "EN", " es_mx", "en"))

	assert.Equal(t, []string{"en", "es-MX"}, model.Languages)
}

func TestImportReplacesTheModelWithTheSameID(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, catalog *Catalog) {
		release := buildRelease(t, "english", "en")
		importRelease(t, catalog, release)
		writeSourceFile(t, release.SourceDirectory, encoderFileName, "new weights")

		importRelease(t, catalog, release)

		assert.Equal(t, "new weights", readEnglishEncoder(t, catalog, 0, io.SeekStart))
	})
}

func TestUnfinishedImportIsNotListed(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, catalog *Catalog) {
		release := buildRelease(t, "english", "en")
		writeSourceFile(t, release.SourceDirectory, "tokens.txt", "")

		_, err := catalog.Import(t.Context(), release)

		require.ErrorContains(t, err, "tokens.txt: file is empty")
		assert.Empty(t, listModels(t, catalog))
	})
}

func TestUnfinishedImportKeepsThePreviousFiles(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, catalog *Catalog) {
		release := buildRelease(t, "english", "en")
		importRelease(t, catalog, release)
		writeSourceFile(t, release.SourceDirectory, encoderFileName, "new weights")
		writeSourceFile(t, release.SourceDirectory, "tokens.txt", "")

		_, err := catalog.Import(t.Context(), release)

		require.Error(t, err)
		assert.Equal(t, encoderFileName, readEnglishEncoder(t, catalog, 0, io.SeekStart))
	})
}

func TestImportNamesTheInvalidValue(t *testing.T) {
	for expectedError, release := range map[string]Release{
		`id "../english"`:     buildRelease(t, "../english", "en"),
		`language "english"`:  buildRelease(t, "any", "english"),
		"languages must have": buildRelease(t, "any"),
		`model type "kaldi"`:  {ID: "any", ModelType: "kaldi", Languages: []string{"en"}},
	} {
		_, err := openTestCatalog(t, t.TempDir()).Import(t.Context(), release)

		assert.ErrorContains(t, err, expectedError)
	}
}
