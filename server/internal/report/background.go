package report

import (
	"context"
	"errors"
	"log/slog"
	"time"
)

const (
	updateInterval = 2 * time.Second
	// burstChangeCount is the number of changes in one interval above which the background update
	// is skipped, so that it does not delay submissions.
	burstChangeCount = 200
)

// RunUpdates applies queued changes until ctx is cancelled, so that a reader finds a short queue.
func (s *Service) RunUpdates(ctx context.Context, logger *slog.Logger) {
	ticker := time.NewTicker(updateInterval)
	defer ticker.Stop()
	var lastChangeID int64
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
			var err error
			if lastChangeID, err = s.updateOutsideBurst(ctx, lastChangeID); err != nil && ctx.Err() == nil {
				logger.ErrorContext(ctx, "update report entries", "error", err)
			}
		}
	}
}

// updateOutsideBurst updates entries for at most updateInterval, unless more than burstChangeCount
// changes were queued after previousChangeID. It returns the argument for the next call.
func (s *Service) updateOutsideBurst(ctx context.Context, previousChangeID int64) (lastChangeID int64, err error) {
	lastChangeID, err = s.store.Read(ctx).GetLastReportChangeID()
	if err != nil || lastChangeID-previousChangeID > burstChangeCount {
		return lastChangeID, err
	}
	ctx, cancel := context.WithTimeout(ctx, updateInterval)
	defer cancel()
	if err := s.UpdateEntries(ctx); !errors.Is(err, context.DeadlineExceeded) {
		return lastChangeID, err
	}
	return lastChangeID, nil
}
