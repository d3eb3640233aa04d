package ratelimit

import (
	"net"
	"net/http"
	"net/netip"
	"slices"
	"strings"
)

// A subscriber receives a whole /64 and can use any address in it.
const ipv6ClientPrefixLength = 64

// Client is the unit that limits apply to: an IPv4 address or an IPv6 /64.
type Client struct {
	address netip.Addr
}

// IdentifyClient returns the sender of request. It reads X-Forwarded-For from right to left for as long as the hop that
// wrote an entry is in trustedProxies, since a client can put anything further left.
func IdentifyClient(request *http.Request, trustedProxies []netip.Prefix) Client {
	address := parseHop(request.RemoteAddr)
	hops := strings.Split(strings.Join(request.Header.Values("X-Forwarded-For"), ","), ",")
	for _, hop := range slices.Backward(hops) {
		if !isTrusted(address, trustedProxies) {
			break
		}
		forwardedAddress := parseHop(hop)
		if !forwardedAddress.IsValid() {
			break
		}
		address = forwardedAddress
	}
	if address.Is6() {
		address = netip.PrefixFrom(address, ipv6ClientPrefixLength).Masked().Addr()
	}
	return Client{address: address}
}

// parseHop parses an address with an optional port. It returns the invalid zero Addr for anything else.
func parseHop(hop string) netip.Addr {
	hop = strings.TrimSpace(hop)
	if host, _, err := net.SplitHostPort(hop); err == nil {
		hop = host
	}
	address, err := netip.ParseAddr(hop)
	if err != nil {
		return netip.Addr{}
	}
	return address.Unmap().WithZone("")
}

func isTrusted(address netip.Addr, trustedProxies []netip.Prefix) bool {
	return slices.ContainsFunc(trustedProxies, func(prefix netip.Prefix) bool { return prefix.Contains(address) })
}
