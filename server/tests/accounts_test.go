package tests

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestRepeatedRegistrationKeepsClimbs(t *testing.T) {
	owner := startServer(t).registerClient()
	owner.mustPutClimb(climbID, newPackage(climbID, 1), noETag)

	assert.Equal(t, 204, owner.putAccount().status)
	assert.Len(t, owner.mustListClimbs(), 1)
}

func TestConcurrentRegistrationsOfOneKeySucceed(t *testing.T) {
	owner := startServer(t).newClient(generateKey())

	responses := sendConcurrently(16, func(int) response { return owner.putAccount() })

	assert.Equal(t, map[int]int{204: 16}, countStatuses(responses))
}

func TestMalformedKeyCannotRegister(t *testing.T) {
	server := startServer(t)

	for _, key := range []string{"", strings.Repeat("a", 31), strings.Repeat("a", 33), strings.Repeat("A", 32)} {
		assertError(t, server.newClient(key).putAccount(), 401, "unauthorized")
	}
}

func TestProtectedRoutesRequireRegisteredKey(t *testing.T) {
	server := startServer(t)
	server.registerClient().mustPutClimb(climbID, newPackage(climbID, 1), noETag)

	for _, unregistered := range []client{server.newClient(""), server.newClient(generateKey())} {
		assertError(t, unregistered.getClimbs(), 401, "unauthorized")
		assertError(t, unregistered.getClimb(climbID), 401, "unauthorized")
		assertError(t, unregistered.putClimb(climbID, newPackage(climbID, 1), noETag), 401, "unauthorized")
		assertError(t, unregistered.deleteClimb(climbID, noETag), 401, "unauthorized")
		assertError(t, unregistered.postShare(newPackage(climbID, 1)), 401, "unauthorized")
		assertError(t, unregistered.deleteShare("0123456789AB"), 401, "unauthorized")
		assertError(t, unregistered.deleteAllShares(), 401, "unauthorized")
	}
	assert.Len(t, server.readFiles(t), 1)
}

func TestBearerSchemeIsCaseInsensitive(t *testing.T) {
	owner := startServer(t).registerClient()
	request := owner.newRequest(http.MethodGet, "/climbs", nil)
	request.Header.Set("Authorization", "bearer "+owner.key)

	assert.Equal(t, 200, owner.send(request).status)
}

func TestOtherKeyCannotReadClimb(t *testing.T) {
	server := startServer(t)
	owner, other := server.registerClient(), server.registerClient()
	owner.mustPutClimb(climbID, newPackage(climbID, 1), noETag)

	assertError(t, other.getClimb(climbID), 404, "not_found")
	assert.Empty(t, other.mustListClimbs())
}

func TestOtherKeyCannotOverwriteClimb(t *testing.T) {
	server := startServer(t)
	owner, other := server.registerClient(), server.registerClient()
	etag := owner.mustPutClimb(climbID, newPackage(climbID, 1), noETag)

	assertError(t, other.putClimb(climbID, newPackage(climbID, 2), etag), 412, "precondition_failed")
	assert.Equal(t, newPackage(climbID, 1), owner.getClimb(climbID).body)
}

func TestTwoAccountsStoreOneCloudIDSeparately(t *testing.T) {
	server := startServer(t)
	owner, other := server.registerClient(), server.registerClient()
	owner.mustPutClimb(climbID, newPackage(climbID, 1), noETag)

	etag := other.mustPutClimb(climbID, newPackage(climbID, 1), noETag)
	other.mustPutClimb(climbID, newPackage(climbID, 2), etag)

	assert.Equal(t, newPackage(climbID, 1), owner.getClimb(climbID).body)
	assert.Equal(t, newPackage(climbID, 2), other.getClimb(climbID).body)
}

func TestOtherKeyCannotDeleteClimbOrItsShares(t *testing.T) {
	server := startServer(t)
	owner, other := server.registerClient(), server.registerClient()
	etag := owner.mustPutClimb(climbID, newPackage(climbID, 1), noETag)
	code := owner.mustPostShare(newPackage(climbID, 1))

	assert.Equal(t, 204, other.deleteClimb(climbID, etag).status)

	assert.Equal(t, newPackage(climbID, 1), owner.getClimb(climbID).body)
	assert.Equal(t, newPackage(climbID, 1), owner.getShare(code).body)
}

func TestOtherKeyCannotRevokeShare(t *testing.T) {
	server := startServer(t)
	owner, other := server.registerClient(), server.registerClient()
	code := owner.mustPostShare(newPackage(climbID, 1))

	assertError(t, other.deleteShare(code), 404, "not_found")
	assert.Equal(t, newPackage(climbID, 1), owner.getShare(code).body)
}
