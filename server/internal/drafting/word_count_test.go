package drafting

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestCountWordsMatchesTheCasesSharedWithTheApp(t *testing.T) {
	content, err := os.ReadFile("../../testdata/word-count-cases.json")
	require.NoError(t, err)
	var testCases []struct {
		Name, Text        string
		ExpectedWordCount int
	}
	require.NoError(t, json.Unmarshal(content, &testCases))
	require.NotEmpty(t, testCases)

	for _, testCase := range testCases {
		assert.Equal(t, testCase.ExpectedWordCount, countWords(testCase.Text), testCase.Name)
	}
}
