package booking

import (
	"fmt"
	"math/rand/v2"

	"arribo/server/internal/identifier"
)

// GenerateReceiptNumber draws twelve random digits. The generator is ChaCha8, seeded by the operating system.
func GenerateReceiptNumber() string {
	return identifier.FormatReceiptNumber(fmt.Sprintf("%012d", rand.Int64N(1e12)))
}
