package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"os"
	"strings"

	"windrow/server/internal/speechmodel"
)

// importSpeechModel runs the import-speech-model command. It reads only
// SPEECH_MODEL_STORE, so it works before the rest of the server is configured.
func importSpeechModel(ctx context.Context, arguments []string, output io.Writer) error {
	release, err := parseRelease(arguments)
	if err != nil {
		return err
	}
	catalog, err := speechmodel.OpenCatalog(ctx, os.Getenv("SPEECH_MODEL_STORE"))
	if err != nil {
		return err
	}
	model, err := catalog.Import(ctx, release)
	if err != nil {
		return err
	}
	fmt.Fprintf(output, "imported %s (%s) for %s\n", model.ID, model.ModelType, strings.Join(model.Languages, ", "))
	for _, file := range model.Files {
		fmt.Fprintf(output, "  %s, %d bytes, SHA-256 %s\n", file.Name, file.SizeBytes, file.SHA256)
	}
	return nil
}

func parseRelease(arguments []string) (speechmodel.Release, error) {
	usageError := fmt.Errorf("usage: server import-speech-model -id ID -type %s -languages TAG[,TAG] DIRECTORY",
		strings.Join(speechmodel.ListModelTypes(), "|"))

	flags := flag.NewFlagSet("import-speech-model", flag.ContinueOnError)
	flags.SetOutput(io.Discard)
	id := flags.String("id", "", "the model's id in the manifest")
	modelType := flags.String("type", "", "the sherpa-onnx model family")
	languages := flags.String("languages", "", "comma-separated BCP 47 tags")
	if err := flags.Parse(arguments); err != nil {
		return speechmodel.Release{}, errors.Join(err, usageError)
	}
	if *id == "" || *modelType == "" || *languages == "" || flags.NArg() != 1 {
		return speechmodel.Release{}, usageError
	}
	return speechmodel.Release{
		ID:              *id,
		ModelType:       *modelType,
		Languages:       strings.Split(*languages, ","),
		SourceDirectory: flags.Arg(0),
	}, nil
}
