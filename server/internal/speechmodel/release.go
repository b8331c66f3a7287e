package speechmodel

import (
	"fmt"
	"maps"
	"os"
	"path"
	"slices"
	"strings"
)

var (
	// The name, without extension, of each network that the engine loads.
	networkPatternsByModelType = map[string][]string{
		"moonshine":       {"preprocess*", "encode*", "uncached_decode*", "cached_decode*"},
		"moonshine_v2":    {"encoder_model*", "decoder_model_merged*"},
		"nemo_ctc":        {"model*"},
		"nemo_transducer": {"encoder*", "decoder*", "joiner*"},
		"transducer":      {"encoder*", "decoder*", "joiner*"},
		"whisper":         {"*encoder*", "*decoder*"},
	}

	// In order of preference: a quantized network is a quarter of the download.
	networkExtensions = []string{".int8.onnx", ".ort", ".onnx"}
)

// ListModelTypes returns the sherpa-onnx model families that Import accepts.
func ListModelTypes() []string {
	return slices.Sorted(maps.Keys(networkPatternsByModelType))
}

// selectFileNames returns the files of an unpacked release that the engine needs for modelType.
func selectFileNames(sourceDirectory, modelType string) ([]string, error) {
	networkPatterns, isKnown := networkPatternsByModelType[modelType]
	if !isKnown {
		return nil, fmt.Errorf("model type %q is not one of %s", modelType, strings.Join(ListModelTypes(), ", "))
	}
	entries, err := os.ReadDir(sourceDirectory)
	if err != nil {
		return nil, err
	}
	var names []string
	for _, entry := range entries {
		if !entry.IsDir() && fileNamePattern.MatchString(entry.Name()) {
			names = append(names, entry.Name())
		}
	}

	var selectedNames []string
	for _, pattern := range networkPatterns {
		name, err := findFileName(names, pattern, networkExtensions)
		if err != nil {
			return nil, err
		}
		selectedNames = append(selectedNames, name)
	}
	tokensName, err := findFileName(names, "*tokens", []string{".txt"})
	return append(selectedNames, tokensName), err
}

func findFileName(names []string, pattern string, extensions []string) (string, error) {
	for _, extension := range extensions {
		for _, name := range names {
			if isMatch, err := path.Match(pattern+extension, name); isMatch || err != nil {
				return name, err
			}
		}
	}
	return "", fmt.Errorf("no file matches %s with extension %s", pattern, strings.Join(extensions, " or "))
}
