// Package user manages the life cycle of users and imports them from CSV files.
package user

import (
	"context"
	"errors"
	"fmt"
	"time"

	"countersign/internal/auth"
	"countersign/internal/engine"
	"countersign/internal/store"
)

// TaskReconciler moves the open tasks that a change of users has left without an assignee.
type TaskReconciler interface {
	ReconcileTasks(queries *store.Queries) (engine.Reconciliation, error)
}

// Service changes users on behalf of an administrator.
type Service struct {
	Store *store.Store
	Auth  *auth.Service
	Tasks TaskReconciler
	Now   func() time.Time
}

// Changes lists what Update replaces. A nil field keeps its value.
type Changes struct {
	Email        *string
	DisplayName  *string
	Groups       *[]string
	ManagerEmail *string
	// UnbindOIDC lets the next OpenID Connect sign-in with the user's email bind a new identity.
	UnbindOIDC bool
}

// Add creates a user. With an empty password the user cannot sign in with one before Invite.
func (s *Service) Add(ctx context.Context, profile Profile, password string) (store.User, error) {
	profile, err := normalizeProfile(profile)
	if err != nil {
		return store.User{}, err
	}
	user := s.newUser(profile)
	if password != "" {
		if user.PasswordHash, err = s.Auth.HashPassword(password); err != nil {
			return store.User{}, err
		}
	}
	_, err = s.writeAndReconcile(ctx, func(queries *store.Queries) (err error) {
		if err := requireUnusedEmail(queries, profile.Email, user.ID); err != nil {
			return err
		}
		if user.ManagerID, err = resolveManager(queries, profile.ManagerEmail, user.ID); err != nil {
			return err
		}
		return queries.CreateUser(&user, profile.Groups)
	})
	return user, err
}

// Update applies changes to the user with the given email.
func (s *Service) Update(ctx context.Context, email string, changes Changes) (engine.Reconciliation, error) {
	return s.writeAndReconcile(ctx, func(queries *store.Queries) error {
		user, err := findUser(queries, email)
		if err != nil {
			return err
		}
		if err := updateProfile(queries, user, changes); err != nil {
			return err
		}
		if changes.UnbindOIDC {
			if err := queries.UnbindOIDCIdentity(user.ID); err != nil {
				return err
			}
		}
		if changes.Groups == nil {
			return nil
		}
		groups, err := normalizeGroups(*changes.Groups)
		if err != nil {
			return err
		}
		return queries.SetUserGroups(user.ID, groups)
	})
}

// Disable ends the sessions and links of a user, refuses further sign-ins and moves the user's open tasks.
func (s *Service) Disable(ctx context.Context, email string) (engine.Reconciliation, error) {
	return s.writeAndReconcile(ctx, func(queries *store.Queries) error {
		user, err := findUser(queries, email)
		if err != nil {
			return err
		}
		if err := queries.RevokeUserAccess(user.ID, ""); err != nil {
			return err
		}
		return queries.SetUserDisabled(user.ID, true)
	})
}

// Enable lets a disabled user sign in again.
func (s *Service) Enable(ctx context.Context, email string) (engine.Reconciliation, error) {
	return s.writeAndReconcile(ctx, func(queries *store.Queries) error {
		user, err := findUser(queries, email)
		if err != nil {
			return err
		}
		return queries.SetUserDisabled(user.ID, false)
	})
}

// Invite issues an invitation link for each email, all or none. It replaces earlier links.
func (s *Service) Invite(ctx context.Context, emails []string) ([]auth.PasswordLink, error) {
	if s.Auth.UsesOIDC() {
		return nil, errors.New("invitations are for password sign-in, and COUNTERSIGN_OIDC_ISSUER is set")
	}
	links := make([]auth.PasswordLink, len(emails))
	err := s.Store.Write(ctx, func(queries *store.Queries) error {
		for index, email := range emails {
			user, err := findUser(queries, email)
			if err != nil {
				return err
			}
			if user.Disabled {
				return fmt.Errorf("user %s is disabled; enable the user first", user.Email)
			}
			if links[index], err = s.Auth.CreateInvitation(queries, user); err != nil {
				return err
			}
		}
		return nil
	})
	return links, err
}

// List returns every user, ordered by email.
func (s *Service) List(ctx context.Context) ([]Account, error) {
	return loadAccounts(s.Store.ReadCancelable(ctx))
}

// Search returns up to limit enabled users whose name or email contains text, ordered by name,
// that follow the user afterID if it is set.
func (s *Service) Search(ctx context.Context, text, afterID string, limit int) ([]store.User, error) {
	return s.Store.Read(ctx).SearchEnabledUsers(text, afterID, limit)
}

func (s *Service) newUser(profile Profile) store.User {
	return store.User{ID: store.NewID(), Email: profile.Email, DisplayName: profile.DisplayName, CreatedAt: store.NormalizeTime(s.Now())}
}

func (s *Service) writeAndReconcile(ctx context.Context, operation func(*store.Queries) error) (result engine.Reconciliation, err error) {
	err = s.Store.Write(ctx, func(queries *store.Queries) (err error) {
		// On PostgreSQL this also keeps two concurrent changes from forming a manager cycle.
		if err := queries.LockAssignments(); err != nil {
			return err
		}
		if err := operation(queries); err != nil {
			return err
		}
		result, err = s.Tasks.ReconcileTasks(queries)
		return err
	})
	return result, err
}

func updateProfile(queries *store.Queries, user store.User, changes Changes) (err error) {
	if changes.Email != nil {
		if user.Email, err = normalizeEmail("email", *changes.Email); err != nil {
			return err
		}
		if err := requireUnusedEmail(queries, user.Email, user.ID); err != nil {
			return err
		}
		// Earlier links went to the previous address.
		if err := queries.DeletePasswordLinks(user.ID); err != nil {
			return err
		}
	}
	if changes.DisplayName != nil {
		if user.DisplayName, err = normalizeName("name", *changes.DisplayName); err != nil {
			return err
		}
	}
	if changes.ManagerEmail != nil {
		if user.ManagerID, err = resolveManager(queries, *changes.ManagerEmail, user.ID); err != nil {
			return err
		}
	}
	return queries.UpdateUserProfile(user)
}

func findUser(queries *store.Queries, email string) (store.User, error) {
	user, err := queries.GetUserByEmail(auth.NormalizeEmail(email))
	if errors.Is(err, store.ErrNotFound) {
		return user, fmt.Errorf("no user has the email %q", email)
	}
	return user, err
}

func requireUnusedEmail(queries *store.Queries, email, userID string) error {
	owner, err := queries.GetUserByEmail(email)
	if err == nil && owner.ID != userID {
		return fmt.Errorf("a user with the email %s already exists", email)
	}
	if errors.Is(err, store.ErrNotFound) {
		return nil
	}
	return err
}

// resolveManager returns the id of the manager of userID, or nil if managerEmail is empty.
func resolveManager(queries *store.Queries, managerEmail, userID string) (*string, error) {
	if managerEmail == "" {
		return nil, nil
	}
	manager, err := findUser(queries, managerEmail)
	if err != nil {
		return nil, fmt.Errorf("manager: %w", err)
	}
	visitedIDs := map[string]bool{userID: true}
	for superior := manager; !visitedIDs[superior.ID]; {
		if superior.ManagerID == nil {
			return &manager.ID, nil
		}
		visitedIDs[superior.ID] = true
		if superior, err = queries.GetUser(*superior.ManagerID); err != nil {
			return nil, err
		}
	}
	return nil, fmt.Errorf("manager %s would create a manager cycle", manager.Email)
}
