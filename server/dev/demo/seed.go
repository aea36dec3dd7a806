package demo

import (
	"context"
	"embed"
	"fmt"
	"io/fs"
	"path"
	"time"

	"golang.org/x/crypto/bcrypt"

	"countersign/internal/attachment"
	"countersign/internal/auth"
	"countersign/internal/engine"
	"countersign/internal/store"
)

//go:embed workflows
var workflowFiles embed.FS

// Options says what Seed creates, and where.
type Options struct {
	// Store must have no users yet.
	Store        *store.Store
	DataDir      string
	Organization Organization
	// IncludeWork adds open and finished instances to the users and workflows.
	IncludeWork bool
}

// seeder acts as the demo users, on a clock that it sets to the time of each action.
type seeder struct {
	store       *store.Store
	engine      *engine.Engine
	attachments *attachment.Service
	// callers is keyed by email address.
	callers map[string]auth.Caller
	// endTime is the real time at which seeding began. Every action precedes it.
	endTime time.Time
	now     time.Time
}

// Seed creates an organization's users, workflows and, optionally, work.
func Seed(ctx context.Context, options Options) error {
	directory, err := attachment.OpenDirectory(options.DataDir)
	if err != nil {
		return err
	}
	now := time.Now()
	s := &seeder{store: options.Store, callers: map[string]auth.Caller{}, endTime: now, now: now}
	getNow := func() time.Time { return store.NormalizeTime(s.now) }
	s.engine = engine.New(engine.Options{Store: s.store, Now: getNow, Reauth: acceptingVerifier{}})
	s.attachments = attachment.NewService(s.store, directory, s.engine, getNow)

	if err := s.createUsers(ctx, options.Organization.Users); err != nil {
		return fmt.Errorf("create users: %w", err)
	}
	if err := s.applyWorkflows(ctx, options.Organization.Slug); err != nil {
		return fmt.Errorf("apply workflows: %w", err)
	}
	if !options.IncludeWork {
		return nil
	}
	return s.runScenarios(ctx, options.Organization.listScenarios(s))
}

// acceptingVerifier stands in for the identity confirmations of the seeded history.
type acceptingVerifier struct{}

func (acceptingVerifier) VerifyReauthToken(_, _, _ string) (method string, ok bool) {
	return "biometric", true
}

func (s *seeder) createUsers(ctx context.Context, users []User) error {
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(Password), bcrypt.MinCost)
	if err != nil {
		return err
	}
	return s.store.Write(ctx, func(queries *store.Queries) error {
		for _, user := range users {
			row := store.User{ID: store.NewID(), Email: user.Email, DisplayName: user.DisplayName, PasswordHash: string(passwordHash)}
			if manager, ok := s.callers[user.ManagerEmail]; ok {
				row.ManagerID = &manager.UserID
			}
			if err := queries.CreateUser(&row, user.Groups); err != nil {
				return err
			}
			s.callers[user.Email] = auth.Caller{UserID: row.ID, Email: user.Email, DisplayName: user.DisplayName, Groups: user.Groups}
		}
		return nil
	})
}

func (s *seeder) applyWorkflows(ctx context.Context, slug string) error {
	fileNames, err := fs.Glob(workflowFiles, path.Join("workflows", slug, "*.yaml"))
	if err != nil {
		return err
	}
	files := make([]engine.DefinitionFile, len(fileNames))
	for index, fileName := range fileNames {
		source, err := workflowFiles.ReadFile(fileName)
		if err != nil {
			return err
		}
		files[index] = engine.DefinitionFile{Name: fileName, Source: source}
	}
	_, err = s.engine.ApplyDefinitions(ctx, files)
	return err
}

// formatDate returns the calendar date at an offset from today.
func (s *seeder) formatDate(offset time.Duration) string {
	return s.endTime.Add(offset).Format(time.DateOnly)
}
