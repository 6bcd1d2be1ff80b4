// Command halfrope-server serves cloud storage and share codes for the Halfrope app.
// It is configured through environment variables; see docs/server.md.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"runtime/debug"
	"syscall"
	"time"

	"github.com/gin-gonic/gin"

	"halfrope/server/internal/app"
	"halfrope/server/internal/climbpackage"
	"halfrope/server/internal/config"
)

func main() {
	gin.SetMode(gin.ReleaseMode)
	logger := slog.New(slog.NewJSONHandler(os.Stderr, nil))
	if err := run(logger); err != nil {
		logger.Error("server failed", "error", err)
		os.Exit(1)
	}
}

func run(logger *slog.Logger) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	cfg, err := config.Parse(os.Environ())
	if err != nil {
		return err
	}
	setDefaultMemoryLimit(cfg.MaxConcurrentValidations)
	application, err := app.New(cfg, logger, time.Now)
	if err != nil {
		return err
	}
	defer application.Close()

	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", cfg.ListenAddress)
	if err != nil {
		return fmt.Errorf("LISTEN_ADDRESS: %w", err)
	}
	return application.Serve(ctx, listener)
}

// setDefaultMemoryLimit makes the garbage collector keep the heap near the validator's worst
// case: for each validation, its buffer and two copies that encoding/json makes of a huge key.
func setDefaultMemoryLimit(validationCount int64) {
	const baseBytes, bytesPerValidation = 32 << 20, 3 * climbpackage.MaxJSONBytes
	if os.Getenv("GOMEMLIMIT") == "" {
		debug.SetMemoryLimit(baseBytes + validationCount*bytesPerValidation)
	}
}
