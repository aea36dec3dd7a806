package engine

import (
	"context"
	"encoding/json"
	"fmt"
	"maps"
	"slices"
	"strings"

	"countersign/internal/auth"
	"countersign/internal/problem"
	"countersign/internal/store"
	"countersign/internal/workflow"
)

// commentErrorKey is the fieldErrors key of a submission's comment. No field can have it.
const commentErrorKey = "$comment"

var errReauthRequired = problem.New(problem.CodeReauthRequired, "Confirm your identity to continue.")

// Submission starts an instance or, with TaskID, answers a task.
type Submission struct {
	// ID is the idempotency key.
	ID            string
	DefinitionID  string
	TaskID        string
	PathID        string
	Values        workflow.Values
	AttachmentIDs []string
	Comment       string
	ReauthToken   string
}

// SubmissionResult is the state of the instance right after a Submission.
type SubmissionResult struct {
	InstanceID string
	Signature  string
	Status     string
}

// Submit applies a submission in one transaction, at most once.
func (e *Engine) Submit(ctx context.Context, caller auth.Caller, submission Submission) (SubmissionResult, error) {
	confirmedBy := e.verifyReauthToken(caller, submission)
	record, err := e.runCommand(ctx, caller, submission.ID, submission.listContent(), func(tx *transaction) error {
		if submission.TaskID == "" {
			return tx.startInstance(submission, confirmedBy)
		}
		return tx.completeTask(submission, confirmedBy)
	})
	if err != nil {
		return SubmissionResult{}, err
	}
	return SubmissionResult{InstanceID: record.InstanceID, Signature: record.Signature, Status: record.Status}, nil
}

// verifyReauthToken returns the method that confirmed submission, or "".
func (e *Engine) verifyReauthToken(caller auth.Caller, submission Submission) string {
	if submission.ReauthToken == "" {
		return ""
	}
	method, ok := e.options.Reauth.VerifyReauthToken(submission.ReauthToken, caller.SessionID, submission.ID)
	if !ok {
		return ""
	}
	return method
}

// listContent returns what a repeat has to match. It decodes the values, so
// that key order and spacing make no difference.
func (s Submission) listContent() []any {
	values := make(map[string]any, len(s.Values))
	for key, encoded := range s.Values {
		var value any
		if json.Unmarshal(encoded, &value) != nil {
			value = string(encoded)
		}
		values[key] = value
	}
	attachmentIDs := slices.Sorted(slices.Values(s.AttachmentIDs))
	return []any{"submit", s.DefinitionID, s.TaskID, s.PathID, values, attachmentIDs, s.Comment}
}

// answer is a validated submission.
type answer struct {
	step  *workflow.Step
	path  *workflow.Path
	entry store.HistoryEntry
	// attachmentLinks holds the ids of new attachments by field key.
	attachmentLinks map[string][]string
	hasChangedCodes bool
}

func (tx *transaction) startInstance(submission Submission, confirmedBy string) (err error) {
	if tx.version, err = tx.engine.getStartableVersion(tx.q, tx.actor, submission.DefinitionID); err != nil {
		return err
	}
	step := tx.version.GetStartStep()
	tx.instance = &store.Instance{
		ID: store.NewID(), DefinitionID: tx.version.ID, VersionID: tx.version.VersionID, OwnerGroup: tx.version.OwnerGroup,
		Status: StatusActive, StepID: step.ID, StepName: step.Name, InitiatorID: tx.actor.UserID, StartedAt: tx.now,
	}
	answer, err := tx.acceptAnswer(submission, confirmedBy)
	if err != nil {
		return err
	}
	number, err := tx.q.IncrementSignatureCounter(tx.version.SignaturePrefix, tx.now.Year())
	if err != nil {
		return err
	}
	tx.instance.Signature = fmt.Sprintf("%s/%d/%04d", tx.version.SignaturePrefix, tx.now.Year(), number)
	answer.entry.Kind = store.EntryStarted
	return tx.followPath(answer)
}

func (tx *transaction) completeTask(submission Submission, confirmedBy string) error {
	task, err := tx.lockOwnTask(submission.TaskID)
	if err != nil {
		return err
	}
	if submission.DefinitionID != tx.instance.DefinitionID {
		return problem.New(problem.CodeValidationFailed, "This task belongs to another workflow. Open it again from the Inbox.")
	}
	answer, err := tx.acceptAnswer(submission, confirmedBy)
	if err != nil {
		return err
	}
	answer.entry.Kind = store.EntryCompleted
	if answer.entry.OnBehalfOfName, err = tx.recordSubstitution(task.AbsentUserID); err != nil {
		return err
	}
	if err := tx.closeTask(&task.Task, answer.path.ID); err != nil {
		return err
	}
	if answer.path == answer.step.Paths[0] && len(tx.listOpenTasks()) > 0 {
		return tx.recordPartialApproval(answer)
	}
	if err := tx.closeOpenTasks(); err != nil {
		return err
	}
	return tx.followPath(answer)
}

// recordSubstitution returns the name of the absent user for whom the actor
// answers, or "" if absentUserID is. The absent user becomes a participant.
func (tx *transaction) recordSubstitution(absentUserID string) (string, error) {
	if absentUserID == "" {
		return "", nil
	}
	absentUser, err := tx.q.GetUser(absentUserID)
	if err != nil {
		return "", err
	}
	return absentUser.DisplayName, tx.q.AddParticipant(tx.instance, absentUserID)
}

// acceptAnswer validates submission against the current step and sets tx.values.
func (tx *transaction) acceptAnswer(submission Submission, confirmedBy string) (*answer, error) {
	step := tx.version.FindStep(tx.instance.StepID)
	path := step.FindPath(submission.PathID)
	if path == nil {
		return nil, problem.New(problem.CodeValidationFailed, "This action is no longer available. Open the form again and choose another.")
	}
	applied, valueErrors := tx.version.ApplyValues(workflow.Submission{
		Step: step, Path: path, Groups: tx.actor.Groups, Stored: tx.values, Submitted: submission.Values,
	})
	fieldErrors := make(map[string]string)
	maps.Copy(fieldErrors, valueErrors)
	if message := validateComment(submission.Comment, path.RequiresComment); message != "" {
		fieldErrors[commentErrorKey] = message
	}
	if len(fieldErrors) > 0 {
		return nil, tx.newValidationError(fieldErrors)
	}
	if field := tx.version.FindBlockingField(step, tx.actor.Groups, applied.Values); field != nil && path.RequiresValidation {
		return nil, problem.Newf(problem.CodeValidationFailed,
			"This step needs “%s”, which you are not allowed to fill in. Have the task passed to someone in %s.",
			field.Label, strings.Join(field.ViewGroups, " or "))
	}
	if err := tx.checkPeople(applied.Values); err != nil {
		return nil, err
	}
	attachmentLinks, err := tx.checkAttachments(applied.Values, submission)
	if err != nil {
		return nil, err
	}
	if path.RequiresReauth && confirmedBy == "" {
		return nil, errReauthRequired
	}

	hasChangedCodes := !slices.Equal(tx.version.ListScannedValues(tx.values), tx.version.ListScannedValues(applied.Values))
	tx.values = applied.Values
	return &answer{
		step: step, path: path, attachmentLinks: attachmentLinks, hasChangedCodes: hasChangedCodes,
		entry: store.HistoryEntry{
			StepID: step.ID, PathID: path.ID, ConfirmedBy: confirmedBy,
			Comment: strings.TrimSpace(submission.Comment), Changes: string(workflow.EncodeJSON(applied.Changes)),
		},
	}, nil
}

// newValidationError names the first invalid field in its detail, for a client that shows only that.
func (tx *transaction) newValidationError(fieldErrors map[string]string) *problem.Error {
	detail := "Some fields need your attention."
	if message, hasError := fieldErrors[commentErrorKey]; hasError {
		detail = message + "."
	}
	for _, field := range tx.version.Fields {
		if message, hasError := fieldErrors[field.Key]; hasError {
			detail = fmt.Sprintf("Check “%s”. %s.", field.Label, message)
			break
		}
	}
	return problem.NewValidation(detail, fieldErrors)
}
