package store

import (
	"database/sql"
	"time"
)

// Session is a row of sessions: one signed-in device.
type Session struct {
	ID               string
	UserID           string
	DeviceName       string
	BiometricKeyHash string
	UsedRefreshHash  string
	CreatedAt        time.Time
	LastUsedAt       time.Time
	ExpiresAt        time.Time
}

// RefreshToken is a row of refresh_tokens. ParentHash is empty for the first token of a session.
type RefreshToken struct {
	Hash       string `gorm:"primaryKey"`
	ParentHash string
	SessionID  string
}

// SessionUser is the enabled user who owns a session.
type SessionUser struct {
	ID          string
	Email       string
	DisplayName string
	Groups      []string
}

// CreateSession inserts session.
func (q *Queries) CreateSession(session *Session) error {
	return q.db.Create(session).Error
}

// GetSession returns the session with the given id, or ErrNotFound if it is absent or expired at now.
func (q *Queries) GetSession(id string, now time.Time) (Session, error) {
	var session Session
	err := q.db.Take(&session, "id = ? AND expires_at > ?", id, now).Error
	return session, err
}

// GetSessionUser returns the user of a session, or ErrNotFound if the session has ended or the
// user is disabled. It runs on every request, so it is one statement without reflection.
func (q *Queries) GetSessionUser(sessionID string, now time.Time) (SessionUser, error) {
	rows, err := q.db.Raw(`SELECT users.id, users.email, users.display_name, user_groups.group_name
		FROM sessions
		JOIN users ON users.id = sessions.user_id
		LEFT JOIN user_groups ON user_groups.user_id = users.id
		WHERE sessions.id = `+textParameter+` AND sessions.expires_at > ? AND NOT users.disabled`, sessionID, now).Rows()
	if err != nil {
		return SessionUser{}, err
	}
	defer func() { _ = rows.Close() }()

	var user SessionUser
	for rows.Next() {
		var group sql.NullString
		if err := rows.Scan(&user.ID, &user.Email, &user.DisplayName, &group); err != nil {
			return SessionUser{}, err
		}
		if group.Valid {
			user.Groups = append(user.Groups, group.String)
		}
	}
	if rows.Err() == nil && user.ID == "" {
		return SessionUser{}, ErrNotFound
	}
	return user, rows.Err()
}

// ListSessions returns up to limit live sessions of a user, newest first, that precede beforeID if it is set.
func (q *Queries) ListSessions(userID, beforeID string, limit int, now time.Time) ([]Session, error) {
	query := q.db.Where("user_id = ? AND expires_at > ?", userID, now)
	if beforeID != "" {
		query = query.Where("id < ?", beforeID)
	}
	var sessions []Session
	err := query.Order("id DESC").Limit(limit).Find(&sessions).Error
	return sessions, err
}

// RecordRefresh marks token as the last one used and extends its session. It reports false, and
// changes nothing, unless token is the last one used or a direct successor of it.
func (q *Queries) RecordRefresh(token RefreshToken, now, expiresAt time.Time) (bool, error) {
	result := q.db.Exec(`UPDATE sessions SET used_refresh_hash = ?, last_used_at = ?, expires_at = ?
		WHERE id = ? AND used_refresh_hash IN (?, ?)`,
		token.Hash, now, expiresAt, token.SessionID, token.Hash, token.ParentHash)
	return result.RowsAffected == 1, result.Error
}

// SetBiometricKeyHash replaces the biometric key of a session.
func (q *Queries) SetBiometricKeyHash(sessionID, hash string) error {
	return q.db.Exec("UPDATE sessions SET biometric_key_hash = ? WHERE id = ?", hash, sessionID).Error
}

// DeleteSession ends a session of a user and reports whether it existed.
func (q *Queries) DeleteSession(userID, sessionID string) (bool, error) {
	result := q.db.Exec("DELETE FROM sessions WHERE id = ? AND user_id = ?", sessionID, userID)
	return result.RowsAffected == 1, result.Error
}

// DeleteExpiredCredentials removes the sessions, codes, links and rate limit attempts that are expired at now.
func (q *Queries) DeleteExpiredCredentials(now time.Time) error {
	for _, table := range []string{"sessions", "authorization_codes", "password_links", "rate_limit_attempts"} {
		if err := q.db.Exec("DELETE FROM "+table+" WHERE expires_at <= ?", now).Error; err != nil {
			return err
		}
	}
	return nil
}

// RevokeUserAccess deletes a user's password links, authorization codes and sessions, except
// the session keptSessionID, which may be empty.
func (q *Queries) RevokeUserAccess(userID, keptSessionID string) error {
	if err := q.DeletePasswordLinks(userID); err != nil {
		return err
	}
	if err := q.db.Exec("DELETE FROM authorization_codes WHERE user_id = ?", userID).Error; err != nil {
		return err
	}
	return q.db.Exec("DELETE FROM sessions WHERE user_id = ? AND id <> ?", userID, keptSessionID).Error
}

// CreateRefreshToken inserts token.
func (q *Queries) CreateRefreshToken(token *RefreshToken) error {
	return q.db.Create(token).Error
}

// GetRefreshToken returns the token with the given hash, or ErrNotFound.
func (q *Queries) GetRefreshToken(hash string) (RefreshToken, error) {
	var token RefreshToken
	err := q.db.Take(&token, "hash = ?", hash).Error
	return token, err
}
