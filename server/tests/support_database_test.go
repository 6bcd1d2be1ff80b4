package tests

import (
	"context"
	"crypto/rand"
	"database/sql"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/go-sql-driver/mysql"
	"github.com/stretchr/testify/require"
)

// storage is a database and a package directory, which are removed when the test ends.
type storage struct {
	dsn       *mysql.Config
	directory string
}

func newStorage(tb testing.TB) storage {
	tb.Helper()
	require.NotEmpty(tb, os.Getenv("MYSQL_DSN"), "set MYSQL_DSN, or run npm run test:server")
	adminDSN, err := mysql.ParseDSN(os.Getenv("MYSQL_DSN"))
	require.NoError(tb, err, "MYSQL_DSN")
	adminDSN.DBName = ""

	dsn := adminDSN.Clone()
	dsn.DBName = "halfrope_test_" + strings.ToLower(rand.Text())
	// latin1 proves that the schema does not depend on the database's default character set.
	executeSQL(tb, adminDSN, "CREATE DATABASE "+dsn.DBName+" CHARACTER SET latin1")
	tb.Cleanup(func() { executeSQL(tb, adminDSN, "DROP DATABASE "+dsn.DBName) })
	return storage{dsn: dsn, directory: tb.TempDir()}
}

// newEnvironment returns a server's variables, with rate limits that no test reaches by accident.
func (s storage) newEnvironment(overrides ...string) []string {
	return append([]string{
		"MYSQL_DSN=" + s.dsn.FormatDSN(),
		"PACKAGE_DIRECTORY=" + s.directory,
		"LISTEN_ADDRESS=127.0.0.1:0",
		"MIN_FREE_DISK_BYTES=1",
		"RATE_LIMIT_REQUESTS_PER_MINUTE=100000000",
		"RATE_LIMIT_SHARE_LOOKUPS_PER_MINUTE=100000000",
		"RATE_LIMIT_REGISTRATIONS_PER_HOUR=100000000",
	}, overrides...)
}

// readFiles returns the content of the package directory by file name.
func (s storage) readFiles(tb testing.TB) map[string][]byte {
	tb.Helper()
	entries, err := os.ReadDir(s.directory)
	require.NoError(tb, err)
	files := make(map[string][]byte)
	for _, entry := range entries {
		files[entry.Name()], err = os.ReadFile(filepath.Join(s.directory, entry.Name()))
		require.NoError(tb, err)
	}
	return files
}

func executeSQL(tb testing.TB, dsn *mysql.Config, statement string) {
	tb.Helper()
	pool, err := sql.Open("mysql", dsn.FormatDSN())
	require.NoError(tb, err)
	defer pool.Close()
	// The test's context is already cancelled during cleanup.
	_, err = pool.ExecContext(context.WithoutCancel(tb.Context()), statement)
	require.NoError(tb, err, "MySQL at %s, from MYSQL_DSN", dsn.Addr)
}
