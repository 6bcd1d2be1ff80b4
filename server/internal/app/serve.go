package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/robfig/cron/v3"
)

const (
	readHeaderTimeout = 10 * time.Second
	readTimeout       = 2 * time.Minute // An 8 MiB upload at 70 KB/s.
	writeTimeout      = 4 * time.Minute // Counts from the end of the request's header.
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 20 * time.Second
	maxHeaderBytes    = 16 << 10
	cleanupSchedule   = "@hourly"
)

// Serve handles requests and runs the cleanup job until ctx is cancelled. It then closes the
// listener and waits for requests in progress, for up to shutdownTimeout.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	defer listener.Close()

	stopScheduler, err := a.startScheduler(ctx)
	if err != nil {
		return err
	}
	defer stopScheduler()

	server := &http.Server{
		Handler:           a.router,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.logger.Handler(), slog.LevelWarn),
	}
	serveResult := make(chan error, 1)
	go func() { serveResult <- server.Serve(listener) }()
	a.logger.InfoContext(ctx, "listening", "address", listener.Addr().String())

	select {
	case err := <-serveResult:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}

	a.logger.InfoContext(ctx, "shutting down")
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		return errors.Join(fmt.Errorf("shut down within %s: %w", shutdownTimeout, err), server.Close())
	}
	return nil
}

// startScheduler returns a function that cancels a running job and waits for it.
func (a *App) startScheduler(ctx context.Context) (stop func(), err error) {
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(a.logger.Handler(), slog.LevelError))
	// A panic that passed through SkipIfStillRunning would make it skip every later run.
	scheduler := cron.New(
		cron.WithLogger(cronLogger),
		cron.WithChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger)),
	)
	ctx, cancel := context.WithCancel(ctx)
	if _, err := scheduler.AddFunc(cleanupSchedule, func() { a.RunCleanup(ctx) }); err != nil {
		cancel()
		return nil, fmt.Errorf("schedule cleanup: %w", err)
	}
	scheduler.Start()
	return func() {
		cancel()
		<-scheduler.Stop().Done()
	}, nil
}
