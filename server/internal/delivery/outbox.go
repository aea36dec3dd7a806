// Package delivery sends the mail and webhooks that committed changes require. Its state is in
// the database: an attempt first claims its row, so any number of workers and replicas may try the
// same delivery. A delivery is repeated only if a process stops between sending and recording it.
package delivery

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"maps"
	"slices"
	"time"

	"countersign/internal/store"
)

const (
	batchSize = 500
	// attemptTimeout is shorter than leaseDuration, so two attempts never overlap.
	attemptTimeout  = time.Minute
	leaseDuration   = 2 * time.Minute
	firstRetryDelay = 5 * time.Second
	maxRetryDelay   = 30 * time.Minute
	// maxAttemptCount spans about three days.
	maxAttemptCount = 150
)

// errUndeliverable marks a permanent failure, which is not retried.
var errUndeliverable = errors.New("undeliverable")

// Channel produces and sends the deliveries of one kind.
type Channel interface {
	GetKind() store.DeliveryKind
	// CollectDeliveries inserts deliveries for one batch of new source rows, and reports whether
	// more rows may remain.
	CollectDeliveries(ctx context.Context, now time.Time) (hasMore bool, err error)
	// Send returns nil if delivery was sent or has become unnecessary.
	Send(ctx context.Context, delivery store.Delivery, now time.Time) error
}

// Outbox schedules the attempts of all channels.
type Outbox struct {
	store    *store.Store
	now      func() time.Time
	logger   *slog.Logger
	channels map[store.DeliveryKind]Channel
}

// NewOutbox returns an outbox for channels, each of a different kind.
func NewOutbox(database *store.Store, now func() time.Time, logger *slog.Logger, channels ...Channel) *Outbox {
	outbox := &Outbox{store: database, now: now, logger: logger, channels: map[store.DeliveryKind]Channel{}}
	for _, channel := range channels {
		outbox.channels[channel.GetKind()] = channel
	}
	return outbox
}

// ListKinds returns the kinds of the outbox's channels.
func (o *Outbox) ListKinds() []store.DeliveryKind {
	return slices.Sorted(maps.Keys(o.channels))
}

// CollectDeliveries turns all new notifications, password links and instance events into deliveries.
func (o *Outbox) CollectDeliveries(ctx context.Context) error {
	var errs []error
	for kind, channel := range o.channels {
		var err error
		for hasMore := true; hasMore && err == nil; {
			hasMore, err = channel.CollectDeliveries(ctx, o.now())
		}
		if err != nil {
			errs = append(errs, fmt.Errorf("collect %s deliveries: %w", kind, err))
		}
	}
	return errors.Join(errs...)
}

// ListDueIDs returns one batch of the deliveries of kind that should be attempted now.
func (o *Outbox) ListDueIDs(ctx context.Context, kind store.DeliveryKind) ([]string, error) {
	return o.store.Read(ctx).ListDueDeliveryIDs(kind, o.now(), batchSize)
}

// AttemptDelivery sends a delivery if it is still due. A failure to send schedules a retry and is
// not returned.
func (o *Outbox) AttemptDelivery(ctx context.Context, id string) error {
	var delivery store.Delivery
	err := o.store.Write(ctx, func(q *store.Queries) (err error) {
		now := o.now()
		delivery, err = q.ClaimDelivery(id, now, now.Add(leaseDuration))
		return err
	})
	if errors.Is(err, store.ErrNotFound) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("claim delivery %s: %w", id, err)
	}

	sendContext, cancel := context.WithTimeout(ctx, attemptTimeout)
	defer cancel()
	sendErr := o.channels[delivery.Kind].Send(sendContext, delivery, o.now())
	// The result is recorded during a shutdown too, or the message would be sent again.
	return o.recordAttempt(context.WithoutCancel(ctx), delivery, sendErr)
}

func (o *Outbox) recordAttempt(ctx context.Context, delivery store.Delivery, sendErr error) error {
	if sendErr != nil {
		logger := o.logger.With("kind", delivery.Kind, "sourceId", delivery.SourceID,
			"attemptCount", delivery.AttemptCount, "error", sendErr)
		if delivery.AttemptCount < maxAttemptCount && !errors.Is(sendErr, errUndeliverable) {
			nextAttemptAt := o.now().Add(calculateRetryDelay(delivery.AttemptCount))
			logger.WarnContext(ctx, "delivery failed", "nextAttemptAt", nextAttemptAt)
			return o.store.Write(ctx, func(q *store.Queries) error { return q.PostponeDelivery(delivery.ID, nextAttemptAt) })
		}
		logger.ErrorContext(ctx, "delivery abandoned")
	}
	return o.store.Write(ctx, func(q *store.Queries) error { return q.DeleteDelivery(delivery.ID) })
}

// calculateRetryDelay doubles firstRetryDelay with each failed attempt, up to maxRetryDelay.
func calculateRetryDelay(attemptCount int) time.Duration {
	delay := firstRetryDelay
	for range attemptCount - 1 {
		delay = min(2*delay, maxRetryDelay)
	}
	return delay
}

func buildDeliveries(kind store.DeliveryKind, sourceIDs []string, now time.Time) []store.Delivery {
	deliveries := make([]store.Delivery, len(sourceIDs))
	for index, sourceID := range sourceIDs {
		deliveries[index] = store.Delivery{ID: store.NewID(), Kind: kind, SourceID: sourceID, NextAttemptAt: now}
	}
	return deliveries
}
