package auth

import (
	"context"
	"fmt"
	"math"
	"net/netip"
	"time"

	"countersign/internal/problem"
	"countersign/internal/store"
)

const (
	maxAttemptCount = 10
	attemptWindow   = 15 * time.Minute
	// One IPv6 subscriber controls a whole /64.
	ipv6PrefixLength = 64
)

// newRateLimitKey hashes subject with the signing key, because users type passwords into the email input.
func (s *Service) newRateLimitKey(subject, clientAddress string) store.RateLimitKey {
	if address, err := netip.ParseAddr(clientAddress); err == nil && address.Unmap().Is6() {
		clientAddress = netip.PrefixFrom(address, ipv6PrefixLength).Masked().String()
	}
	return store.RateLimitKey{SubjectHash: s.deriveSecret("rate-limit", subject), Address: clientAddress}
}

// checkRateLimit refuses if key has maxAttemptCount attempts within the last attemptWindow.
func (s *Service) checkRateLimit(queries *store.Queries, key store.RateLimitKey) error {
	now := s.getNow()
	expiries, err := queries.ListAttemptExpiries(key, now)
	if err != nil || len(expiries) < maxAttemptCount {
		return err
	}
	retryAfter := expiries[maxAttemptCount-1].Sub(now)
	return &problem.Error{
		Code: problem.CodeRateLimited,
		Detail: fmt.Sprintf("Too many attempts: the limit is %d in %.0f minutes. Try again in %.0f min.",
			maxAttemptCount, attemptWindow.Minutes(), math.Ceil(retryAfter.Minutes())),
		RetryAfter: retryAfter,
	}
}

// writeWithinRateLimit runs operation in a write transaction unless key has reached the limit.
// It ignores the cancellation of ctx, so that a client that disconnects is counted too.
func (s *Service) writeWithinRateLimit(ctx context.Context, key store.RateLimitKey, operation func(*store.Queries) error) error {
	return s.store.Write(context.WithoutCancel(ctx), func(queries *store.Queries) error {
		if err := queries.LockAttempts(key); err != nil {
			return err
		}
		if err := s.checkRateLimit(queries, key); err != nil {
			return err
		}
		return operation(queries)
	})
}

func (s *Service) recordAttempt(queries *store.Queries, key store.RateLimitKey) error {
	return queries.RecordAttempt(key, s.getNow().Add(attemptWindow))
}
