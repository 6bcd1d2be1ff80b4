package database

import (
	"context"
	"time"

	"github.com/jmoiron/sqlx"
)

// DeleteExpiredShares deletes up to limit shares that are expired at now, and returns the names
// of their files.
func (db *DB) DeleteExpiredShares(ctx context.Context, now time.Time, limit int) ([]string, error) {
	var fileNames []string
	err := db.selectRows(ctx, &fileNames, `SELECT file_name FROM shares WHERE expires_at <= ? LIMIT ?`, now, limit)
	if err != nil || len(fileNames) == 0 {
		return nil, wrapError("list expired shares", err)
	}
	statement, args, err := sqlx.In(`DELETE FROM shares WHERE file_name IN (?)`, fileNames)
	if err != nil {
		return nil, err
	}
	if err := db.exec(ctx, statement, args...); err != nil {
		return nil, wrapError("delete expired shares", err)
	}
	return fileNames, nil
}

// FilterReferencedFiles returns those of fileNames that a climb or a share refers to.
func (db *DB) FilterReferencedFiles(ctx context.Context, fileNames []string) ([]string, error) {
	if len(fileNames) == 0 {
		return nil, nil
	}
	query, args, err := sqlx.In(`
		SELECT file_name FROM climbs WHERE file_name IN (?)
		UNION ALL
		SELECT file_name FROM shares WHERE file_name IN (?)`,
		fileNames, fileNames)
	if err != nil {
		return nil, err
	}
	var referenced []string
	err = db.selectRows(ctx, &referenced, query, args...)
	return referenced, wrapError("filter referenced files", err)
}
