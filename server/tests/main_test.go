// These tests reach the server over HTTP, as the app does. Each runs on a database of its own on
// the MySQL server in MYSQL_DSN, and every response is checked against openapi.yaml.
package tests

import (
	"fmt"
	"os"
	"testing"

	"github.com/gin-gonic/gin"

	"halfrope/server/internal/climbpackage/packagetest"
)

const (
	climbID      = "3f2b8c1e-5d4a-4e6f-9a7b-0c1d2e3f4a5b"
	otherClimbID = "9c8d7e6f-1a2b-4c3d-8e9f-a0b1c2d3e4f5"
	unknownETag  = `"0000000000000000000000000000000000000000000000000000000000000000"`
	noETag       = ""
)

// buildDirectory holds the server binary.
var buildDirectory string

func TestMain(m *testing.M) {
	gin.SetMode(gin.ReleaseMode)

	var err error
	if buildDirectory, err = os.MkdirTemp("", "halfrope-test"); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
	defer os.RemoveAll(buildDirectory)
	m.Run()
}

// newPackage returns a one-minute climb.
func newPackage(id string, revision int) []byte {
	return packagetest.Climb{ID: id, Name: "North Face", Revision: revision, SampleCount: 60}.Package()
}
