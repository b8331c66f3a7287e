package main

import (
	"context"
	"fmt"

	"windrow/server/internal/speechmodel"
)

// openSpeechModels imports the English test model into store, unless testModelDirectory is empty.
func openSpeechModels(ctx context.Context, store, testModelDirectory string) (*speechmodel.Catalog, error) {
	catalog, err := speechmodel.OpenCatalog(ctx, store)
	if err != nil || testModelDirectory == "" {
		return catalog, err
	}
	_, err = catalog.Import(ctx, speechmodel.Release{
		ID:              "moonshine-tiny-en",
		ModelType:       "moonshine_v2",
		Languages:       []string{"en"},
		SourceDirectory: testModelDirectory,
	})
	if err != nil {
		return nil, fmt.Errorf("import the test speech model: %w", err)
	}
	return catalog, nil
}
