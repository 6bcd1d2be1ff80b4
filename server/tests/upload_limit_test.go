package tests

import (
	"bytes"
	"io"
	"net/http"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// startUpload returns once the server has created the first file in directory. The request's body
// stays open until finishUpload is called.
func startUpload(t *testing.T, owner client, directory string) (finishUpload func() response) {
	t.Helper()
	bodyReader, bodyWriter := io.Pipe()
	result := make(chan response, 1)
	go func() { result <- owner.send(owner.newClimbRequest(http.MethodPut, climbID, bodyReader, noETag)) }()
	require.Eventually(t, func() bool { return hasFiles(directory) }, pollTimeout, pollInterval)

	return func() response {
		_, err := bodyWriter.Write(newPackage(climbID, 1))
		require.NoError(t, err)
		require.NoError(t, bodyWriter.Close())
		return <-result
	}
}

func hasFiles(directory string) bool {
	entries, _ := os.ReadDir(directory)
	return len(entries) > 0
}

func TestUploadOverTotalLimitCreatesNoFile(t *testing.T) {
	server := startServer(t, "MAX_CONCURRENT_UPLOADS=1")
	other := server.registerClient()
	finishUpload := startUpload(t, server.registerClient(), server.directory)
	defer finishUpload()

	assertError(t, other.putClimb(climbID, newPackage(climbID, 1), noETag), 503, "unavailable")
	assertError(t, other.postShare(newPackage(climbID, 1)), 503, "unavailable")
	assert.Len(t, server.readFiles(t), 1)
}

func TestUploadOverAddressLimitIsRateLimited(t *testing.T) {
	server := startServer(t, "MAX_CONCURRENT_UPLOADS_PER_ADDRESS=1")
	owner := server.registerClient()
	finishUpload := startUpload(t, owner, server.directory)
	defer finishUpload()

	assertError(t, owner.postShare(newPackage(climbID, 1)), 429, "rate_limited")
}

func TestAddressAtUploadLimitDoesNotBlockOtherAddress(t *testing.T) {
	server := startServer(t, "MAX_CONCURRENT_UPLOADS_PER_ADDRESS=1", "TRUSTED_PROXIES=127.0.0.1")
	owner := server.registerClient()
	finishUpload := startUpload(t, owner, server.directory)
	defer finishUpload()
	request := owner.newRequest(http.MethodPost, "/shares", bytes.NewReader(newPackage(climbID, 1)))
	request.Header.Set("X-Forwarded-For", "192.0.2.1")

	assert.Equal(t, 201, owner.send(request).status)
}

func TestUploadLimitDoesNotBlockReads(t *testing.T) {
	server := startServer(t, "MAX_CONCURRENT_UPLOADS=1")
	owner := server.registerClient()
	finishUpload := startUpload(t, owner, server.directory)
	defer finishUpload()

	assert.Equal(t, 200, owner.getClimbs().status)
}

func TestCompletedUploadsDoNotCountTowardLimits(t *testing.T) {
	owner := startServer(t, "MAX_CONCURRENT_UPLOADS=1", "MAX_CONCURRENT_UPLOADS_PER_ADDRESS=1").registerClient()
	require.Equal(t, 422, owner.postShare([]byte("invalid")).status)
	owner.mustPostShare(newPackage(climbID, 1))

	assert.Equal(t, 201, owner.postShare(newPackage(climbID, 1)).status)
}
