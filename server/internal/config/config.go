// Package config reads the server's settings from the environment and validates them.
package config

import (
	"crypto/tls"
	"errors"
	"fmt"
	"net"
	"net/netip"
	"net/url"
	"strconv"
	"strings"

	"github.com/caarlos0/env/v11"
)

// Config holds the validated settings. DatabaseURL and PushRelayToken are secrets.
type Config struct {
	DatabaseURL    string `env:"DATABASE_URL"`
	HTTPAddr       string `env:"HTTP_ADDR" envDefault:":8080"`
	TLSCertFile    string `env:"TLS_CERT_FILE"`
	TLSKeyFile     string `env:"TLS_KEY_FILE"`
	PushRelayURL   string `env:"PUSH_RELAY_URL"`
	PushRelayToken string `env:"PUSH_RELAY_TOKEN"`
	PushIOSTopic   string `env:"PUSH_IOS_TOPIC" envDefault:"ar.arribo.app"`

	TrustedProxies     []netip.Prefix `env:"-"`
	RateLimitPerMinute int            `env:"-"`
}

// rawConfig reads the typed settings as text, because env's parse errors name the Go field instead of the variable.
type rawConfig struct {
	Config             Config
	TrustedProxies     []string `env:"TRUSTED_PROXIES"`
	RateLimitPerMinute string   `env:"RATE_LIMIT_PER_MINUTE" envDefault:"600"`
}

// Load reads the settings from environ, which has the form of os.Environ. The error names each invalid setting and
// quotes no secret.
func Load(environ []string) (Config, error) {
	config, err := LoadWithOptionalDatabase(environ)
	if config.DatabaseURL == "" {
		err = errors.Join(errors.New("DATABASE_URL must be set, as mysql://user:password@host:port/name"), err)
	}
	return config, err
}

// LoadWithOptionalDatabase is Load for a program that can run without DATABASE_URL.
func LoadWithOptionalDatabase(environ []string) (Config, error) {
	raw, err := env.ParseAsWithOptions[rawConfig](env.Options{Environment: env.ToMap(environ)})
	if err != nil {
		return Config{}, fmt.Errorf("read settings: %w", err)
	}
	config := raw.Config
	var proxiesErr, rateLimitErr error
	config.TrustedProxies, proxiesErr = parseTrustedProxies(raw.TrustedProxies)
	config.RateLimitPerMinute, rateLimitErr = parseRateLimit(raw.RateLimitPerMinute)
	return config, errors.Join(
		validateHTTPAddr(config.HTTPAddr),
		validateTLSFiles(config.TLSCertFile, config.TLSKeyFile),
		proxiesErr,
		rateLimitErr,
		validatePushRelay(config.PushRelayURL, config.PushRelayToken),
	)
}

func parseTrustedProxies(entries []string) ([]netip.Prefix, error) {
	var prefixes []netip.Prefix
	for _, entry := range entries {
		prefix, err := parseAddressOrPrefix(strings.TrimSpace(entry))
		if err != nil {
			return nil, fmt.Errorf("TRUSTED_PROXIES must list IP addresses or CIDR ranges between commas, got %q", entry)
		}
		prefixes = append(prefixes, prefix)
	}
	return prefixes, nil
}

func parseAddressOrPrefix(text string) (netip.Prefix, error) {
	if strings.Contains(text, "/") {
		return netip.ParsePrefix(text)
	}
	address, err := netip.ParseAddr(text)
	return netip.PrefixFrom(address, address.BitLen()), err
}

func parseRateLimit(text string) (int, error) {
	limit, err := strconv.Atoi(text)
	if err != nil || limit < 1 {
		return 0, fmt.Errorf("RATE_LIMIT_PER_MINUTE must be a positive integer, got %q", text)
	}
	return limit, nil
}

func validateHTTPAddr(address string) error {
	_, port, splitErr := net.SplitHostPort(address)
	_, portErr := strconv.ParseUint(port, 10, 16)
	if splitErr != nil || portErr != nil {
		return fmt.Errorf("HTTP_ADDR must be host:port or :port, got %q", address)
	}
	return nil
}

func validateTLSFiles(certFile, keyFile string) error {
	switch {
	case certFile == "" && keyFile == "":
		return nil
	case certFile == "" || keyFile == "":
		return errors.New("TLS_CERT_FILE and TLS_KEY_FILE must be set together")
	case strings.Contains(certFile+keyFile, "-----BEGIN"):
		// The error of a failed open would quote the private key as a file name.
		return errors.New("TLS_CERT_FILE and TLS_KEY_FILE must be file paths, got PEM text")
	}
	if _, err := tls.LoadX509KeyPair(certFile, keyFile); err != nil {
		return fmt.Errorf("TLS_CERT_FILE and TLS_KEY_FILE must name a PEM certificate and its key: %w", err)
	}
	return nil
}

func validatePushRelay(relayURL, token string) error {
	if relayURL == "" {
		if token != "" {
			return errors.New("PUSH_RELAY_TOKEN requires PUSH_RELAY_URL")
		}
		return nil
	}
	// The URL may hold a password, so neither it nor the parse error is quoted.
	parsed, err := url.Parse(relayURL)
	isHTTP := err == nil && (parsed.Scheme == "http" || parsed.Scheme == "https") && parsed.Host != ""
	if !isHTTP || strings.ContainsAny(relayURL, "?#") {
		return errors.New("PUSH_RELAY_URL must be an http:// or https:// URL without a query or fragment")
	}
	return nil
}
