package database

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/jmoiron/sqlx"
)

// AccountID identifies an account. It never leaves the server.
type AccountID int64

// Account is a row of the accounts table.
type Account struct {
	ID      AccountID `db:"id"`
	KeyHash []byte    `db:"key_hash"`
}

// Usage is what an account stores, in the units of its quota.
type Usage struct {
	ClimbCount int64 `db:"climb_count"`
	ShareCount int64 `db:"share_count"`
	SizeBytes  int64 `db:"size_bytes"`
}

// CreateAccount inserts an account unless one has keyHash already.
func (db *DB) CreateAccount(ctx context.Context, keyHash []byte, now time.Time) error {
	err := db.exec(ctx,
		`INSERT INTO accounts (key_hash, created_at) VALUES (?, ?) ON DUPLICATE KEY UPDATE id = id`,
		keyHash, now)
	return wrapError("create account", err)
}

// GetAccount returns the account that has keyHash, or ErrNotFound.
func (db *DB) GetAccount(ctx context.Context, keyHash []byte) (Account, error) {
	var account Account
	err := db.selectRow(ctx, &account, `SELECT id, key_hash FROM accounts WHERE key_hash = ?`, keyHash)
	return account, wrapError("get account", err)
}

// GetFirstRegistrationTime returns when the oldest account was created, or ErrNotFound.
func (db *DB) GetFirstRegistrationTime(ctx context.Context) (time.Time, error) {
	var createdAt time.Time
	err := db.selectRow(ctx, &createdAt, `SELECT created_at FROM accounts ORDER BY id LIMIT 1`)
	return createdAt, wrapError("get first registration time", err)
}

// AccountTx is a transaction that holds an account's row lock and reaches that account's rows only.
type AccountTx struct {
	tx        *sqlx.Tx
	accountID AccountID
}

// WithAccountLock runs update in a transaction, serialized with the account's other writes, and
// commits if update returns nil. Any error but ErrAmbiguousCommit means that nothing changed.
func (db *DB) WithAccountLock(
	ctx context.Context, accountID AccountID, update func(context.Context, *AccountTx) error,
) error {
	ctx, cancel := context.WithTimeout(ctx, db.timeout)
	defer cancel()

	// Under REPEATABLE READ, gap locks deadlock concurrent inserts of different accounts.
	tx, err := db.pool.BeginTxx(ctx, &sql.TxOptions{Isolation: sql.LevelReadCommitted})
	if err != nil {
		return wrapError("begin transaction", err)
	}
	defer tx.Rollback()

	var lockedID AccountID
	if err := tx.GetContext(ctx, &lockedID, `SELECT id FROM accounts WHERE id = ? FOR UPDATE`, accountID); err != nil {
		return wrapError("lock account", err)
	}
	if err := update(ctx, &AccountTx{tx: tx, accountID: lockedID}); err != nil {
		return err
	}
	if err := tx.Commit(); err != nil {
		return fmt.Errorf("%w: %w", ErrAmbiguousCommit, wrapError("commit", err))
	}
	return nil
}

// GetUsage sums the account's climbs and the shares that are live at now.
func (t *AccountTx) GetUsage(ctx context.Context, now time.Time) (Usage, error) {
	var usage Usage
	err := t.tx.GetContext(ctx, &usage, `
		SELECT climb_count, share_count, climb_bytes + share_bytes AS size_bytes
		FROM (
			SELECT COUNT(*) AS climb_count, COALESCE(SUM(size_bytes), 0) AS climb_bytes
			FROM climbs WHERE account_id = ?
		) AS climb_usage
		CROSS JOIN (
			SELECT COUNT(*) AS share_count, COALESCE(SUM(size_bytes), 0) AS share_bytes
			FROM shares WHERE account_id = ? AND expires_at > ?
		) AS share_usage`,
		t.accountID, t.accountID, now)
	return usage, wrapError("get usage", err)
}
