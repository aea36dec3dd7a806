package store

import "time"

// PasswordLink is a row of password_links. The link's secret is derived from ID and is not stored.
type PasswordLink struct {
	ID           string
	UserID       string
	IsInvitation bool
	MailPending  bool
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

// ListPendingPasswordLinkIDs returns at most limit invitations, or reset links, that have
// MailPending and are valid at now.
func (q *Queries) ListPendingPasswordLinkIDs(isInvitation bool, now time.Time, limit int) ([]string, error) {
	var ids []string
	err := q.db.Model(&PasswordLink{}).Where("mail_pending AND is_invitation = ? AND expires_at > ?", isInvitation, now).
		Order("expires_at").Limit(limit).Pluck("id", &ids).Error
	return ids, err
}

// ClaimPasswordLinkMail clears MailPending and returns those of ids that still had it.
func (q *Queries) ClaimPasswordLinkMail(ids []string) ([]string, error) {
	var claimedIDs []string
	err := q.db.Raw("UPDATE password_links SET mail_pending = FALSE WHERE mail_pending AND id IN ? RETURNING id", ids).
		Scan(&claimedIDs).Error
	return claimedIDs, err
}

// DeletePasswordLink deletes a link. Of concurrent callers one succeeds and the others get ErrNotFound.
func (q *Queries) DeletePasswordLink(id string) error {
	return requireAffectedRow(q.db.Exec("DELETE FROM password_links WHERE id = ?", id))
}

// DeletePasswordLinks deletes every link of a user.
func (q *Queries) DeletePasswordLinks(userID string) error {
	return q.db.Exec("DELETE FROM password_links WHERE user_id = ?", userID).Error
}
