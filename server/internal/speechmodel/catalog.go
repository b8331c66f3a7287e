// Package speechmodel stores the speech models that phones download, in a directory or in S3.
//
// A store holds `manifests/<id>.json` for each model and `files/<sha256>` for
// each file. The manifest is written last, so an unfinished import changes nothing.
package speechmodel

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"path"
	"regexp"
	"slices"
	"strings"

	"windrow/server/internal/domain"
)

const (
	manifestDirectory = "manifests"
	manifestExtension = ".json"
	fileDirectory     = "files"
)

// The API's Id, FileName and LanguageTag. A phone rejects a manifest that breaks one.
var (
	idPattern          = regexp.MustCompile(`^[A-Za-z0-9_-]{1,128}$`)
	fileNamePattern    = regexp.MustCompile(`^[A-Za-z0-9][A-Za-z0-9._-]{0,127}$`)
	languageTagPattern = regexp.MustCompile(`^[A-Za-z]{2,3}(-[A-Za-z0-9]{1,8}){0,4}$`)
)

// Model is one imported speech model.
type Model struct {
	ID        string   `json:"id"`
	ModelType string   `json:"modelType"`
	Languages []string `json:"languages"`
	Files     []File   `json:"files"`
}

// File is one file of a Model.
type File struct {
	Name      string `json:"name"`
	SizeBytes int64  `json:"sizeBytes"`
	SHA256    string `json:"sha256"`
}

// store holds objects under slash-separated keys.
type store interface {
	// writeObject replaces the object atomically.
	writeObject(ctx context.Context, key string, content io.ReadSeeker) error
	// openObject returns fs.ErrNotExist for an unknown key.
	openObject(ctx context.Context, key string) (io.ReadSeekCloser, error)
	listObjectNames(ctx context.Context, directory string) ([]string, error)
}

// Catalog lists, serves and imports the models of one store.
type Catalog struct {
	store store
}

// OpenCatalog returns the catalog at location: a directory or s3://bucket/prefix.
func OpenCatalog(ctx context.Context, location string) (*Catalog, error) {
	if bucketAndPrefix, isS3 := strings.CutPrefix(location, "s3://"); isS3 {
		store, err := openS3Store(ctx, bucketAndPrefix)
		if err != nil {
			return nil, err
		}
		return &Catalog{store: store}, nil
	}
	if location == "" || strings.Contains(location, "://") {
		return nil, fmt.Errorf("SPEECH_MODEL_STORE must be a directory or s3://bucket/prefix, not %q", location)
	}
	return &Catalog{store: directoryStore{rootDirectory: location}}, nil
}

// ListModels returns every imported model. Those with fewer languages come
// first, so the first match for a language is the most specialized one.
func (c *Catalog) ListModels(ctx context.Context) ([]Model, error) {
	names, err := c.store.listObjectNames(ctx, manifestDirectory)
	if err != nil {
		return nil, fmt.Errorf("list speech model manifests: %w", err)
	}
	var models []Model
	for _, name := range names {
		id, isManifest := strings.CutSuffix(name, manifestExtension)
		if !isManifest || !idPattern.MatchString(id) {
			continue
		}
		model, err := c.readModel(ctx, id)
		if err != nil {
			return nil, err
		}
		models = append(models, model)
	}
	slices.SortFunc(models, func(first, second Model) int {
		return cmp.Or(cmp.Compare(len(first.Languages), len(second.Languages)), cmp.Compare(first.ID, second.ID))
	})
	return models, nil
}

// OpenFile returns a model's file and its content, which is readable until ctx ends.
func (c *Catalog) OpenFile(ctx context.Context, modelID, fileName string) (File, io.ReadSeekCloser, error) {
	model, err := c.readModel(ctx, modelID)
	if errors.Is(err, fs.ErrNotExist) {
		return File{}, nil, domain.Errorf(domain.CodeNotFound, "no speech model has this id")
	}
	if err != nil {
		return File{}, nil, err
	}
	index := slices.IndexFunc(model.Files, func(file File) bool { return file.Name == fileName })
	if index < 0 {
		return File{}, nil, domain.Errorf(domain.CodeNotFound, "the speech model has no file with this name")
	}
	content, err := c.store.openObject(ctx, buildFileKey(model.Files[index]))
	if err != nil {
		return File{}, nil, fmt.Errorf("open file %s of speech model %s: %w", fileName, modelID, err)
	}
	return model.Files[index], content, nil
}

func (c *Catalog) readModel(ctx context.Context, id string) (Model, error) {
	if !idPattern.MatchString(id) {
		return Model{}, fs.ErrNotExist
	}
	content, err := c.store.openObject(ctx, buildManifestKey(id))
	if err != nil {
		return Model{}, fmt.Errorf("open manifest of speech model %s: %w", id, err)
	}
	defer content.Close()

	var model Model
	if err := json.NewDecoder(content).Decode(&model); err != nil {
		return Model{}, fmt.Errorf("decode manifest of speech model %s: %w", id, err)
	}
	return model, nil
}

func buildManifestKey(modelID string) string {
	return path.Join(manifestDirectory, modelID+manifestExtension)
}

func buildFileKey(file File) string {
	return path.Join(fileDirectory, file.SHA256)
}
