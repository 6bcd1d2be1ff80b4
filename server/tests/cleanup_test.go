package tests

import (
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const orphanFileName = "0a1b2c3d-0000-4000-8000-000000000000.json.gz"

func writeFile(t *testing.T, server *testServer, fileName string) {
	t.Helper()
	require.NoError(t, os.WriteFile(filepath.Join(server.directory, fileName), []byte("content"), 0o600))
}

// ageFiles dates every file one second after the fake clock's time, then advances the clock
// until the files have the given age.
func ageFiles(t *testing.T, server *testServer, age time.Duration) {
	t.Helper()
	server.clock.Advance(time.Second)
	for fileName := range server.readFiles(t) {
		require.NoError(t, os.Chtimes(filepath.Join(server.directory, fileName), time.Time{}, server.clock.Now()))
	}
	server.clock.Advance(age)
}

func TestCleanupRemovesOrphanAndKeepsReferencedFiles(t *testing.T) {
	server := startServer(t)
	owner := server.registerClient()
	owner.mustPutClimb(climbID, newPackage(climbID, 1), noETag)
	owner.mustPostShare(newPackage(climbID, 1))
	expected := server.readFiles(t)
	writeFile(t, server, orphanFileName)
	ageFiles(t, server, 61*time.Minute)

	server.app.RunCleanup(t.Context())

	assert.Equal(t, expected, server.readFiles(t))
}

func TestCleanupRemovesMoreOrphansThanOneBatch(t *testing.T) {
	server := startServer(t)
	server.registerClient()
	for range 1200 {
		writeFile(t, server, uuid.NewString()+".json.gz")
	}
	ageFiles(t, server, 61*time.Minute)

	server.app.RunCleanup(t.Context())

	assert.Empty(t, server.readFiles(t))
}

func TestCleanupKeepsOrphanYoungerThanOneHour(t *testing.T) {
	server := startServer(t)
	server.registerClient()
	writeFile(t, server, orphanFileName)
	ageFiles(t, server, 59*time.Minute)

	server.app.RunCleanup(t.Context())

	assert.Len(t, server.readFiles(t), 1)
}

func TestCleanupKeepsFilesThatServerDidNotCreate(t *testing.T) {
	server := startServer(t)
	server.registerClient()
	writeFile(t, server, "backup.json.gz")
	ageFiles(t, server, 61*time.Minute)

	server.app.RunCleanup(t.Context())

	assert.Len(t, server.readFiles(t), 1)
}

func TestCleanupKeepsFilesWhileAccountsTableIsEmpty(t *testing.T) {
	server := startServer(t)
	writeFile(t, server, orphanFileName)
	ageFiles(t, server, 61*time.Minute)

	server.app.RunCleanup(t.Context())

	assert.Len(t, server.readFiles(t), 1)
}

func TestCleanupKeepsFilesThatPredateFirstAccount(t *testing.T) {
	server := startServer(t)
	writeFile(t, server, orphanFileName)
	ageFiles(t, server, 61*time.Minute)
	server.registerClient()

	server.app.RunCleanup(t.Context())

	assert.Len(t, server.readFiles(t), 1)
}

func TestCleanupKeepsFilesAfterQueryError(t *testing.T) {
	server := startServer(t)
	server.registerClient().mustPutClimb(climbID, newPackage(climbID, 1), noETag)
	ageFiles(t, server, 61*time.Minute)
	executeSQL(t, server.dsn, "RENAME TABLE climbs TO renamed_climbs")

	server.app.RunCleanup(t.Context())

	assert.Len(t, server.readFiles(t), 1)
	assert.Contains(t, server.stop(), `"level":"ERROR","msg":"cleanup failed"`)
}

func TestCleanupRemovesOnlyExpiredShares(t *testing.T) {
	server := startServer(t)
	owner := server.registerClient()
	owner.mustPostShare(newPackage(climbID, 1))
	server.clock.Advance(time.Second)
	liveCode := owner.mustPostShare(newPackage(climbID, 2))
	server.clock.Advance(shareLifetime - time.Second)

	server.app.RunCleanup(t.Context())

	assert.Len(t, server.readFiles(t), 1)
	assert.Equal(t, newPackage(climbID, 2), owner.getShare(liveCode).body)
}
