package config_test

import (
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/apitest"
	"arribo/server/internal/config"
)

const databaseURL = "mysql://arribo:s3cret@127.0.0.1:3306/arribo"

func loadWith(settings ...string) (config.Config, error) {
	return config.Load(append(settings, "DATABASE_URL="+databaseURL))
}

func TestLoadAppliesDefaults(t *testing.T) {
	actual, err := loadWith()

	require.NoError(t, err)
	assert.Equal(t, config.Config{
		DatabaseURL:        databaseURL,
		HTTPAddr:           ":8080",
		PushIOSTopic:       "ar.arribo.app",
		RateLimitPerMinute: 600,
	}, actual)
}

func TestLoadTreatsAnEmptySettingAsUnset(t *testing.T) {
	expected, err := loadWith()
	require.NoError(t, err)

	actual, err := loadWith("HTTP_ADDR=", "TRUSTED_PROXIES=", "RATE_LIMIT_PER_MINUTE=", "PUSH_IOS_TOPIC=")

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestLoadReadsEverySetting(t *testing.T) {
	certFile, keyFile, _ := apitest.WriteKeyPair(t)

	actual, err := loadWith(
		"HTTP_ADDR=127.0.0.1:8443",
		"TLS_CERT_FILE="+certFile,
		"TLS_KEY_FILE="+keyFile,
		"TRUSTED_PROXIES=192.0.2.0/24, ::1",
		"RATE_LIMIT_PER_MINUTE=100000000",
		"PUSH_RELAY_URL=http://127.0.0.1:8088",
		"PUSH_RELAY_TOKEN=token",
		"PUSH_IOS_TOPIC=com.example.slots",
	)

	require.NoError(t, err)
	assert.Equal(t, config.Config{
		DatabaseURL:        databaseURL,
		HTTPAddr:           "127.0.0.1:8443",
		TLSCertFile:        certFile,
		TLSKeyFile:         keyFile,
		TrustedProxies:     []netip.Prefix{netip.MustParsePrefix("192.0.2.0/24"), netip.MustParsePrefix("::1/128")},
		RateLimitPerMinute: 100_000_000,
		PushRelayURL:       "http://127.0.0.1:8088",
		PushRelayToken:     "token",
		PushIOSTopic:       "com.example.slots",
	}, actual)
}

func TestLoadRequiresDatabaseURL(t *testing.T) {
	_, err := config.Load(nil)
	assert.ErrorContains(t, err, "DATABASE_URL must be set")
}

func TestLoadIgnoresTheProcessEnvironment(t *testing.T) {
	t.Setenv("HTTP_ADDR", "invalid")
	_, err := loadWith()
	assert.NoError(t, err)
}

func TestLoadWithOptionalDatabaseAcceptsAnEmptyEnvironment(t *testing.T) {
	_, err := config.LoadWithOptionalDatabase(nil)
	assert.NoError(t, err)
}

func TestLoadNamesTheInvalidSetting(t *testing.T) {
	expectedErrors := map[string]string{
		"HTTP_ADDR=8080":                    "HTTP_ADDR must be host:port",
		"HTTP_ADDR=:65536":                  "HTTP_ADDR must be host:port",
		"TLS_CERT_FILE=cert.pem":            "TLS_CERT_FILE and TLS_KEY_FILE must be set together",
		"TRUSTED_PROXIES=localhost":         "TRUSTED_PROXIES must list IP addresses",
		"TRUSTED_PROXIES=192.0.2.0/33":      "TRUSTED_PROXIES must list IP addresses",
		"RATE_LIMIT_PER_MINUTE=0":           "RATE_LIMIT_PER_MINUTE must be a positive integer",
		"RATE_LIMIT_PER_MINUTE=1.000":       "RATE_LIMIT_PER_MINUTE must be a positive integer",
		"PUSH_RELAY_URL=localhost:8088":     "PUSH_RELAY_URL must be an http",
		"PUSH_RELAY_URL=http://localhost?a": "PUSH_RELAY_URL must be an http",
		"PUSH_RELAY_TOKEN=token":            "PUSH_RELAY_TOKEN requires PUSH_RELAY_URL",
	}
	for setting, expectedError := range expectedErrors {
		t.Run(setting, func(t *testing.T) {
			_, err := loadWith(setting)
			assert.ErrorContains(t, err, expectedError)
		})
	}
}

func TestLoadRefusesSwappedTLSFiles(t *testing.T) {
	certFile, keyFile, _ := apitest.WriteKeyPair(t)
	_, err := loadWith("TLS_CERT_FILE="+keyFile, "TLS_KEY_FILE="+certFile)
	assert.ErrorContains(t, err, "must name a PEM certificate and its key")
}

func TestLoadReportsAllInvalidSettingsAtOnce(t *testing.T) {
	_, err := config.Load([]string{"HTTP_ADDR=8080", "RATE_LIMIT_PER_MINUTE=0"})
	for _, name := range []string{"DATABASE_URL", "HTTP_ADDR", "RATE_LIMIT_PER_MINUTE"} {
		assert.ErrorContains(t, err, name)
	}
}

func TestLoadQuotesNoSecret(t *testing.T) {
	_, err := loadWith(
		"PUSH_RELAY_URL=http://relay:s3cret@localhost:port",
		"PUSH_RELAY_TOKEN=s3cret",
		"TLS_CERT_FILE=-----BEGIN CERTIFICATE-----s3cret",
		"TLS_KEY_FILE=key.pem",
	)

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "s3cret")
}
