package tests

import (
	"net/http"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func getStatusForForwardedAddress(server *testServer, forwardedFor string) int {
	anonymous := server.newClient("")
	request := anonymous.newRequest(http.MethodGet, "/healthz", nil)
	request.Header.Set("X-Forwarded-For", forwardedFor)
	return anonymous.send(request).status
}

func TestRequestLimitCountsUnauthorizedRequests(t *testing.T) {
	unregistered := startServer(t, "RATE_LIMIT_REQUESTS_PER_MINUTE=2").newClient(generateKey())

	assert.Equal(t, 401, unregistered.getClimbs().status)
	assert.Equal(t, 401, unregistered.getClimbs().status)
	assertError(t, unregistered.getClimbs(), 429, "rate_limited")
}

func TestRegistrationOverLimitCreatesNoAccount(t *testing.T) {
	server := startServer(t, "RATE_LIMIT_REGISTRATIONS_PER_HOUR=1")
	server.registerClient()
	unregistered := server.newClient(generateKey())

	assertError(t, unregistered.putAccount(), 429, "rate_limited")
	assertError(t, unregistered.getClimbs(), 401, "unauthorized")
}

func TestRetryAfterIsRemainderOfInterval(t *testing.T) {
	server := startServer(t, "RATE_LIMIT_REGISTRATIONS_PER_HOUR=1")
	server.registerClient()

	seconds, err := strconv.Atoi(server.newClient(generateKey()).putAccount().header.Get("Retry-After"))

	require.NoError(t, err)
	assert.InDelta(t, 3600, seconds, 60)
}

func TestRepeatedRegistrationIsNotLimited(t *testing.T) {
	owner := startServer(t, "RATE_LIMIT_REGISTRATIONS_PER_HOUR=1").registerClient()

	assert.Equal(t, 204, owner.putAccount().status)
}

func TestShareLookupLimitAppliesOnlyToLookups(t *testing.T) {
	owner := startServer(t, "RATE_LIMIT_SHARE_LOOKUPS_PER_MINUTE=1").registerClient()

	assert.Equal(t, 404, owner.getShare("0123456789AB").status)
	assertError(t, owner.getShare("0123456789AC"), 429, "rate_limited")
	assert.Equal(t, 200, owner.getClimbs().status)
}

func TestForwardedAddressIsIgnoredByDefault(t *testing.T) {
	server := startServer(t, "RATE_LIMIT_REQUESTS_PER_MINUTE=1")

	assert.Equal(t, 200, getStatusForForwardedAddress(server, "192.0.2.1"))
	assert.Equal(t, 429, getStatusForForwardedAddress(server, "192.0.2.2"))
}

func TestLimitUsesAddressThatTrustedProxyAppended(t *testing.T) {
	server := startServer(t, "RATE_LIMIT_REQUESTS_PER_MINUTE=1", "TRUSTED_PROXIES=127.0.0.1")

	assert.Equal(t, 200, getStatusForForwardedAddress(server, "192.0.2.1"))
	assert.Equal(t, 200, getStatusForForwardedAddress(server, "192.0.2.2"))
	assert.Equal(t, 429, getStatusForForwardedAddress(server, "192.0.2.3, 192.0.2.1"))
}

func TestIPv6AddressesAreLimitedByPrefix(t *testing.T) {
	server := startServer(t, "RATE_LIMIT_REQUESTS_PER_MINUTE=1", "TRUSTED_PROXIES=127.0.0.1")

	assert.Equal(t, 200, getStatusForForwardedAddress(server, "2001:db8:0:1::1"))
	assert.Equal(t, 429, getStatusForForwardedAddress(server, "2001:db8:0:1::2"))
	assert.Equal(t, 200, getStatusForForwardedAddress(server, "2001:db8:0:2::1"))
}
