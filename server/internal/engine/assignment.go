package engine

import (
	"errors"
	"slices"

	"countersign/internal/problem"
	"countersign/internal/store"
	"countersign/internal/workflow"
)

// assignment is an assignee with the users who are eligible through it.
type assignment struct {
	assignee   store.Assignee
	candidates []store.Candidate
	// requiredGroup is the group from which splitByUser took the user.
	requiredGroup string
}

func (a assignment) isEmpty() bool {
	return len(a.candidates) == 0
}

// getName returns the name of the group or user of an assignment that is not empty.
func (a assignment) getName() string {
	if groupName := a.assignee.GetGroupDisplayName(); groupName != "" {
		return groupName
	}
	return a.candidates[0].DisplayName
}

// listRecipientIDs returns the candidates and their substitutes, each once.
func (a assignment) listRecipientIDs() []string {
	var ids []string
	for _, candidate := range a.candidates {
		ids = append(ids, candidate.UserID)
		if candidate.SubstituteID != "" {
			ids = append(ids, candidate.SubstituteID)
		}
	}
	slices.Sort(ids)
	return slices.Compact(ids)
}

// splitByUser returns one assignment for each candidate.
func (a assignment) splitByUser() []assignment {
	assignments := make([]assignment, len(a.candidates))
	for index, candidate := range a.candidates {
		assignments[index] = assignment{
			assignee: store.NewUserAssignee(candidate.UserID), candidates: []store.Candidate{candidate}, requiredGroup: a.assignee.GetGroupName(),
		}
	}
	return assignments
}

// narrowForTask keeps the first candidate only if task is parallel. Each such
// task needs a person of its own, which a group cannot guarantee: its last
// eligible member might answer another task of the step.
func (a assignment) narrowForTask(task *store.Task) assignment {
	if !task.IsParallel || a.isEmpty() {
		return a
	}
	return a.splitByUser()[0]
}

// openStep creates the tasks of step and notifies their assignees.
func (tx *transaction) openStep(step *workflow.Step) error {
	initiator, err := tx.q.GetUser(tx.instance.InitiatorID)
	if err != nil {
		return err
	}
	template := tx.newTask(step, initiator)
	target, err := tx.resolveAssignment(&template, step.Assignee, initiator)
	if err != nil {
		return err
	}
	if target.isEmpty() {
		if target, err = tx.findAssignment(&template, store.NewGroupAssignee(tx.instance.OwnerGroup)); err != nil {
			return err
		}
		if target.isEmpty() {
			return problem.Newf(problem.CodeNoEligibleAssignee,
				"Nobody can take the step “%s”. Ask your administrator to assign someone, then send this again.", step.Name)
		}
	} else if step.Completion == workflow.CompletionAll && step.Assignee.Group != "" {
		template.IsParallel = true
		return tx.createTasks(template, splitParallelAssignment(target))
	}
	return tx.createTasks(template, []assignment{target})
}

// splitParallelAssignment gives each member a task. A member substitutes for no other member.
func splitParallelAssignment(group assignment) []assignment {
	isMember := make(map[string]bool, len(group.candidates))
	for _, candidate := range group.candidates {
		isMember[candidate.UserID] = true
	}
	group.candidates = removeIneligible(group.candidates, nil, isMember)
	return group.splitByUser()
}

// newTask returns a task for step that lacks only its id and assignee.
func (tx *transaction) newTask(step *workflow.Step, initiator store.User) store.Task {
	task := store.Task{
		InstanceID: tx.instance.ID, VersionID: tx.instance.VersionID, StepID: step.ID,
		VisitNumber: tx.instance.EntryCount, EntryNumber: tx.instance.EntryCount,
		ReceivedAt: tx.now, DueAt: store.NoDueDate,
	}
	if !step.AllowInitiator && step.Assignee.Role != workflow.RoleInitiator {
		task.ExcludedUserID = initiator.ID
	}
	if step.DueIn > 0 {
		task.DueAt = tx.now.Add(step.DueIn)
		task.RemindAt = new(task.DueAt)
	}
	tx.setDisplayColumns(&task, initiator.DisplayName)
	return task
}

func (tx *transaction) createTasks(template store.Task, assignments []assignment) error {
	tasks := make([]store.Task, len(assignments))
	var notifications []store.Notification
	for index, target := range assignments {
		task := template
		task.ID, task.Assignee, task.RequiredGroup = store.NewID(), target.assignee, target.requiredGroup
		tasks[index] = task
		tx.affectedAssignees = append(tx.affectedAssignees, task.Assignee)
		notifications = append(notifications, tx.newAssignmentNotifications(&task, target)...)
	}
	if err := tx.q.CreateTasks(tasks); err != nil {
		return err
	}
	return tx.notify(notifications)
}

// resolveAssignment applies a definition's assignee rule to task.
func (tx *transaction) resolveAssignment(task *store.Task, rule *workflow.Assignee, initiator store.User) (assignment, error) {
	var userID string
	switch {
	case rule.Group != "":
		return tx.findAssignment(task, store.NewGroupAssignee(rule.Group))
	case rule.User != "":
		user, err := tx.q.GetUserByEmail(rule.User)
		if err != nil && !errors.Is(err, store.ErrNotFound) {
			return assignment{}, err
		}
		userID = user.ID
	case rule.Field != "":
		userID = workflow.DecodeValue[string](tx.values[rule.Field])
	case rule.Role == workflow.RoleInitiator:
		userID = initiator.ID
	case rule.Role == workflow.RoleManager && initiator.ManagerID != nil:
		userID = *initiator.ManagerID
	}
	if userID == "" {
		return assignment{}, nil
	}
	return tx.findAssignment(task, store.NewUserAssignee(userID))
}

// findAssignment returns the users who could answer task if it were given to assignee.
func (tx *transaction) findAssignment(task *store.Task, assignee store.Assignee) (assignment, error) {
	candidates, err := tx.q.ListCandidates(assignee, tx.now)
	isIneligible := tx.listIneligibleUsers(task)
	return assignment{assignee: assignee, candidates: removeIneligible(candidates, isIneligible, isIneligible)}, err
}

// listIneligibleUsers returns the users who may not answer task: the excluded
// initiator, and everyone who has a part in another task of its parallel step.
func (tx *transaction) listIneligibleUsers(task *store.Task) map[string]bool {
	isIneligible := map[string]bool{task.ExcludedUserID: true}
	for _, sibling := range tx.tasks {
		if sibling.VisitNumber == task.VisitNumber && sibling.ID != task.ID {
			for _, userID := range []string{sibling.Assignee.GetUserID(), sibling.ClaimedByID, sibling.ClosedByID} {
				isIneligible[userID] = true
			}
		}
	}
	return isIneligible
}

func removeIneligible(candidates []store.Candidate, isIneligibleUser, isIneligibleSubstitute map[string]bool) []store.Candidate {
	for index, candidate := range candidates {
		if isIneligibleSubstitute[candidate.SubstituteID] {
			candidates[index].SubstituteID = ""
		}
	}
	return slices.DeleteFunc(candidates, func(candidate store.Candidate) bool { return isIneligibleUser[candidate.UserID] })
}

// transferTask gives an open task to target. The task keeps its id and due date,
// so the draft of a user who still holds it stays valid.
func (tx *transaction) transferTask(task *store.Task, target assignment, kind store.EntryKind, comment string) error {
	entry := store.HistoryEntry{Kind: kind, StepID: task.StepID, TargetName: target.getName(), Comment: comment}
	if err := tx.recordEntry(entry); err != nil {
		return err
	}
	task.Assignee, task.RequiredGroup, task.ClaimedByID = target.assignee, target.requiredGroup, ""
	task.EntryNumber, task.ReceivedAt = tx.instance.EntryCount, tx.now
	tx.affectedAssignees = append(tx.affectedAssignees, task.Assignee)
	if err := tx.q.UpdateTask(task); err != nil {
		return err
	}
	return tx.notify(tx.newAssignmentNotifications(task, target))
}

// listHolderIDs returns the users who are expected to answer an open task.
func (tx *transaction) listHolderIDs(task *store.Task) ([]string, error) {
	assignee := task.Assignee
	if task.ClaimedByID != "" {
		assignee = store.NewUserAssignee(task.ClaimedByID)
	}
	holders, err := tx.findAssignment(task, assignee)
	return holders.listRecipientIDs(), err
}
