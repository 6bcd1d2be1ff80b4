// Package database holds the server's SQL. It runs on MySQL 8.4 and MariaDB 10.11.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/go-sql-driver/mysql"
	"github.com/golang-migrate/migrate/v4"
	migratemysql "github.com/golang-migrate/migrate/v4/database/mysql"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jmoiron/sqlx"

	"halfrope/server/migrations"
)

const (
	maxConnections        = 16
	maxConnectionLifetime = 3 * time.Minute
)

// DB is a connection pool. Each query and each transaction is bounded by its timeout.
type DB struct {
	pool    *sqlx.DB
	timeout time.Duration
}

// Open connects to the database and applies pending migrations.
func Open(dsn *mysql.Config, timeout time.Duration, logger *slog.Logger) (*DB, error) {
	dsn = dsn.Clone()
	dsn.ParseTime = true
	dsn.Loc = time.UTC
	dsn.InterpolateParams = true // One round trip per query, with no prepare step.
	dsn.Timeout = timeout
	dsn.Logger = slog.NewLogLogger(logger.Handler(), slog.LevelWarn)
	if err := dsn.Apply(mysql.Charset("utf8mb4", "utf8mb4_bin")); err != nil {
		return nil, err
	}
	if err := applyMigrations(dsn); err != nil {
		return nil, fmt.Errorf("migrate database %q at %s: %w", dsn.DBName, dsn.Addr, err)
	}

	// COMMIT and ROLLBACK take no context, so only these bound them. Migrations are exempt.
	dsn.ReadTimeout, dsn.WriteTimeout = timeout, timeout
	connector, err := mysql.NewConnector(dsn)
	if err != nil {
		return nil, err
	}
	pool := sqlx.NewDb(sql.OpenDB(connector), "mysql")
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxLifetime(maxConnectionLifetime)
	return &DB{pool: pool, timeout: timeout}, nil
}

// applyMigrations uses a pool of its own, because golang-migrate closes the one that it is given.
func applyMigrations(dsn *mysql.Config) error {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return err
	}
	connector, err := mysql.NewConnector(dsn)
	if err != nil {
		return err
	}
	pool := sql.OpenDB(connector)
	defer pool.Close()

	// golang-migrate would wait forever for a server that accepts the connection and never responds.
	ctx, cancel := context.WithTimeout(context.Background(), dsn.Timeout)
	defer cancel()
	if err := pool.PingContext(ctx); err != nil {
		return err
	}

	target, err := migratemysql.WithInstance(pool, &migratemysql.Config{})
	if err != nil {
		return err
	}
	defer target.Close()

	migrator, err := migrate.NewWithInstance("iofs", source, "mysql", target)
	if err != nil {
		return err
	}
	if err := migrator.Up(); err != nil && !errors.Is(err, migrate.ErrNoChange) {
		return err
	}
	return nil
}

// Close closes the pool.
func (db *DB) Close() error {
	return db.pool.Close()
}

// Ping checks that the database responds.
func (db *DB) Ping(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, db.timeout)
	defer cancel()
	return wrapError("ping", db.pool.PingContext(ctx))
}

func (db *DB) selectRow(ctx context.Context, destination any, query string, args ...any) error {
	ctx, cancel := context.WithTimeout(ctx, db.timeout)
	defer cancel()
	return db.pool.GetContext(ctx, destination, query, args...)
}

func (db *DB) selectRows(ctx context.Context, destination any, query string, args ...any) error {
	ctx, cancel := context.WithTimeout(ctx, db.timeout)
	defer cancel()
	return db.pool.SelectContext(ctx, destination, query, args...)
}

func (db *DB) exec(ctx context.Context, statement string, args ...any) error {
	ctx, cancel := context.WithTimeout(ctx, db.timeout)
	defer cancel()
	_, err := db.pool.ExecContext(ctx, statement, args...)
	return err
}
