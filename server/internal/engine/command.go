package engine

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"errors"
	"fmt"
	"strings"
	"unicode/utf8"

	"countersign/internal/auth"
	"countersign/internal/problem"
	"countersign/internal/store"
)

const maxCommentLength = 4000

var errIdempotencyConflict = problem.New(problem.CodeIdempotencyConflict,
	"This was already sent with different content. The first version was kept.")

// runCommand runs execute at most once for the caller and id. A repeat with the
// same content gets the first answer, before any other check; a repeat with
// other content is refused.
func (e *Engine) runCommand(
	ctx context.Context, caller auth.Caller, id string, content []any, execute func(*transaction) error,
) (store.Submission, error) {
	encodedContent, err := json.Marshal(content)
	if err != nil {
		return store.Submission{}, fmt.Errorf("encode the content of command %s: %w", id, err)
	}
	hash := sha256.Sum256(encodedContent)
	requestHash := hex.EncodeToString(hash[:])

	var record store.Submission
	err = e.write(ctx, caller, func(tx *transaction) (err error) {
		if err := tx.q.LockSubmission(caller.UserID, id); err != nil {
			return err
		}
		record, err = tx.q.GetSubmission(caller.UserID, id)
		if err == nil && record.RequestHash != requestHash {
			return errIdempotencyConflict
		}
		if !errors.Is(err, store.ErrNotFound) {
			return err
		}
		if err := execute(tx); err != nil {
			return err
		}
		record = store.Submission{
			UserID: caller.UserID, ID: id, RequestHash: requestHash, CreatedAt: tx.now,
			InstanceID: tx.instance.ID, Signature: tx.instance.Signature, Status: tx.instance.Status,
		}
		return tx.q.CreateSubmission(&record)
	})
	return record, err
}

// validateComment returns the message for an invalid comment, note or reason, or "".
func validateComment(text string, isRequired bool) string {
	switch {
	case isRequired && strings.TrimSpace(text) == "":
		return "Add a comment"
	case utf8.RuneCountInString(text) > maxCommentLength:
		return fmt.Sprintf("Use at most %d characters", maxCommentLength)
	case !store.IsStorableText(text):
		return "Remove the characters that are not text"
	}
	return ""
}

// checkComment is validateComment for a request that has the text under key.
func checkComment(key, text string, isRequired bool) error {
	if message := validateComment(text, isRequired); message != "" {
		return newFieldError(key, message)
	}
	return nil
}

func newFieldError(key, message string) error {
	return problem.NewValidation(message+".", map[string]string{key: message})
}
