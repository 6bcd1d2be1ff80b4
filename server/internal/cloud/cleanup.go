package cloud

import (
	"context"
	"errors"
	"io/fs"
	"slices"
	"time"

	"halfrope/server/internal/database"
)

const (
	// minOrphanAge is far longer than a request, whose file has no row until it commits.
	minOrphanAge          = time.Hour
	expiredShareBatchSize = 500
)

// RunCleanup removes expired shares and orphan files, and stops at the first query error.
// Several instances may run it at the same time.
func (s *Service) RunCleanup(ctx context.Context) error {
	shareCount, err := s.removeExpiredShares(ctx)
	if err != nil {
		return err
	}
	fileCount, err := s.removeOrphanFiles(ctx)
	if err != nil {
		return err
	}
	s.Logger.InfoContext(ctx, "cleanup finished", "expired_share_count", shareCount, "orphan_file_count", fileCount)
	return nil
}

func (s *Service) removeExpiredShares(ctx context.Context) (shareCount int, err error) {
	for {
		fileNames, err := s.DB.DeleteExpiredShares(ctx, s.Now(), expiredShareBatchSize)
		if err != nil || len(fileNames) == 0 {
			return shareCount, err
		}
		s.removeFiles(ctx, fileNames...)
		shareCount += len(fileNames)
	}
}

func (s *Service) removeOrphanFiles(ctx context.Context) (fileCount int, err error) {
	// A file that predates every account was written for another database. Keeping such files
	// makes a start against a new or empty database harmless.
	minModTime, err := s.DB.GetFirstRegistrationTime(ctx)
	if errors.Is(err, database.ErrNotFound) {
		return 0, nil
	}
	if err != nil {
		return 0, err
	}
	maxModTime := s.Now().Add(-minOrphanAge)

	err = s.Files.Scan(func(files []fs.FileInfo) error {
		var candidates []string
		for _, file := range files {
			if file.ModTime().After(minModTime) && file.ModTime().Before(maxModTime) {
				candidates = append(candidates, file.Name())
			}
		}
		referenced, err := s.DB.FilterReferencedFiles(ctx, candidates)
		if err != nil {
			return err
		}
		orphans := slices.DeleteFunc(candidates, func(name string) bool { return slices.Contains(referenced, name) })
		s.removeFiles(ctx, orphans...)
		fileCount += len(orphans)
		return nil
	})
	return fileCount, err
}
