package store

import "time"

// RateLimitKey identifies what a rate limit counts: a subject, such as an account, and a client address.
type RateLimitKey struct {
	SubjectHash string
	Address     string
}

type rateLimitAttempt struct {
	ID string
	RateLimitKey
	ExpiresAt time.Time
}

// LockAttempts makes the transactions that check and count attempts of key run one at a time.
func (q *Queries) LockAttempts(key RateLimitKey) error {
	return q.execOnPostgres("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", key.SubjectHash+key.Address)
}

// RecordAttempt counts one attempt until expiresAt.
func (q *Queries) RecordAttempt(key RateLimitKey, expiresAt time.Time) error {
	return q.db.Create(&rateLimitAttempt{ID: NewID(), RateLimitKey: key, ExpiresAt: expiresAt}).Error
}

// ListAttemptExpiries returns when each attempt that counts at now stops counting, latest first.
func (q *Queries) ListAttemptExpiries(key RateLimitKey, now time.Time) ([]time.Time, error) {
	var expiries []time.Time
	err := q.db.Model(&rateLimitAttempt{}).
		Where("subject_hash = ? AND address = ? AND expires_at > ?", key.SubjectHash, key.Address, now).
		Order("expires_at DESC").Pluck("expires_at", &expiries).Error
	return expiries, err
}

// DeleteAttempts removes the attempts of a subject from every address.
func (q *Queries) DeleteAttempts(subjectHash string) error {
	return q.db.Exec("DELETE FROM rate_limit_attempts WHERE subject_hash = ?", subjectHash).Error
}
