package store

import "gorm.io/gorm/clause"

// LockUser returns a user, or ErrNotFound, and blocks changes to the row until the transaction ends.
func (q *Queries) LockUser(id string) (User, error) {
	var user User
	err := q.db.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Take(&user, "id = ?", id).Error
	return user, err
}

// SetPasswordHash replaces the password of a user.
func (q *Queries) SetPasswordHash(userID, hash string) error {
	return q.db.Exec("UPDATE users SET password_hash = ? WHERE id = ?", hash, userID).Error
}

// GetUserByOIDCIdentity returns the user bound to issuer and subject, or ErrNotFound.
func (q *Queries) GetUserByOIDCIdentity(issuer, subject string) (User, error) {
	var user User
	err := q.db.Take(&user, "oidc_issuer = ? AND oidc_subject = ?", issuer, subject).Error
	return user, err
}

// BindOIDCIdentity binds a user to issuer and subject. It returns ErrNotFound if the user is
// bound to another identity.
func (q *Queries) BindOIDCIdentity(userID, issuer, subject string) error {
	return requireAffectedRow(q.db.Exec(`UPDATE users SET oidc_issuer = ?, oidc_subject = ?
		WHERE id = ? AND (oidc_subject IS NULL OR (oidc_issuer = ? AND oidc_subject = ?))`,
		issuer, subject, userID, issuer, subject))
}

// UnbindOIDCIdentity removes the OpenID Connect identity of a user.
func (q *Queries) UnbindOIDCIdentity(userID string) error {
	return q.db.Exec("UPDATE users SET oidc_issuer = NULL, oidc_subject = NULL WHERE id = ?", userID).Error
}

// UpdateUserProfile stores the email, display name and manager of user.
func (q *Queries) UpdateUserProfile(user User) error {
	return q.db.Exec("UPDATE users SET email = ?, display_name = ?, manager_id = ?, search_text = ? WHERE id = ?",
		user.Email, user.DisplayName, user.ManagerID, FoldSearchText(user.DisplayName, user.Email), user.ID).Error
}

// ListAllUsers returns every user, ordered by email.
func (q *Queries) ListAllUsers() ([]User, error) {
	var users []User
	err := q.db.Order("email").Find(&users).Error
	return users, err
}

// ListAllUserGroups returns every group membership, ordered by group name.
func (q *Queries) ListAllUserGroups() ([]UserGroup, error) {
	var memberships []UserGroup
	err := q.db.Order("group_name").Find(&memberships).Error
	return memberships, err
}

// SearchEnabledUsers returns up to limit users whose name or email contains text, ordered by
// name, that follow the user afterID if it is set.
func (q *Queries) SearchEnabledUsers(text, afterID string, limit int) ([]User, error) {
	query := q.db.Select("id", "email", "display_name").Where("NOT disabled").Where(searchTextMatches, BuildContainsPattern(text))
	if afterID != "" {
		query = query.Where("(search_text, id) > (SELECT search_text, id FROM users WHERE id = ?)", afterID)
	}
	var users []User
	err := query.Order("search_text, id").Limit(limit).Find(&users).Error
	return users, err
}
