package tests

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const allowedOrigin = "https://preview.example"

// sendOutsideContract sends a request for which openapi.yaml has no response.
func sendOutsideContract(t *testing.T, sender client, method, path, origin string) response {
	t.Helper()
	request := sender.newRequest(method, path, nil)
	request.Header.Set("Origin", origin)
	received, err := sender.sendUnchecked(request)
	require.NoError(t, err)
	return received
}

func TestUnmatchedRequestGetsJSONError(t *testing.T) {
	anonymous := startServer(t).newClient("")

	assertError(t, sendOutsideContract(t, anonymous, http.MethodGet, "/climbs/a/b", ""), 404, "not_found")
	assertError(t, sendOutsideContract(t, anonymous, http.MethodPost, "/climbs", ""), 405, "method_not_allowed")
}

func TestShareIsNotCacheable(t *testing.T) {
	owner := startServer(t).registerClient()
	code := owner.mustPostShare(newPackage(climbID, 1))

	assert.Equal(t, "no-store", owner.getShare(code).header.Get("Cache-Control"))
}

func TestCORSIsOffByDefault(t *testing.T) {
	anonymous := startServer(t).newClient("")

	actual := sendOutsideContract(t, anonymous, http.MethodOptions, "/climbs", allowedOrigin)

	assert.Empty(t, actual.header.Get("Access-Control-Allow-Origin"))
}

func TestPreflightAllowsOnlyConfiguredOrigin(t *testing.T) {
	anonymous := startServer(t, "CORS_ALLOWED_ORIGINS="+allowedOrigin).newClient("")

	allowed := sendOutsideContract(t, anonymous, http.MethodOptions, "/climbs/"+climbID, allowedOrigin)
	refused := sendOutsideContract(t, anonymous, http.MethodOptions, "/climbs/"+climbID, "https://other.example")

	assert.Equal(t, 204, allowed.status)
	assert.Equal(t, allowedOrigin, allowed.header.Get("Access-Control-Allow-Origin"))
	assert.Equal(t, "Authorization,Content-Type,If-Match", allowed.header.Get("Access-Control-Allow-Headers"))
	assert.Equal(t, 403, refused.status)
}

func TestCORSExposesETagAndRetryAfter(t *testing.T) {
	anonymous := startServer(t, "CORS_ALLOWED_ORIGINS="+allowedOrigin).newClient("")
	request := anonymous.newRequest(http.MethodGet, "/climbs", nil)
	request.Header.Set("Origin", allowedOrigin)

	assert.Equal(t, "Etag,Retry-After", anonymous.send(request).header.Get("Access-Control-Expose-Headers"))
}

func TestLogContainsNoKeyOrShareCode(t *testing.T) {
	server, proxy := startServerBehindProxy(t, "RATE_LIMIT_SHARE_LOOKUPS_PER_MINUTE=2")
	owner, unregistered := server.registerClient(), server.newClient(generateKey())
	code := owner.mustPostShare(newPackage(climbID, 1))

	assert.Equal(t, 200, owner.getShare(code).status)
	assert.Equal(t, 401, unregistered.deleteShare(code).status)
	assert.Equal(t, 401, server.newClient(owner.key+"0").getClimbs().status)
	assert.Equal(t, 400, owner.getClimb(code).status)
	assert.Equal(t, 400, owner.deleteClimb(climbID, owner.key).status)
	assert.Equal(t, 404, sendOutsideContract(t, owner, http.MethodGet, "/shares/"+code+"/?key="+owner.key, "").status)
	assert.Equal(t, 405, sendOutsideContract(t, owner, http.MethodPut, "/shares/"+code, "").status)
	assert.Equal(t, 204, owner.deleteShare(code).status)
	proxy.setFault(faultDisconnect)
	assert.Equal(t, 503, owner.deleteShare(code).status)
	assert.Equal(t, 503, owner.getShare(code).status)
	assert.Equal(t, 429, owner.getShare(code).status)

	log := server.stop()
	assert.Contains(t, log, `"route":"GET /shares/:code","status":200`)
	assert.NotContains(t, log, code)
	assert.NotContains(t, log, owner.key)
	assert.NotContains(t, log, unregistered.key)
}
