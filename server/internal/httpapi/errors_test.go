package httpapi

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestEveryErrorCodeOfTheContractHasAStatus(t *testing.T) {
	handler, err := NewHandler(Dependencies{})
	require.NoError(t, err)
	var actualCodes []any
	for code := range statusByErrorCode {
		actualCodes = append(actualCodes, string(code))
	}

	expectedCodes := handler.contract.Components.Schemas["ErrorCode"].Value.Enum
	assert.ElementsMatch(t, expectedCodes, actualCodes)
}
