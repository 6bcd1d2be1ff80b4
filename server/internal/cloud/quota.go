package cloud

import (
	"context"
	"fmt"

	"halfrope/server/internal/database"
)

// Quota limits what one account stores. MaxBytes covers its climbs and live shares, gzipped.
type Quota struct {
	MaxClimbs int64
	MaxShares int64
	MaxBytes  int64
}

// checkQuota checks only the figures that increase, so an account above a lowered limit can
// still make changes that don't add to it.
func (s *Service) checkQuota(ctx context.Context, tx *database.AccountTx, increase database.Usage) error {
	usage, err := tx.GetUsage(ctx, s.Now())
	if err != nil {
		return err
	}
	switch {
	case increase.ClimbCount > 0 && usage.ClimbCount+increase.ClimbCount > s.Quota.MaxClimbs:
		return fmt.Errorf("%w: an account holds at most %d climbs", ErrQuotaExceeded, s.Quota.MaxClimbs)
	case increase.ShareCount > 0 && usage.ShareCount+increase.ShareCount > s.Quota.MaxShares:
		return fmt.Errorf("%w: an account holds at most %d live shares", ErrQuotaExceeded, s.Quota.MaxShares)
	case increase.SizeBytes > 0 && usage.SizeBytes+increase.SizeBytes > s.Quota.MaxBytes:
		return fmt.Errorf("%w: an account holds at most %d bytes", ErrQuotaExceeded, s.Quota.MaxBytes)
	default:
		return nil
	}
}
