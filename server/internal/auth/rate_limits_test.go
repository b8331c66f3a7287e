package auth

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestClientNetworkIsAnIPv4AddressOrAnIPv6Subnet(t *testing.T) {
	for clientIP, expected := range map[string]string{
		"192.0.2.1":            "192.0.2.1",
		"::ffff:192.0.2.1":     "::ffff:192.0.2.1",
		"2001:db8:1:2:3:4:5:6": "2001:db8:1:2::/64",
	} {
		assert.Equal(t, expected, getClientNetwork(clientIP))
	}
}
