package database

import (
	"context"
	"database/sql"
	"errors"
	"time"

	"github.com/google/uuid"
)

// Climb is a row of the climbs table.
type Climb struct {
	ID          uuid.UUID `db:"climb_id"`
	Name        string    `db:"name"`
	CreatedAt   time.Time `db:"created_at"`
	Revision    int32     `db:"revision"`
	ContentHash string    `db:"content_hash"`
	FileName    string    `db:"file_name"`
	SizeBytes   int64     `db:"size_bytes"`
}

// ClimbFile is the part of a Climb that a download needs.
type ClimbFile struct {
	ContentHash string `db:"content_hash"`
	FileName    string `db:"file_name"`
}

const selectAccountClimbs = `
	SELECT climb_id, name, created_at, revision, content_hash, file_name, size_bytes
	FROM climbs WHERE account_id = ?`

// ListClimbs returns the account's climbs, newest first.
func (db *DB) ListClimbs(ctx context.Context, accountID AccountID) ([]Climb, error) {
	var climbs []Climb
	err := db.selectRows(ctx, &climbs, selectAccountClimbs+` ORDER BY created_at DESC, climb_id`, accountID)
	return climbs, wrapError("list climbs", err)
}

// GetClimbFile returns the file of a climb of the account that has keyHash, or ErrNotFound.
func (db *DB) GetClimbFile(ctx context.Context, keyHash []byte, climbID uuid.UUID) (ClimbFile, error) {
	var file ClimbFile
	err := db.selectRow(ctx, &file, `
		SELECT content_hash, file_name
		FROM climbs JOIN accounts ON accounts.id = climbs.account_id
		WHERE key_hash = ? AND climb_id = ?`,
		keyHash, climbID)
	return file, wrapError("get climb file", err)
}

// FindClimb returns one of the account's climbs, or the zero Climb and false.
func (t *AccountTx) FindClimb(ctx context.Context, climbID uuid.UUID) (climb Climb, exists bool, err error) {
	err = t.tx.GetContext(ctx, &climb, selectAccountClimbs+` AND climb_id = ?`, t.accountID, climbID)
	if errors.Is(err, sql.ErrNoRows) {
		return Climb{}, false, nil
	}
	return climb, err == nil, wrapError("find climb", err)
}

// InsertClimb adds a climb to the account.
func (t *AccountTx) InsertClimb(ctx context.Context, climb Climb) error {
	_, err := t.tx.ExecContext(ctx, `
		INSERT INTO climbs (account_id, climb_id, name, created_at, revision, content_hash, file_name, size_bytes)
		VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
		t.accountID, climb.ID,
		climb.Name, climb.CreatedAt, climb.Revision, climb.ContentHash, climb.FileName, climb.SizeBytes)
	return wrapError("insert climb", err)
}

// UpdateClimb replaces the account's climb that has climb.ID.
func (t *AccountTx) UpdateClimb(ctx context.Context, climb Climb) error {
	_, err := t.tx.ExecContext(ctx, `
		UPDATE climbs SET name = ?, created_at = ?, revision = ?, content_hash = ?, file_name = ?, size_bytes = ?
		WHERE account_id = ? AND climb_id = ?`,
		climb.Name, climb.CreatedAt, climb.Revision, climb.ContentHash, climb.FileName, climb.SizeBytes,
		t.accountID, climb.ID)
	return wrapError("update climb", err)
}

// DeleteClimbAndShares deletes a climb and the account's shares of it, whichever exist, and
// returns the names of their files.
func (t *AccountTx) DeleteClimbAndShares(ctx context.Context, climbID uuid.UUID) ([]string, error) {
	var fileNames []string
	err := t.tx.SelectContext(ctx, &fileNames, `
		SELECT file_name FROM climbs WHERE account_id = ? AND climb_id = ?
		UNION ALL
		SELECT file_name FROM shares WHERE account_id = ? AND climb_id = ?`,
		t.accountID, climbID, t.accountID, climbID)
	if err != nil {
		return nil, wrapError("list files of climb", err)
	}
	_, err = t.tx.ExecContext(ctx, `DELETE FROM shares WHERE account_id = ? AND climb_id = ?`, t.accountID, climbID)
	if err != nil {
		return nil, wrapError("delete shares of climb", err)
	}
	_, err = t.tx.ExecContext(ctx, `DELETE FROM climbs WHERE account_id = ? AND climb_id = ?`, t.accountID, climbID)
	if err != nil {
		return nil, wrapError("delete climb", err)
	}
	return fileNames, nil
}
