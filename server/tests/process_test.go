package tests

import (
	"net"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	pollTimeout  = 30 * time.Second
	pollInterval = 5 * time.Millisecond
)

func TestInvalidConfigurationStopsStartAndNamesVariable(t *testing.T) {
	store := newStorage(t)

	for name, variable := range map[string]string{
		"missing DSN":           "MYSQL_DSN=",
		"unreachable database":  "MYSQL_DSN=user@unix(" + store.directory + "/absent.sock)/halfrope",
		"missing directory":     "PACKAGE_DIRECTORY=",
		"file as directory":     "PACKAGE_DIRECTORY=main_test.go",
		"address without colon": "LISTEN_ADDRESS=8080",
		"host name as proxy":    "TRUSTED_PROXIES=proxy.example",
		"origin without scheme": "CORS_ALLOWED_ORIGINS=preview.example",
		"non-numeric limit":     "MAX_CLIMBS_PER_ACCOUNT=many",
	} {
		t.Run(name, func(t *testing.T) {
			variableName, _, _ := strings.Cut(variable, "=")

			output, err := newServerCommand(t, store.newEnvironment(variable)).CombinedOutput()

			require.EqualError(t, err, "exit status 1")
			assert.Contains(t, string(output), variableName)
		})
	}
}

func TestUnresponsiveDatabaseStopsStartAndNamesAddress(t *testing.T) {
	listener := listenOnFreePort(t)
	defer listener.Close()
	address := listener.Addr().String()

	output, err := newServerCommand(t, []string{
		"MYSQL_DSN=user@tcp(" + address + ")/halfrope", "DATABASE_TIMEOUT=100ms", "PACKAGE_DIRECTORY=" + t.TempDir(),
	}).CombinedOutput()

	require.EqualError(t, err, "exit status 1")
	assert.Contains(t, string(output), address)
}

func TestSIGTERMLetsUploadInProgressFinish(t *testing.T) {
	store := newStorage(t)
	server := startProcess(t, store)
	owner := server.registerClient()
	finishUpload := startUpload(t, owner, store.directory)

	require.NoError(t, server.process.Signal(syscall.SIGTERM))
	require.Eventually(t, func() bool { return !isListening(t, server.address) }, pollTimeout, pollInterval)

	assert.Equal(t, 200, finishUpload().status)
	assert.NoError(t, server.wait())
}

func isListening(t *testing.T, address string) bool {
	connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", address)
	if err != nil {
		return false
	}
	defer connection.Close()
	return true
}
