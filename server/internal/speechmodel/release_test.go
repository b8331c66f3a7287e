package speechmodel

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestSelectFileNamesKeepsOnlyWhatTheEngineLoads(t *testing.T) {
	for _, testCase := range []struct {
		modelType                 string
		expectedNames, otherNames []string
	}{
		{
			"moonshine_v2",
			[]string{"encoder_model.ort", "decoder_model_merged.ort", "tokens.txt"},
			[]string{"LICENSE", "._tokens.txt"},
		},
		{
			"moonshine",
			[]string{"preprocess.onnx", "encode.int8.onnx", "uncached_decode.int8.onnx", "cached_decode.int8.onnx", "tokens.txt"},
			[]string{"README.md"},
		},
		{
			"nemo_transducer",
			[]string{"encoder.int8.onnx", "decoder.onnx", "joiner.int8.onnx", "tokens.txt"},
			[]string{"encoder.onnx", "0.wav"},
		},
		{
			"whisper",
			[]string{"base-encoder.int8.onnx", "base-decoder.int8.onnx", "base-tokens.txt"},
			[]string{"base-encoder.onnx", "base-decoder.onnx"},
		},
	} {
		t.Run(testCase.modelType, func(t *testing.T) {
			directory := createSourceDirectory(t, slices.Concat(testCase.expectedNames, testCase.otherNames)...)

			actualNames, err := selectFileNames(directory, testCase.modelType)

			require.NoError(t, err)
			assert.Equal(t, testCase.expectedNames, actualNames)
		})
	}
}

func TestSelectFileNamesNamesTheMissingFile(t *testing.T) {
	directory := createSourceDirectory(t, "encoder.onnx", "decoder.onnx", "tokens.txt")

	_, err := selectFileNames(directory, "transducer")

	assert.ErrorContains(t, err, "no file matches joiner*")
}
