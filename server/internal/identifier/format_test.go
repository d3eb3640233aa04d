package identifier_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"arribo/server/internal/identifier"
)

func TestFormatPlateSeparatesLettersFromDigits(t *testing.T) {
	assert.Equal(t, "AB 123 CD", identifier.FormatPlate("AB123CD"))
	assert.Equal(t, "KLM 482", identifier.FormatPlate("KLM482"))
}

func TestFormatReceiptNumberGroupsFourDigits(t *testing.T) {
	assert.Equal(t, "4827-1936-5056", identifier.FormatReceiptNumber("482719365056"))
}
