// Package user manages the life cycle of users and imports them from CSV files.
package user

import (
	"context"

	"countersign/internal/store"
)

// Service changes users on behalf of an administrator.
type Service struct {
	Store *store.Store
}

// Search returns up to limit enabled users whose name or email contains text, ordered by name,
// that follow the user afterID if it is set.
func (s *Service) Search(ctx context.Context, text, afterID string, limit int) ([]store.User, error) {
	return s.Store.Read(ctx).SearchEnabledUsers(text, afterID, limit)
}
