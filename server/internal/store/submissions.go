package store

import "time"

// Submission is a row of submissions: the stored answer to a command with a client id.
type Submission struct {
	UserID      string `gorm:"primaryKey"`
	ID          string `gorm:"primaryKey"`
	RequestHash string
	InstanceID  string
	Signature   string
	Status      string
	CreatedAt   time.Time
}

// GetSubmission returns a user's submission, or ErrNotFound.
func (q *Queries) GetSubmission(userID, id string) (Submission, error) {
	var submission Submission
	err := q.db.Take(&submission, "user_id = ? AND id = ?", userID, id).Error
	return submission, err
}

// CreateSubmission inserts submission.
func (q *Queries) CreateSubmission(submission *Submission) error {
	return q.db.Create(submission).Error
}
