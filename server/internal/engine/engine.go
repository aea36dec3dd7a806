// Package engine runs workflows: it stores definitions, applies submissions,
// assigns tasks, and decides who may see or change an instance.
package engine

import (
	"sync"
	"time"

	"countersign/internal/auth"
	"countersign/internal/problem"
	"countersign/internal/store"
)

// StatusActive is the status of an instance that has not ended. Every other
// status is a workflow.EndStatus.
const StatusActive = "Active"

// ReauthVerifier checks the token that a requiresReauth path needs.
type ReauthVerifier interface {
	// VerifyReauthToken returns the method by which the user confirmed the submission.
	VerifyReauthToken(token, sessionID, submissionID string) (method string, ok bool)
}

// Change describes a committed write to one instance.
type Change struct {
	InstanceID string
	// UserIDs are the users whose inbox or view of the instance may have changed.
	UserIDs       []string
	Notifications []store.Notification
}

// Options holds the dependencies of an Engine.
type Options struct {
	Store *store.Store
	Now   func() time.Time
	// Reauth may be nil in a process that takes no submissions.
	Reauth ReauthVerifier
	// Listener, if set, is called after each commit. It must not block.
	Listener func(Change)
	// EmitsEvents stores an InstanceEvent with each transition. Only webhooks read them.
	EmitsEvents bool
}

// Engine is safe for concurrent use, also by several processes on one database.
type Engine struct {
	options Options
	// versions caches *Version by id. A version never changes, so it is never stale.
	versions sync.Map
}

// New returns an Engine.
func New(options Options) *Engine {
	return &Engine{options: options}
}

func (e *Engine) getNow() time.Time {
	return store.NormalizeTime(e.options.Now())
}

func (e *Engine) newViewer(caller auth.Caller) store.Viewer {
	return store.Viewer{UserID: caller.UserID, Now: e.getNow()}
}

// A missing row and one that the caller may not see get the same answer.
var (
	errWorkflowNotFound   = problem.New(problem.CodeNotFound, "This workflow is no longer available.")
	errTaskNotFound       = problem.New(problem.CodeNotFound, "This task is no longer available to you.")
	errInstanceNotFound   = problem.New(problem.CodeNotFound, "This request does not exist, or you do not have access to it.")
	errAttachmentNotFound = problem.New(problem.CodeNotFound, "This file does not exist, or you do not have access to it.")
)

// groupBy collects items by key, in their order.
func groupBy[Item any](items []Item, getKey func(Item) string) map[string][]Item {
	groups := make(map[string][]Item)
	for _, item := range items {
		groups[getKey(item)] = append(groups[getKey(item)], item)
	}
	return groups
}
