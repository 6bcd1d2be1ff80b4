package tests

import (
	"bufio"
	"bytes"
	"io"
	"net"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"halfrope/server/internal/climbpackage/packagetest"
	"halfrope/server/internal/openapi"
)

// assertStorageUnchanged stores a climb, runs sendRequests with its owner and ETag, and checks
// that the climb and the package directory are as they were.
func assertStorageUnchanged(t *testing.T, sendRequests func(owner client, etag string)) {
	t.Helper()
	server := startServer(t)
	owner := server.registerClient()
	etag := owner.mustPutClimb(climbID, newPackage(climbID, 1), noETag)
	expectedList, expectedFiles := owner.mustListClimbs(), server.readFiles(t)

	sendRequests(owner, etag)

	assert.Equal(t, newPackage(climbID, 1), owner.getClimb(climbID).body)
	assert.Equal(t, expectedList, owner.mustListClimbs())
	assert.Equal(t, expectedFiles, server.readFiles(t))
}

func TestInvalidPackageIsRejected(t *testing.T) {
	climb := packagetest.Climb{ID: climbID, Revision: 2, SampleCount: 60}
	document, gzipped := climb.JSON(), climb.Package()
	newerDocument := bytes.Replace(document, []byte(`"formatVersion":1`), []byte(`"formatVersion":2`), 1)
	oversizedDocument := packagetest.PadJSON(climb.JSON(), 32<<20+1)

	for name, testCase := range map[string]struct {
		body           []byte
		expectedStatus int
		expectedCode   openapi.ErrorCode
	}{
		"empty body":          {nil, 422, "invalid_package"},
		"uncompressed JSON":   {document, 422, "invalid_package"},
		"truncated gzip":      {gzipped[:len(gzipped)-1], 422, "invalid_package"},
		"trailing bytes":      {append(climb.Package(), "trailing bytes"...), 422, "invalid_package"},
		"invalid JSON":        {packagetest.Compress(document[:len(document)-1]), 422, "invalid_package"},
		"newer formatVersion": {packagetest.Compress(newerDocument), 422, "unsupported_format_version"},
		"expands past 32 MiB": {packagetest.Compress(oversizedDocument), 413, "package_too_large"},
	} {
		t.Run(name, func(t *testing.T) {
			assertStorageUnchanged(t, func(owner client, etag string) {
				assertError(t, owner.putClimb(climbID, testCase.body, etag), testCase.expectedStatus, testCase.expectedCode)
				assertError(t, owner.postShare(testCase.body), testCase.expectedStatus, testCase.expectedCode)
			})
		})
	}
}

func TestMalformedCloudIDIsRejected(t *testing.T) {
	assertStorageUnchanged(t, func(owner client, etag string) {
		for _, id := range []string{"1", climbID + "0", climbID[:35] + "g", "%27%20OR%201=1", "%00"} {
			assertError(t, owner.putClimb(id, newPackage(climbID, 2), etag), 400, "invalid_request")
			assertError(t, owner.getClimb(id), 400, "invalid_request")
			assertError(t, owner.deleteClimb(id, noETag), 400, "invalid_request")
		}
	})
}

func TestPackageOfAnotherClimbIsRejected(t *testing.T) {
	assertStorageUnchanged(t, func(owner client, etag string) {
		assertError(t, owner.putClimb(climbID, newPackage(otherClimbID, 2), etag), 422, "invalid_package")
	})
}

func TestPutWithMissingOrStaleETagIsRejected(t *testing.T) {
	assertStorageUnchanged(t, func(owner client, _ string) {
		assertError(t, owner.putClimb(climbID, newPackage(climbID, 2), noETag), 412, "precondition_failed")
		assertError(t, owner.putClimb(climbID, newPackage(climbID, 2), unknownETag), 412, "precondition_failed")
	})
}

func TestMalformedIfMatchIsRejected(t *testing.T) {
	assertStorageUnchanged(t, func(owner client, etag string) {
		for _, ifMatch := range []string{"*", `""`, " ", "W/" + etag, etag + ", " + etag} {
			assertError(t, owner.putClimb(climbID, newPackage(climbID, 2), ifMatch), 400, "invalid_request")
			assertError(t, owner.deleteClimb(climbID, ifMatch), 400, "invalid_request")
		}
	})
}

func TestWrongContentTypeIsRejected(t *testing.T) {
	assertStorageUnchanged(t, func(owner client, etag string) {
		request := owner.newClimbRequest(http.MethodPut, climbID, bytes.NewReader(newPackage(climbID, 2)), etag)
		request.Header.Set("Content-Type", "application/json")

		assertError(t, owner.send(request), 415, "unsupported_media_type")
	})
}

func TestChunkedBodyOver8MiBIsRejected(t *testing.T) {
	assertStorageUnchanged(t, func(owner client, etag string) {
		request := owner.newClimbRequest(http.MethodPut, climbID, bytes.NewReader(make([]byte, 8<<20+1)), etag)
		request.ContentLength = -1

		assertError(t, owner.send(request), 413, "package_too_large")
	})
}

func TestContentLengthOver8MiBIsRejectedBeforeBodyIsSent(t *testing.T) {
	assertStorageUnchanged(t, func(owner client, etag string) {
		request := owner.newClimbRequest(http.MethodPut, climbID, bytes.NewReader(make([]byte, 8<<20+1)), etag)

		assertError(t, sendTruncatedRequest(t, request, 8<<20+1), 413, "package_too_large")
	})
}

func TestInterruptedUploadIsRejected(t *testing.T) {
	assertStorageUnchanged(t, func(owner client, etag string) {
		request := owner.newClimbRequest(http.MethodPut, climbID, bytes.NewReader(newPackage(climbID, 2)), etag)

		assertError(t, sendTruncatedRequest(t, request, 100), 400, "invalid_request")
	})
}

// sendTruncatedRequest sends all of request but its last omittedByteCount bytes, then half-closes
// the connection.
func sendTruncatedRequest(t *testing.T, request *http.Request, omittedByteCount int) response {
	t.Helper()
	var serialized bytes.Buffer
	require.NoError(t, request.Write(&serialized))
	connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", request.URL.Host)
	require.NoError(t, err)
	defer connection.Close()

	_, err = io.CopyN(connection, &serialized, int64(serialized.Len()-omittedByteCount))
	require.NoError(t, err)
	require.NoError(t, connection.(*net.TCPConn).CloseWrite())

	httpResponse, err := http.ReadResponse(bufio.NewReader(connection), request)
	require.NoError(t, err)
	received, err := readResponse(httpResponse)
	require.NoError(t, err)
	assertMatchesContract(t, request, received)
	return received
}
