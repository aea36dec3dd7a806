package store

import (
	"time"

	"gorm.io/gorm/clause"
)

// Absence is a row of absences. A user has at most one.
type Absence struct {
	UserID       string `gorm:"primaryKey"`
	SubstituteID string
	TimeZone     string
	StartsAt     time.Time
	// EndsAt is the first instant after the last day.
	EndsAt time.Time
}

// GetAbsence returns a user's absence unless it has ended at now, or ErrNotFound.
func (q *Queries) GetAbsence(userID string, now time.Time) (Absence, error) {
	var absence Absence
	err := q.db.Take(&absence, "user_id = ? AND ends_at > ?", userID, now).Error
	return absence, err
}

// SetAbsence inserts or replaces a user's absence.
func (q *Queries) SetAbsence(absence *Absence) error {
	return q.db.Clauses(clause.OnConflict{UpdateAll: true}).Create(absence).Error
}

// DeleteAbsence removes a user's absence, if there is one.
func (q *Queries) DeleteAbsence(userID string) error {
	return q.db.Delete(&Absence{}, "user_id = ?", userID).Error
}
