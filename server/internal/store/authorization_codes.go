package store

import "time"

// AuthorizationCode is a row of authorization_codes.
type AuthorizationCode struct {
	Hash          string `gorm:"primaryKey"`
	UserID        string
	CodeChallenge string
	RedirectURI   string
	ExpiresAt     time.Time
}

// CreateAuthorizationCode inserts code.
func (q *Queries) CreateAuthorizationCode(code *AuthorizationCode) error {
	return q.db.Create(code).Error
}

// TakeAuthorizationCode deletes and returns the unexpired code with the given hash. Of
// concurrent callers one succeeds and the others get ErrNotFound.
func (q *Queries) TakeAuthorizationCode(hash string, now time.Time) (AuthorizationCode, error) {
	var code AuthorizationCode
	if err := q.db.Take(&code, "hash = ? AND expires_at > ?", hash, now).Error; err != nil {
		return code, err
	}
	return code, requireAffectedRow(q.db.Delete(&code))
}
