package tests

import (
	"bufio"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"os"
	"os/exec"
	"path/filepath"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

var buildBinary = sync.OnceValues(func() (string, error) {
	binaryPath := filepath.Join(buildDirectory, "halfrope-server")
	command := exec.CommandContext(context.Background(), "go", "build", "-o", binaryPath, "../cmd/halfrope-server")
	if output, err := command.CombinedOutput(); err != nil {
		return "", fmt.Errorf("go build: %w\n%s", err, output)
	}
	return binaryPath, nil
})

// newServerCommand returns a command that is killed when the test ends.
func newServerCommand(tb testing.TB, environment []string) *exec.Cmd {
	tb.Helper()
	binaryPath, err := buildBinary()
	require.NoError(tb, err)
	command := exec.CommandContext(tb.Context(), binaryPath)
	command.Env = environment
	return command
}

// serverProcess is the production binary, running as a child process.
type serverProcess struct {
	*endpoint
	process *os.Process
	wait    func() error
}

func startProcess(tb testing.TB, store storage) serverProcess {
	tb.Helper()
	command := newServerCommand(tb, store.newEnvironment())
	stderr, err := command.StderrPipe()
	require.NoError(tb, err)
	require.NoError(tb, command.Start())
	wait := sync.OnceValue(command.Wait)
	tb.Cleanup(func() { _ = wait() })

	log := bufio.NewReader(stderr)
	firstLine, err := log.ReadBytes('\n')
	require.NoError(tb, err)
	go func() { _, _ = io.Copy(io.Discard, log) }()

	var record struct{ Address string }
	require.NoError(tb, json.Unmarshal(firstLine, &record))
	require.NotEmpty(tb, record.Address, "%s", firstLine)
	return serverProcess{endpoint: newEndpoint(tb, record.Address), process: command.Process, wait: wait}
}
