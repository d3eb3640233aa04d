package tripimport_test

import (
	"encoding/csv"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"arribo/server/internal/tripimport"
)

// FuzzParse checks that any content is either refused with a message, or gives trips that survive a round trip.
func FuzzParse(f *testing.F) {
	for _, name := range sampleFileNames {
		f.Add(readSampleFile(f, name))
	}
	f.Add(editFile(",", "\t"))
	f.Fuzz(func(t *testing.T, content string) {
		if _, err := tripimport.Parse(strings.NewReader(content), ""); err != nil {
			require.NotEmpty(t, requireRefusal(t, content, "").Message)
			return
		}
		trips := parseTrips(t, content, "")
		require.Equal(t, trips, parseTrips(t, formatFile(t, trips), ""))
	})
}

func formatFile(t *testing.T, trips []tripimport.Row) string {
	t.Helper()
	records := make([][]string, len(trips))
	for index, trip := range trips {
		records[index] = []string{
			trip.CTG, trip.Plate, strings.Join(trip.TaxpayerIDs, "|"),
			trip.Product, trip.CarrierName, trip.CarrierTaxID, trip.DriverName,
		}
	}
	var body strings.Builder
	require.NoError(t, csv.NewWriter(&body).WriteAll(records))
	return headerLine + body.String()
}
