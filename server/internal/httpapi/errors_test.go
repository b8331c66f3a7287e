package httpapi

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"windrow/server/internal/openapi"
)

func TestEveryErrorCodeOfTheAPIHasAStatus(t *testing.T) {
	spec, err := openapi.GetSpec()
	require.NoError(t, err)
	var mappedCodes []any
	for code := range statusByErrorCode {
		mappedCodes = append(mappedCodes, string(code))
	}

	assert.ElementsMatch(t, spec.Components.Schemas["ErrorCode"].Value.Enum, mappedCodes)
}
