package tests

import (
	"crypto/sha256"
	"fmt"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"halfrope/server/internal/climbpackage/packagetest"
)

func TestPutReturnsRevisionAndHashOfJSON(t *testing.T) {
	owner := startServer(t).registerClient()
	climb := packagetest.Climb{ID: climbID, Revision: 7}

	actual := owner.putClimb(climbID, climb.Package(), noETag)

	assert.JSONEq(t, `{"cloudId": "3f2b8c1e-5d4a-4e6f-9a7b-0c1d2e3f4a5b", "revision": 7}`, string(actual.body))
	assert.Equal(t, fmt.Sprintf(`"%x"`, sha256.Sum256(climb.JSON())), actual.header.Get("ETag"))
}

func TestGetReturnsUploadedBytesAndETag(t *testing.T) {
	owner := startServer(t).registerClient()
	expected := packagetest.Climb{ID: climbID, SampleCount: 3600}.Package()
	etag := owner.mustPutClimb(climbID, expected, noETag)

	actual := owner.getClimb(climbID)

	assert.Equal(t, expected, actual.body)
	assert.Equal(t, etag, actual.header.Get("ETag"))
}

func TestCloudIDIsCaseInsensitive(t *testing.T) {
	owner := startServer(t).registerClient()
	owner.mustPutClimb(climbID, newPackage(climbID, 1), noETag)

	assert.Equal(t, newPackage(climbID, 1), owner.getClimb(strings.ToUpper(climbID)).body)
}

func TestListOfNewAccountIsEmptyArray(t *testing.T) {
	owner := startServer(t).registerClient()

	assert.JSONEq(t, `{"climbs": []}`, string(owner.getClimbs().body))
}

func TestListSummarizesLatestVersion(t *testing.T) {
	owner := startServer(t).registerClient()
	etag := owner.mustPutClimb(climbID, newPackage(climbID, 1), noETag)
	edited := packagetest.Climb{ID: climbID, Name: "Arête", Revision: 2, CreatedAt: "2026-07-04T06:15:30.250-07:00"}
	etag = owner.mustPutClimb(climbID, edited.Package(), etag)

	assert.JSONEq(t, fmt.Sprintf(`{"climbs": [{
		"cloudId": "3f2b8c1e-5d4a-4e6f-9a7b-0c1d2e3f4a5b", "name": "Arête", "revision": 2,
		"createdAt": "2026-07-04T13:15:30.25Z", "sizeBytes": %d, "etag": %q
	}]}`, len(edited.Package()), etag), string(owner.getClimbs().body))
}

func TestListIsNewestFirst(t *testing.T) {
	owner := startServer(t).registerClient()
	older := packagetest.Climb{ID: climbID, Name: "Older", CreatedAt: "2025-01-01T00:00:00Z"}
	newer := packagetest.Climb{ID: otherClimbID, Name: "Newer", CreatedAt: "2026-01-01T00:00:00Z"}
	owner.mustPutClimb(older.ID, older.Package(), noETag)
	owner.mustPutClimb(newer.ID, newer.Package(), noETag)

	actual := owner.mustListClimbs()

	require.Len(t, actual, 2)
	assert.Equal(t, []string{"Newer", "Older"}, []string{actual[0].Name, actual[1].Name})
}

func TestNameRoundTrips(t *testing.T) {
	server := startServer(t)

	for _, name := range []string{
		"Nose 🧗‍♀️ 北壁",
		`L'"Envers" \' ?; DROP TABLE climbs; --`,
		"line\nbreak, NUL \x00 and trailing space ",
		strings.Repeat("🧗", 200),
		"",
	} {
		owner := server.registerClient()
		expected := packagetest.Climb{ID: climbID, Name: name}.Package()
		owner.mustPutClimb(climbID, expected, noETag)

		assert.Equal(t, name, owner.mustListClimbs()[0].Name)
		assert.Equal(t, expected, owner.getClimb(climbID).body)
	}
}

func TestPutWithCurrentETagReplacesFile(t *testing.T) {
	server := startServer(t)
	owner := server.registerClient()
	etag := owner.mustPutClimb(climbID, newPackage(climbID, 1), noETag)

	owner.mustPutClimb(climbID, newPackage(climbID, 2), etag)

	assert.Equal(t, newPackage(climbID, 2), owner.getClimb(climbID).body)
	assert.Len(t, server.readFiles(t), 1)
}

func TestPutWithETagDoesNotRecreateDeletedClimb(t *testing.T) {
	owner := startServer(t).registerClient()
	etag := owner.mustPutClimb(climbID, newPackage(climbID, 1), noETag)
	owner.deleteClimb(climbID, etag)

	assertError(t, owner.putClimb(climbID, newPackage(climbID, 2), etag), 412, "precondition_failed")
}

func TestRepeatedPutSucceedsWhateverItsPrecondition(t *testing.T) {
	server := startServer(t)
	owner := server.registerClient()
	etag := owner.mustPutClimb(climbID, newPackage(climbID, 1), noETag)
	expectedList := owner.mustListClimbs()

	for _, ifMatch := range []string{noETag, etag, unknownETag} {
		assert.Equal(t, etag, owner.mustPutClimb(climbID, newPackage(climbID, 1), ifMatch))
	}

	assert.Equal(t, expectedList, owner.mustListClimbs())
	assert.Equal(t, newPackage(climbID, 1), owner.getClimb(climbID).body)
	assert.Len(t, server.readFiles(t), 1)
}

func TestRepeatedPutRestoresMissingFile(t *testing.T) {
	server := startServer(t)
	owner := server.registerClient()
	owner.mustPutClimb(climbID, newPackage(climbID, 1), noETag)
	for fileName := range server.readFiles(t) {
		require.NoError(t, os.Remove(filepath.Join(server.directory, fileName)))
	}
	// A 404 would tell the app that the user had deleted the climb.
	assertError(t, owner.getClimb(climbID), 500, "internal_error")

	owner.mustPutClimb(climbID, newPackage(climbID, 1), noETag)

	assert.Equal(t, newPackage(climbID, 1), owner.getClimb(climbID).body)
}

func TestDeleteRemovesOnlyThatClimbAndItsFile(t *testing.T) {
	server := startServer(t)
	owner := server.registerClient()
	owner.mustPutClimb(climbID, newPackage(climbID, 1), noETag)
	owner.mustPutClimb(otherClimbID, newPackage(otherClimbID, 1), noETag)

	assert.Equal(t, 204, owner.deleteClimb(climbID, noETag).status)

	assertError(t, owner.getClimb(climbID), 404, "not_found")
	assert.Equal(t, 200, owner.getClimb(otherClimbID).status)
	assert.Len(t, server.readFiles(t), 1)
}

func TestDeleteOfAbsentClimbSucceeds(t *testing.T) {
	owner := startServer(t).registerClient()

	assert.Equal(t, 204, owner.deleteClimb(climbID, unknownETag).status)
}

func TestDeleteWithStaleETagKeepsClimbAndShares(t *testing.T) {
	owner := startServer(t).registerClient()
	staleETag := owner.mustPutClimb(climbID, newPackage(climbID, 1), noETag)
	owner.mustPutClimb(climbID, newPackage(climbID, 2), staleETag)
	code := owner.mustPostShare(newPackage(climbID, 2))

	assertError(t, owner.deleteClimb(climbID, staleETag), 412, "precondition_failed")

	assert.Equal(t, newPackage(climbID, 2), owner.getClimb(climbID).body)
	assert.Equal(t, 200, owner.getShare(code).status)
}
