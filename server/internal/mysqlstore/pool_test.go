package mysqlstore_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/mysqlstore"
)

func TestParseURLDecodesEachPart(t *testing.T) {
	parsed, err := mysqlstore.ParseURL("mysql://arribo:p%40ss%2F%3Aword@127.0.0.1/slots?tls=true")

	require.NoError(t, err)
	assert.Equal(t,
		[]string{"arribo", "p@ss/:word", "127.0.0.1:3306", "slots", "true"},
		[]string{parsed.User, parsed.Passwd, parsed.Addr, parsed.DBName, parsed.TLSConfig})
}

func TestParseURLRefusesAMalformedURLWithoutQuotingIt(t *testing.T) {
	for _, databaseURL := range []string{
		"postgres://root:secret@127.0.0.1/arribo",
		"root:secret@tcp(127.0.0.1:3306)/arribo",
		"mysql://root:123/secret@127.0.0.1/arribo",
		"mysql://root:123#secret@127.0.0.1/arribo",
		"mysql://root:%secret@127.0.0.1/arribo",
	} {
		_, err := mysqlstore.ParseURL(databaseURL)

		require.ErrorContains(t, err, "DATABASE_URL must have the form", databaseURL)
		assert.NotContains(t, err.Error(), "secret")
	}
}
