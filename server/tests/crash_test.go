package tests

import (
	"bytes"
	"net/http"
	"slices"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"halfrope/server/internal/climbpackage/packagetest"
)

// uploadHistory is what a client knows about one climb.
type uploadHistory struct {
	climbID string
	// acknowledged is the last version that got a 200.
	acknowledged []byte
	// lastSent is a later version if its request was interrupted. It may have been committed.
	lastSent []byte
}

func TestAcknowledgedClimbsSurvive20Kills(t *testing.T) {
	store := newStorage(t)
	key := generateKey()

	var histories []*uploadHistory
	for killIndex := range 20 {
		server := startProcess(t, store)
		require.Equal(t, 204, server.newClient(key).putAccount().status)
		histories = append(histories, killDuringUploads(t, server, key, int64(5+killIndex))...)
	}

	owner := startProcess(t, store).newClient(key)
	acknowledgedCount := 0
	for _, history := range histories {
		actual := owner.getClimb(history.climbID)
		if history.acknowledged != nil {
			acknowledgedCount++
		} else if actual.status == http.StatusNotFound {
			continue
		}
		require.Equal(t, 200, actual.status, history.climbID)
		isIntact := bytes.Equal(actual.body, history.acknowledged) || bytes.Equal(actual.body, history.lastSent)
		assert.True(t, isIntact, "climb %s differs from its last upload", history.climbID)
	}
	assert.GreaterOrEqual(t, acknowledgedCount, 100)
}

// killDuringUploads runs four writers and sends SIGKILL after the given number of 200 responses.
func killDuringUploads(t *testing.T, server serverProcess, key string, responseLimit int64) []*uploadHistory {
	t.Helper()
	var responseCount atomic.Int64
	onAcknowledged := func() {
		if responseCount.Add(1) == responseLimit {
			assert.NoError(t, server.process.Kill())
		}
	}

	historiesByWriter := make([][]*uploadHistory, 4)
	var writers sync.WaitGroup
	for index := range historiesByWriter {
		writers.Go(func() { historiesByWriter[index] = uploadUntilFailure(t, server.newClient(key), onAcknowledged) })
	}
	writers.Wait()

	require.GreaterOrEqual(t, responseCount.Load(), responseLimit, "uploads failed before SIGKILL")
	require.EqualError(t, server.wait(), "signal: killed")
	return slices.Concat(historiesByWriter...)
}

// uploadUntilFailure creates climbs and replaces each one once.
func uploadUntilFailure(t *testing.T, owner client, onAcknowledged func()) []*uploadHistory {
	var histories []*uploadHistory
	for {
		history := &uploadHistory{climbID: uuid.NewString()}
		histories = append(histories, history)
		etag := noETag
		for revision := range 2 {
			history.lastSent = packagetest.Climb{ID: history.climbID, Revision: revision, SampleCount: 300}.Package()
			request := owner.newClimbRequest(http.MethodPut, history.climbID, bytes.NewReader(history.lastSent), etag)
			received, err := owner.sendUnchecked(request)
			if err != nil || !assert.Equal(t, 200, received.status) {
				return histories
			}
			assertMatchesContract(t, request, received)
			history.acknowledged, etag = history.lastSent, received.header.Get("ETag")
			onAcknowledged()
		}
	}
}
