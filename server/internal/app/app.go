// Package app assembles the server from its configuration and runs it.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"halfrope/server/internal/climbpackage"
	"halfrope/server/internal/cloud"
	"halfrope/server/internal/config"
	"halfrope/server/internal/database"
	"halfrope/server/internal/filestore"
	"halfrope/server/internal/httpapi"
)

// App is one instance of the server.
type App struct {
	db           *database.DB
	rateLimiters *httpapi.RateLimiters
	service      *cloud.Service
	router       http.Handler
	logger       *slog.Logger
}

// New opens the package directory and the database, and applies pending migrations. An error
// that stems from the configuration names the variable. The caller closes the App.
func New(cfg config.Config, logger *slog.Logger, now func() time.Time) (*App, error) {
	files, err := filestore.New(cfg.PackageDirectory, cfg.MinFreeDiskBytes)
	if err != nil {
		return nil, fmt.Errorf("PACKAGE_DIRECTORY: %w", err)
	}
	db, err := database.Open(&cfg.MySQL, cfg.DatabaseTimeout, logger)
	if err != nil {
		return nil, fmt.Errorf("MYSQL_DSN: %w", err)
	}
	rateLimiters, err := httpapi.NewRateLimiters(httpapi.RateLimits{
		RequestsPerMinute:     cfg.RequestsPerMinute,
		ShareLookupsPerMinute: cfg.ShareLookupsPerMinute,
		RegistrationsPerHour:  cfg.RegistrationsPerHour,
	})
	if err != nil {
		return nil, errors.Join(err, db.Close())
	}

	service := &cloud.Service{
		DB:        db,
		Files:     files,
		Validator: climbpackage.NewValidator(cfg.MaxConcurrentValidations),
		Quota: cloud.Quota{
			MaxClimbs: cfg.MaxClimbsPerAccount,
			MaxShares: cfg.MaxSharesPerAccount,
			MaxBytes:  cfg.MaxBytesPerAccount,
		},
		Logger: logger,
		Now:    now,
	}
	router, err := httpapi.NewRouter(httpapi.Options{
		Service:      service,
		RateLimiters: rateLimiters,
		UploadLimits: httpapi.UploadLimits{
			Total:      cfg.MaxConcurrentUploads,
			PerAddress: cfg.MaxConcurrentUploadsPerAddress,
		},
		Logger:             logger,
		TrustedProxies:     cfg.TrustedProxies,
		CORSAllowedOrigins: cfg.CORSAllowedOrigins,
	})
	if err != nil {
		return nil, errors.Join(err, rateLimiters.Close(), db.Close())
	}
	return &App{db: db, rateLimiters: rateLimiters, service: service, router: router, logger: logger}, nil
}

// RunCleanup runs the job that Serve schedules, once, and logs its outcome.
func (a *App) RunCleanup(ctx context.Context) {
	if err := a.service.RunCleanup(ctx); err != nil && ctx.Err() == nil {
		a.logger.ErrorContext(ctx, "cleanup failed", "error", err)
	}
}

// Close releases the App's resources. Call it after Serve has returned.
func (a *App) Close() error {
	return errors.Join(a.rateLimiters.Close(), a.db.Close())
}
