package store

import "time"

// PasswordLink is a row of password_links. The link's secret is derived from ID and is not stored.
type PasswordLink struct {
	ID           string
	UserID       string
	IsInvitation bool
	IsMailed     bool
	CreatedAt    time.Time
	ExpiresAt    time.Time
}

// CreatePasswordLink inserts link.
func (q *Queries) CreatePasswordLink(link *PasswordLink) error {
	return q.db.Create(link).Error
}

// GetPasswordLink returns the link with the given id, or ErrNotFound if it is used or expired at now.
func (q *Queries) GetPasswordLink(id string, now time.Time) (PasswordLink, error) {
	var link PasswordLink
	err := q.db.Take(&link, "id = ? AND expires_at > ?", id, now).Error
	return link, err
}

// HasResetLinkSince reports whether a password reset link was created for a user after since.
func (q *Queries) HasResetLinkSince(userID string, since time.Time) (bool, error) {
	var count int64
	err := q.db.Model(&PasswordLink{}).
		Where("user_id = ? AND NOT is_invitation AND created_at > ?", userID, since).Count(&count).Error
	return count > 0, err
}

// ListUnmailedPasswordLinkIDs returns the ids of up to limit unexpired links, those that expire first.
func (q *Queries) ListUnmailedPasswordLinkIDs(limit int, now time.Time) ([]string, error) {
	var ids []string
	err := q.db.Model(&PasswordLink{}).Where("is_mailed = ? AND expires_at > ?", false, now).
		Order("expires_at").Limit(limit).Pluck("id", &ids).Error
	return ids, err
}

// MarkPasswordLinkMailed records that the mail of a link was sent.
func (q *Queries) MarkPasswordLinkMailed(id string) error {
	return q.db.Exec("UPDATE password_links SET is_mailed = ? WHERE id = ?", true, id).Error
}

// DeletePasswordLink deletes a link. Of concurrent callers one succeeds and the others get ErrNotFound.
func (q *Queries) DeletePasswordLink(id string) error {
	return requireAffectedRow(q.db.Exec("DELETE FROM password_links WHERE id = ?", id))
}

// DeletePasswordLinks deletes every link of a user.
func (q *Queries) DeletePasswordLinks(userID string) error {
	return q.db.Exec("DELETE FROM password_links WHERE user_id = ?", userID).Error
}
