package tests

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// assertExactlyOneWriterSucceeds sends 16 different versions with one ETag, through the clients
// in turn.
func assertExactlyOneWriterSucceeds(t *testing.T, etag string, clients ...client) {
	t.Helper()
	const firstRevision = 2
	responses := sendConcurrently(16, func(index int) response {
		return clients[index%len(clients)].putClimb(climbID, newPackage(climbID, firstRevision+index), etag)
	})

	require.Equal(t, map[int]int{200: 1, 412: 15}, countStatuses(responses))
	successIndex := slices.IndexFunc(responses, func(r response) bool { return r.status == http.StatusOK })
	for _, reader := range clients {
		assert.Equal(t, newPackage(climbID, firstRevision+successIndex), reader.getClimb(climbID).body)
	}
}

func TestOneOf16ConcurrentReplacementsSucceeds(t *testing.T) {
	server := startServer(t)
	owner := server.registerClient()
	etag := owner.mustPutClimb(climbID, newPackage(climbID, 1), noETag)

	assertExactlyOneWriterSucceeds(t, etag, owner)
	assert.Len(t, server.readFiles(t), 1)
}

func TestOneOf16ConcurrentCreatesSucceeds(t *testing.T) {
	assertExactlyOneWriterSucceeds(t, noETag, startServer(t).registerClient())
}

func TestConcurrentWritesOfManyAccountsDoNotDeadlock(t *testing.T) {
	server := startServer(t)
	owners := make([]client, 16)
	for index := range owners {
		owners[index] = server.registerClient()
	}

	responses := sendConcurrently(64, func(index int) response {
		owner, id := owners[index%len(owners)], uuid.NewString()
		body := newPackage(id, 1)
		assert.Equal(t, 200, owner.putClimb(id, body, noETag).status)
		assert.Equal(t, 201, owner.postShare(body).status)
		return owner.deleteClimb(id, noETag)
	})

	assert.Equal(t, map[int]int{204: 64}, countStatuses(responses))
}

func TestDownloadSucceedsWhileFileIsReplaced(t *testing.T) {
	owner := startServer(t).registerClient()
	body := newPackage(climbID, 1)
	owner.mustPutClimb(climbID, body, noETag)

	for range 10 {
		responses := sendConcurrently(64, func(index int) response {
			if index%8 == 0 {
				return owner.putClimb(climbID, body, noETag)
			}
			return owner.getClimb(climbID)
		})

		require.Equal(t, map[int]int{200: 64}, countStatuses(responses))
	}
}

// startTwoInstances returns one account's clients for two processes that share their storage.
func startTwoInstances(t *testing.T) (first, second client) {
	t.Helper()
	store := newStorage(t)
	first = startProcess(t, store).registerClient()
	return first, startProcess(t, store).newClient(first.key)
}

func TestTwoInstancesAgreeOnClimbs(t *testing.T) {
	first, second := startTwoInstances(t)

	etag := first.mustPutClimb(climbID, newPackage(climbID, 1), noETag)
	assert.Equal(t, newPackage(climbID, 1), second.getClimb(climbID).body)

	etag = second.mustPutClimb(climbID, newPackage(climbID, 2), etag)
	assert.Equal(t, newPackage(climbID, 2), first.getClimb(climbID).body)
	assert.Equal(t, first.mustListClimbs(), second.mustListClimbs())

	first.deleteClimb(climbID, etag)
	assertError(t, second.getClimb(climbID), 404, "not_found")
}

func TestTwoInstancesAgreeOnShares(t *testing.T) {
	first, second := startTwoInstances(t)

	code := first.mustPostShare(newPackage(climbID, 1))
	assert.Equal(t, newPackage(climbID, 1), second.getShare(code).body)

	second.deleteShare(code)
	assertError(t, first.getShare(code), 404, "not_found")
}

func TestOneOf16WritersSucceedsAcrossTwoInstances(t *testing.T) {
	first, second := startTwoInstances(t)
	etag := first.mustPutClimb(climbID, newPackage(climbID, 1), noETag)

	assertExactlyOneWriterSucceeds(t, etag, first, second)
}
