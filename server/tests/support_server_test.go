package tests

import (
	"bytes"
	"context"
	"log/slog"
	"net"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"halfrope/server/internal/app"
	"halfrope/server/internal/config"
)

// testServer is an instance of the server in the test's own process.
type testServer struct {
	storage
	*endpoint
	app   *app.App
	clock *fakeClock
	// stop shuts the server down and returns its log.
	stop func() string
}

func startServer(tb testing.TB, environment ...string) *testServer {
	tb.Helper()
	return startServerOnStorage(tb, newStorage(tb), environment...)
}

func startServerOnStorage(tb testing.TB, store storage, environment ...string) *testServer {
	tb.Helper()
	cfg, err := config.Parse(store.newEnvironment(environment...))
	require.NoError(tb, err)
	clock := new(fakeClock)
	log := new(lockedBuffer)
	application, err := app.New(cfg, slog.New(slog.NewJSONHandler(log, nil)), clock.Now)
	require.NoError(tb, err)

	listener := listenOnFreePort(tb)
	target := newEndpoint(tb, listener.Addr().String())
	ctx, cancel := context.WithCancel(context.WithoutCancel(tb.Context()))
	serveResult := make(chan error)
	go func() { serveResult <- application.Serve(ctx, listener) }()

	stop := sync.OnceValue(func() string {
		// Shutdown waits 5 s for a connection that was dialled and never used.
		target.httpClient.CloseIdleConnections()
		cancel()
		assert.NoError(tb, <-serveResult)
		assert.NoError(tb, application.Close())
		return log.String()
	})
	tb.Cleanup(func() {
		if output := stop(); tb.Failed() {
			tb.Log(output)
		}
	})
	return &testServer{storage: store, endpoint: target, app: application, clock: clock, stop: stop}
}

func listenOnFreePort(tb testing.TB) net.Listener {
	tb.Helper()
	listener, err := new(net.ListenConfig).Listen(tb.Context(), "tcp", "127.0.0.1:0")
	require.NoError(tb, err)
	return listener
}

// fakeClock starts at 2020-01-01T00:00:00Z and moves only when it is advanced.
type fakeClock struct {
	elapsed atomic.Int64
}

func (c *fakeClock) Now() time.Time {
	return time.Date(2020, time.January, 1, 0, 0, 0, 0, time.UTC).Add(time.Duration(c.elapsed.Load()))
}

func (c *fakeClock) Advance(duration time.Duration) {
	c.elapsed.Add(int64(duration))
}

type lockedBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *lockedBuffer) Write(content []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(content)
}

func (b *lockedBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.String()
}
