package tests

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"halfrope/server/internal/climbpackage/packagetest"
)

func TestClimbQuotaHoldsUnderConcurrentCreates(t *testing.T) {
	server := startServer(t, "MAX_CLIMBS_PER_ACCOUNT=3")
	owner := server.registerClient()

	responses := sendConcurrently(16, func(int) response {
		id := uuid.NewString()
		return owner.putClimb(id, newPackage(id, 1), noETag)
	})

	assert.Equal(t, map[int]int{200: 3, 409: 13}, countStatuses(responses))
	assert.Len(t, server.readFiles(t), 3)
}

func TestAccountAtClimbQuotaCanReplaceClimb(t *testing.T) {
	owner := startServer(t, "MAX_CLIMBS_PER_ACCOUNT=1").registerClient()
	etag := owner.mustPutClimb(climbID, newPackage(climbID, 1), noETag)

	assert.Equal(t, 200, owner.putClimb(climbID, newPackage(climbID, 2), etag).status)
}

func TestQuotaIgnoresOtherAccounts(t *testing.T) {
	server := startServer(t, "MAX_CLIMBS_PER_ACCOUNT=1", "MAX_SHARES_PER_ACCOUNT=1")
	owner, other := server.registerClient(), server.registerClient()
	other.mustPutClimb(climbID, newPackage(climbID, 1), noETag)
	other.mustPostShare(newPackage(climbID, 1))

	assert.Equal(t, 200, owner.putClimb(otherClimbID, newPackage(otherClimbID, 1), noETag).status)
	assert.Equal(t, 201, owner.postShare(newPackage(otherClimbID, 1)).status)
}

func TestShareOverQuotaIsRejected(t *testing.T) {
	owner := startServer(t, "MAX_SHARES_PER_ACCOUNT=1").registerClient()
	owner.mustPostShare(newPackage(climbID, 1))

	assertError(t, owner.postShare(newPackage(climbID, 1)), 409, "quota_exceeded")
}

func TestShareQuotaIgnoresExpiredShares(t *testing.T) {
	server := startServer(t, "MAX_SHARES_PER_ACCOUNT=1")
	owner := server.registerClient()
	owner.mustPostShare(newPackage(climbID, 1))

	server.clock.Advance(shareLifetime)

	assert.Equal(t, 201, owner.postShare(newPackage(climbID, 1)).status)
}

func TestByteQuotaCoversClimbsAndShares(t *testing.T) {
	body := newPackage(climbID, 1)
	owner := startServer(t, fmt.Sprint("MAX_BYTES_PER_ACCOUNT=", 2*len(body))).registerClient()
	etag := owner.mustPutClimb(climbID, body, noETag)
	owner.mustPostShare(body)
	largerBody := packagetest.Climb{ID: climbID, SampleCount: 70}.Package()

	assertError(t, owner.putClimb(otherClimbID, newPackage(otherClimbID, 1), noETag), 409, "quota_exceeded")
	assertError(t, owner.putClimb(climbID, largerBody, etag), 409, "quota_exceeded")
	assertError(t, owner.postShare(body), 409, "quota_exceeded")
}

func TestAccountOverLoweredByteQuotaCanShrinkClimb(t *testing.T) {
	server := startServer(t)
	owner := server.registerClient()
	etag := owner.mustPutClimb(climbID, newPackage(climbID, 1), noETag)
	owner = startServerOnStorage(t, server.storage, "MAX_BYTES_PER_ACCOUNT=1").newClient(owner.key)

	actual := owner.putClimb(climbID, packagetest.Climb{ID: climbID, SampleCount: 10}.Package(), etag)

	assert.Equal(t, 200, actual.status)
}

func TestUploadIsRefusedWhenDiskIsLow(t *testing.T) {
	server := startServer(t, "MIN_FREE_DISK_BYTES=9000000000000000000")
	owner := server.registerClient()

	assertError(t, owner.putClimb(climbID, newPackage(climbID, 1), noETag), 507, "insufficient_storage")
	assertError(t, owner.postShare(newPackage(climbID, 1)), 507, "insufficient_storage")
	assert.Empty(t, server.readFiles(t))
}
