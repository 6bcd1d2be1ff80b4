package tests

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"halfrope/server/internal/openapi"
)

const shareLifetime = 30 * 24 * time.Hour

func TestShareIsReadableWithoutKeyOrSavedClimb(t *testing.T) {
	server := startServer(t)
	owner := server.registerClient()

	code := owner.mustPostShare(newPackage(climbID, 1))

	assert.Equal(t, newPackage(climbID, 1), server.newClient("").getShare(code).body)
	assert.Empty(t, owner.mustListClimbs())
}

func TestShareIsUnaffectedByLaterSave(t *testing.T) {
	owner := startServer(t).registerClient()
	etag := owner.mustPutClimb(climbID, newPackage(climbID, 1), noETag)
	code := owner.mustPostShare(newPackage(climbID, 1))

	owner.mustPutClimb(climbID, newPackage(climbID, 2), etag)

	assert.Equal(t, newPackage(climbID, 1), owner.getShare(code).body)
}

func TestShareExpiresAfter30Days(t *testing.T) {
	server := startServer(t)
	owner := server.registerClient()

	share := decodeBody[openapi.Share](t, owner.postShare(newPackage(climbID, 1)), 201)
	assert.Equal(t, "2020-01-31T00:00:00Z", share.ExpiresAt.Format(time.RFC3339))

	server.clock.Advance(shareLifetime - time.Second)
	assert.Equal(t, 200, owner.getShare(share.Code).status)

	server.clock.Advance(time.Second)
	assertError(t, owner.getShare(share.Code), 404, "not_found")
}

func TestUnknownOrMalformedShareCodeIsNotFound(t *testing.T) {
	owner := startServer(t).registerClient()
	code := owner.mustPostShare(newPackage(climbID, 1))

	for _, unknownCode := range []string{"0123456789AB", code[:11], code + "%20", "%25", "%F0%9F%A7%97", "%FF"} {
		assertError(t, owner.getShare(unknownCode), 404, "not_found")
		assertError(t, owner.deleteShare(unknownCode), 404, "not_found")
	}
}

func TestRevokeRemovesOnlyThatShareAndItsFile(t *testing.T) {
	server := startServer(t)
	owner := server.registerClient()
	revokedCode := owner.mustPostShare(newPackage(climbID, 1))
	otherCode := owner.mustPostShare(newPackage(climbID, 1))

	assert.Equal(t, 204, owner.deleteShare(revokedCode).status)

	assertError(t, owner.getShare(revokedCode), 404, "not_found")
	assert.Equal(t, 200, owner.getShare(otherCode).status)
	assert.Len(t, server.readFiles(t), 1)
}

func TestRevokeAllRemovesEachShareAndItsFile(t *testing.T) {
	server := startServer(t)
	owner := server.registerClient()
	firstCode := owner.mustPostShare(newPackage(climbID, 1))
	secondCode := owner.mustPostShare(newPackage(otherClimbID, 1))

	assert.Equal(t, 204, owner.deleteAllShares().status)

	assertError(t, owner.getShare(firstCode), 404, "not_found")
	assertError(t, owner.getShare(secondCode), 404, "not_found")
	assert.Empty(t, server.readFiles(t))
}

func TestRevokeAllKeepsSavedClimbs(t *testing.T) {
	owner := startServer(t).registerClient()
	owner.mustPutClimb(climbID, newPackage(climbID, 1), noETag)
	owner.mustPostShare(newPackage(climbID, 1))

	owner.deleteAllShares()

	assert.Equal(t, newPackage(climbID, 1), owner.getClimb(climbID).body)
}

func TestRevokeAllKeepsSharesOfOtherAccounts(t *testing.T) {
	server := startServer(t)
	owner := server.registerClient()
	code := owner.mustPostShare(newPackage(climbID, 1))

	assert.Equal(t, 204, server.registerClient().deleteAllShares().status)

	assert.Equal(t, 200, owner.getShare(code).status)
}

func TestDeleteClimbRevokesOnlyItsShares(t *testing.T) {
	server := startServer(t)
	owner := server.registerClient()
	owner.mustPutClimb(climbID, newPackage(climbID, 1), noETag)
	revokedCode := owner.mustPostShare(newPackage(climbID, 1))
	otherCode := owner.mustPostShare(newPackage(otherClimbID, 1))

	owner.deleteClimb(climbID, noETag)

	assertError(t, owner.getShare(revokedCode), 404, "not_found")
	assert.Equal(t, 200, owner.getShare(otherCode).status)
	assert.Len(t, server.readFiles(t), 1)
}

func TestDeleteOfUnsavedClimbRevokesItsShares(t *testing.T) {
	owner := startServer(t).registerClient()
	code := owner.mustPostShare(newPackage(climbID, 1))

	owner.deleteClimb(climbID, noETag)

	assertError(t, owner.getShare(code), 404, "not_found")
}
