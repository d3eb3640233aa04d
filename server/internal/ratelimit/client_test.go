package ratelimit

import (
	"net/http"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestIdentifyClient(t *testing.T) {
	const proxy = "192.0.2.1:4000"
	trustedProxies := []netip.Prefix{netip.MustParsePrefix("192.0.2.0/24")}
	testCases := []struct {
		name         string
		remoteAddr   string
		forwardedFor []string
		expected     string
	}{
		{"uses an IPv4 peer", "203.0.113.7:4000", nil, "203.0.113.7"},
		{"uses the /64 of an IPv6 peer", "[2001:db8:1:2:3:4:5:6]:4000", nil, "2001:db8:1:2::"},
		{"treats an IPv4-mapped address as IPv4", "[::ffff:203.0.113.7]:4000", nil, "203.0.113.7"},
		{"ignores the header of an untrusted peer", "203.0.113.7:4000", []string{"198.51.100.1"}, "203.0.113.7"},
		{"honours the header of a trusted proxy", proxy, []string{"203.0.113.7"}, "203.0.113.7"},
		{"ignores entries that the client wrote", proxy, []string{"198.51.100.1, 203.0.113.7"}, "203.0.113.7"},
		{"follows a chain of trusted proxies", proxy, []string{"203.0.113.7, 192.0.2.2"}, "203.0.113.7"},
		{"reads the last header line first", proxy, []string{"198.51.100.1", "203.0.113.7"}, "203.0.113.7"},
		{"accepts a forwarded port", proxy, []string{"[2001:db8::1]:4000"}, "2001:db8::"},
		{"stops at a malformed entry", proxy, []string{"198.51.100.1, unknown"}, "192.0.2.1"},
		{"uses a proxy that sends no header", proxy, nil, "192.0.2.1"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			request := &http.Request{
				RemoteAddr: testCase.remoteAddr,
				Header:     http.Header{"X-Forwarded-For": testCase.forwardedFor},
			}
			assert.Equal(t, testCase.expected, IdentifyClient(request, trustedProxies).address.String())
		})
	}
}
