package speechmodel

import (
	"bytes"
	"context"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"slices"
	"strings"

	"windrow/server/internal/domain"
)

// Release describes an unpacked sherpa-onnx release to import.
type Release struct {
	ID        string
	ModelType string
	// Languages holds BCP 47 tags.
	Languages       []string
	SourceDirectory string
}

// Import stores the files of release that the engine needs, replacing any model with the same id.
func (c *Catalog) Import(ctx context.Context, release Release) (Model, error) {
	if !idPattern.MatchString(release.ID) {
		return Model{}, fmt.Errorf("id %q must be 1 to 128 letters, digits, hyphens or underscores", release.ID)
	}
	languages, err := canonicalizeLanguages(release.Languages)
	if err != nil {
		return Model{}, err
	}
	fileNames, err := selectFileNames(release.SourceDirectory, release.ModelType)
	if err != nil {
		return Model{}, fmt.Errorf("read %s as model type %s: %w", release.SourceDirectory, release.ModelType, err)
	}

	model := Model{ID: release.ID, ModelType: release.ModelType, Languages: languages}
	for _, fileName := range fileNames {
		file, err := c.storeFile(ctx, filepath.Join(release.SourceDirectory, fileName))
		if err != nil {
			return Model{}, fmt.Errorf("store %s: %w", fileName, err)
		}
		model.Files = append(model.Files, file)
	}
	manifest, err := json.MarshalIndent(model, "", "  ")
	if err != nil {
		return Model{}, err
	}
	if err := c.store.writeObject(ctx, buildManifestKey(model.ID), bytes.NewReader(manifest)); err != nil {
		return Model{}, fmt.Errorf("store manifest: %w", err)
	}
	return model, nil
}

func (c *Catalog) storeFile(ctx context.Context, sourcePath string) (File, error) {
	source, err := os.Open(sourcePath)
	if err != nil {
		return File{}, err
	}
	defer source.Close()

	hash := sha256.New()
	sizeBytes, err := io.Copy(hash, source)
	if err != nil {
		return File{}, err
	}
	if sizeBytes == 0 {
		return File{}, errors.New("file is empty")
	}
	file := File{Name: filepath.Base(sourcePath), SizeBytes: sizeBytes, SHA256: hex.EncodeToString(hash.Sum(nil))}
	return file, c.store.writeObject(ctx, buildFileKey(file), io.NewSectionReader(source, 0, sizeBytes))
}

func canonicalizeLanguages(tags []string) ([]string, error) {
	if len(tags) == 0 {
		return nil, errors.New("languages must have at least one tag")
	}
	var languages []string
	for _, tag := range tags {
		tag = domain.CanonicalizeLanguageTag(strings.TrimSpace(tag))
		if !languageTagPattern.MatchString(tag) {
			return nil, fmt.Errorf("language %q is not a BCP 47 tag such as en or es-MX", tag)
		}
		if !slices.Contains(languages, tag) {
			languages = append(languages, tag)
		}
	}
	return languages, nil
}
