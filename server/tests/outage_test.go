package tests

import (
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestRequestsFailWhileDatabaseIsDownAndRecoverWithoutRestart(t *testing.T) {
	server, proxy := startServerBehindProxy(t)
	owner := server.registerClient()
	etag := owner.mustPutClimb(climbID, newPackage(climbID, 1), noETag)
	code := owner.mustPostShare(newPackage(climbID, 1))

	proxy.setFault(faultDisconnect)
	for _, actual := range []response{
		owner.getHealth(),
		owner.putAccount(),
		owner.getClimbs(),
		owner.getClimb(climbID),
		owner.putClimb(climbID, newPackage(climbID, 2), etag),
		owner.deleteClimb(climbID, etag),
		owner.postShare(newPackage(climbID, 1)),
		owner.getShare(code),
		owner.deleteShare(code),
		owner.deleteAllShares(),
	} {
		assertError(t, actual, 503, "unavailable")
	}

	proxy.setFault(faultNone)
	assert.Equal(t, 200, owner.getHealth().status)
	assert.Equal(t, newPackage(climbID, 1), owner.getClimb(climbID).body)
	assert.Equal(t, 200, owner.putClimb(climbID, newPackage(climbID, 2), etag).status)
}

func TestRequestsTimeOutWhileDatabaseIsUnresponsive(t *testing.T) {
	server, proxy := startServerBehindProxy(t, "DATABASE_TIMEOUT=2s")
	owner := server.registerClient()

	proxy.setFault(faultDropPackets)
	responses := sendConcurrently(32, func(int) response { return owner.getClimbs() })

	assert.Equal(t, map[int]int{503: 32}, countStatuses(responses))
}

func TestAmbiguousCommitKeepsBothFiles(t *testing.T) {
	server, proxy := startServerBehindProxy(t)
	owner := server.registerClient()
	etag := owner.mustPutClimb(climbID, newPackage(climbID, 1), noETag)

	proxy.setFault(faultDropCommitResponse)
	assertError(t, owner.putClimb(climbID, newPackage(climbID, 2), etag), 503, "unavailable")

	assert.Len(t, server.readFiles(t), 2)
	assert.Equal(t, newPackage(climbID, 2), owner.getClimb(climbID).body)
}

func TestHealthCheckFailsWithoutPackageDirectory(t *testing.T) {
	server := startServer(t)
	require.NoError(t, os.Remove(server.directory))

	assertError(t, server.newClient("").getHealth(), 503, "unavailable")
}

func TestInternalErrorTextReachesLogAndNotClient(t *testing.T) {
	server := startServer(t)
	owner := server.registerClient()
	executeSQL(t, server.dsn, "DROP TABLE climbs")

	actual := owner.getClimbs()

	assert.JSONEq(t, `{"code": "internal_error", "message": "Internal Server Error"}`, string(actual.body))
	assert.Regexp(t, `"level":"ERROR".*list climbs: Error 1146`, server.stop())
}
