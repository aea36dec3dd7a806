package demo

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"time"

	"countersign/internal/auth"
	"countersign/internal/engine"
	"countersign/internal/problem"
	"countersign/internal/store"
	"countersign/internal/workflow"
)

const (
	hour = time.Hour
	day  = 24 * time.Hour
	// unreadNotificationAge is the age up to which seeded notifications stay unread.
	unreadNotificationAge = 20 * hour
	absenceDuration       = 14 * day
	maxListedRowCount     = 10_000
)

// fieldValues holds JSON-encodable values by field key. A file value is uploaded and replaced by its id.
type fieldValues map[string]any

// scenario is the life of one instance. Its first action starts it.
type scenario struct {
	definitionID string
	actions      []action
}

type actionKind string

const (
	actionSubmit   actionKind = "submit"
	actionComment  actionKind = "comment"
	actionWithdraw actionKind = "withdraw"
	actionClaim    actionKind = "claim"
	actionDelegate actionKind = "delegate"
	actionAbsence  actionKind = "absence"
)

// action is what one user does, age before the end of seeding.
type action struct {
	kind       actionKind
	age        time.Duration
	actorEmail string
	pathID     string
	values     fieldValues
	comment    string
	// targetEmail is the delegate or the substitute.
	targetEmail string
}

func newScenario(definitionID string, age time.Duration, initiatorEmail string, values fieldValues, actions ...action) scenario {
	start := choosePath(age, initiatorEmail, "submit").withValues(values)
	return scenario{definitionID: definitionID, actions: append([]action{start}, actions...)}
}

func choosePath(age time.Duration, actorEmail, pathID string) action {
	return action{kind: actionSubmit, age: age, actorEmail: actorEmail, pathID: pathID}
}

func addComment(age time.Duration, actorEmail, comment string) action {
	return action{kind: actionComment, age: age, actorEmail: actorEmail, comment: comment}
}

func withdrawInstance(age time.Duration, actorEmail, reason string) action {
	return action{kind: actionWithdraw, age: age, actorEmail: actorEmail, comment: reason}
}

func claimTask(age time.Duration, actorEmail string) action {
	return action{kind: actionClaim, age: age, actorEmail: actorEmail}
}

func delegateTask(age time.Duration, actorEmail, delegateEmail string) action {
	return action{kind: actionDelegate, age: age, actorEmail: actorEmail, targetEmail: delegateEmail}
}

// startAbsence makes the actor absent for absenceDuration.
func startAbsence(age time.Duration, actorEmail, substituteEmail string) action {
	return action{kind: actionAbsence, age: age, actorEmail: actorEmail, targetEmail: substituteEmail}
}

func (a action) withValues(values fieldValues) action {
	a.values = values
	return a
}

func (a action) withComment(comment string) action {
	a.comment = comment
	return a
}

// runScenarios performs the actions of all scenarios in time order, so that signatures ascend.
func (s *seeder) runScenarios(ctx context.Context, scenarios []scenario) error {
	type event struct {
		age time.Duration
		run func() error
	}
	events := []event{
		{unreadNotificationAge, func() error { return s.dismissNotifications(ctx) }},
		{0, func() error { return s.engine.ProcessDueTasks(ctx) }},
	}
	for _, current := range scenarios {
		var instanceID string
		for _, step := range current.actions {
			events = append(events, event{step.age, func() (err error) {
				if instanceID, err = s.performAction(ctx, current.definitionID, instanceID, step); err != nil {
					return fmt.Errorf("seed %s, %s by %s at age %s: %w", current.definitionID, step.kind, step.actorEmail, step.age, err)
				}
				return nil
			}})
		}
	}
	slices.SortStableFunc(events, func(a, b event) int { return cmp.Compare(b.age, a.age) })
	for _, next := range events {
		s.now = s.endTime.Add(-next.age)
		if err := next.run(); err != nil {
			return err
		}
	}
	return nil
}

// performAction returns the id of the instance. An empty instanceID starts one.
func (s *seeder) performAction(ctx context.Context, definitionID, instanceID string, step action) (string, error) {
	caller := s.callers[step.actorEmail]
	targetID := s.callers[step.targetEmail].UserID
	remark := engine.Remark{ID: store.NewID(), InstanceID: instanceID, Text: step.comment}
	switch step.kind {
	case actionSubmit:
		return s.submitForm(ctx, definitionID, instanceID, step)
	case actionComment:
		_, err := s.engine.AddComment(ctx, caller, remark)
		return instanceID, err
	case actionWithdraw:
		return instanceID, s.engine.WithdrawInstance(ctx, caller, remark)
	case actionAbsence:
		return instanceID, s.engine.SetAbsence(ctx, caller, engine.Absence{
			Substitute: engine.Person{ID: targetID}, StartsOn: s.now.UTC(), EndsOn: s.now.UTC().Add(absenceDuration), Location: time.UTC,
		})
	case actionClaim, actionDelegate:
		taskID, err := s.findTaskID(ctx, caller, instanceID)
		if err != nil {
			return "", err
		}
		if step.kind == actionClaim {
			return instanceID, s.engine.ClaimTask(ctx, caller, taskID)
		}
		transfer := engine.Transfer{ID: store.NewID(), TaskID: taskID, UserID: targetID, Comment: step.comment}
		return instanceID, s.engine.DelegateTask(ctx, caller, transfer)
	default:
		return "", fmt.Errorf("unknown action kind %q", step.kind)
	}
}

func (s *seeder) submitForm(ctx context.Context, definitionID, instanceID string, step action) (string, error) {
	caller := s.callers[step.actorEmail]
	values, err := s.encodeValues(ctx, caller, step.values)
	if err != nil {
		return "", err
	}
	submission := engine.Submission{ID: store.NewID(), DefinitionID: definitionID, PathID: step.pathID, Values: values, Comment: step.comment}
	if instanceID != "" {
		if submission.TaskID, err = s.findTaskID(ctx, caller, instanceID); err != nil {
			return "", err
		}
	}
	result, err := s.engine.Submit(ctx, caller, submission)
	if problem.GetCode(err) == problem.CodeReauthRequired {
		submission.ReauthToken = "confirmed"
		result, err = s.engine.Submit(ctx, caller, submission)
	}
	return result.InstanceID, err
}

func (s *seeder) encodeValues(ctx context.Context, caller auth.Caller, values fieldValues) (workflow.Values, error) {
	encoded := workflow.Values{}
	for key, value := range values {
		if attached, isFile := value.(file); isFile {
			id, err := s.uploadFile(ctx, caller, attached)
			if err != nil {
				return nil, fmt.Errorf("upload %s: %w", attached.name, err)
			}
			value = []string{id}
		}
		var err error
		if encoded[key], err = json.Marshal(value); err != nil {
			return nil, err
		}
	}
	return encoded, nil
}

func (s *seeder) findTaskID(ctx context.Context, caller auth.Caller, instanceID string) (string, error) {
	inbox, err := s.engine.ListTasks(ctx, caller, engine.InboxRequest{PageRequest: engine.PageRequest{Limit: maxListedRowCount}})
	if err != nil {
		return "", err
	}
	for _, task := range inbox.Items {
		if task.InstanceID == instanceID {
			return task.ID, nil
		}
	}
	return "", errors.New("the actor has no open task in the instance")
}

// dismissNotifications marks the notifications so far as read and mailed.
func (s *seeder) dismissNotifications(ctx context.Context) error {
	return s.store.Write(ctx, func(queries *store.Queries) error {
		for _, caller := range s.callers {
			if err := queries.MarkAllNotificationsRead(caller.UserID); err != nil {
				return err
			}
		}
		ids, err := queries.ListPendingMailNotificationIDs(maxListedRowCount)
		if err == nil {
			_, err = queries.ClaimNotificationMail(ids)
		}
		return err
	})
}
