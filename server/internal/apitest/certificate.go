package apitest

import (
	"crypto/x509"
	"encoding/pem"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"
)

// WriteKeyPair writes the loopback certificate of net/http/httptest and its key, and returns a client that trusts it.
func WriteKeyPair(t testing.TB) (certFile, keyFile string, client *http.Client) {
	t.Helper()
	source := httptest.NewTLSServer(nil)
	defer source.Close()
	key, err := x509.MarshalPKCS8PrivateKey(source.TLS.Certificates[0].PrivateKey)
	require.NoError(t, err)
	return writePEMFile(t, "CERTIFICATE", source.Certificate().Raw), writePEMFile(t, "PRIVATE KEY", key), source.Client()
}

func writePEMFile(t testing.TB, blockType string, content []byte) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "file.pem")
	require.NoError(t, os.WriteFile(path, pem.EncodeToMemory(&pem.Block{Type: blockType, Bytes: content}), 0o600))
	return path
}
