package engine

import (
	"countersign/internal/store"
	"countersign/internal/workflow"
)

var endEvents = map[workflow.EndStatus]store.InstanceEventType{
	workflow.EndCompleted: store.EventInstanceCompleted,
	workflow.EndRejected:  store.EventInstanceRejected,
	workflow.EndCancelled: store.EventInstanceCancelled,
}

// followPath moves the instance to the target of the answer's path.
func (tx *transaction) followPath(answer *answer) error {
	target := answer.path.ResolveTarget(tx.values)
	if target.StepID == "" {
		tx.setEndStatus(target.EndStatus)
		if err := tx.recordAnswer(answer); err != nil {
			return err
		}
		return tx.announceEnd()
	}

	step := tx.version.FindStep(target.StepID)
	tx.instance.StepID, tx.instance.StepName = step.ID, step.Name
	answer.entry.NextStepID = step.ID
	if err := tx.recordAnswer(answer); err != nil {
		return err
	}
	if err := tx.openStep(step); err != nil || answer.entry.Kind == store.EntryStarted {
		return err
	}
	return tx.emitEvent(store.EventInstanceAdvanced)
}

// recordPartialApproval stores an answer to a parallel step that waits for more.
func (tx *transaction) recordPartialApproval(answer *answer) error {
	if err := tx.recordAnswer(answer); err != nil {
		return err
	}
	for _, task := range tx.listOpenTasks() {
		if err := tx.refreshDisplayColumns(task, task.InitiatorName); err != nil {
			return err
		}
	}
	return nil
}

// recordAnswer stores the new values with their history entry, scanned codes and attachments.
func (tx *transaction) recordAnswer(answer *answer) error {
	tx.instance.FieldValues = string(workflow.EncodeJSON(tx.values))
	tx.instance.Title = tx.version.FormatTitle(tx.values)
	tx.instance.SearchText = store.FoldSearchText(tx.instance.Signature, tx.version.Name, tx.version.BuildSearchText(tx.values))
	if err := tx.recordEntry(answer.entry); err != nil {
		return err
	}
	if answer.entry.Kind == store.EntryStarted {
		if err := tx.emitEvent(store.EventInstanceStarted); err != nil {
			return err
		}
	}
	if answer.hasChangedCodes {
		if err := tx.q.SetInstanceCodes(tx.instance.ID, tx.version.ListScannedValues(tx.values)); err != nil {
			return err
		}
	}
	for fieldKey, ids := range answer.attachmentLinks {
		if err := tx.q.LinkAttachments(ids, tx.instance.ID, fieldKey); err != nil {
			return err
		}
	}
	return nil
}

func (tx *transaction) setEndStatus(status workflow.EndStatus) {
	tx.instance.Status, tx.instance.EndedAt = string(status), &tx.now
}

func (tx *transaction) announceEnd() error {
	if err := tx.notifyInitiatorOfEnd(); err != nil {
		return err
	}
	return tx.emitEvent(endEvents[workflow.EndStatus(tx.instance.Status)])
}

// setDisplayColumns copies to task what its inbox row shows.
func (tx *transaction) setDisplayColumns(task *store.Task, initiatorName string) {
	step := tx.version.FindStep(task.StepID)
	task.Signature, task.Title, task.InitiatorName = tx.instance.Signature, tx.instance.Title, initiatorName
	task.SearchText = tx.instance.SearchText + "\n" + store.FoldSearchText(step.Name, initiatorName)
	task.Amount, task.Currency = 0, ""
	for _, field := range tx.version.Fields {
		_, isOnForm := step.Fields[field.Key]
		if isOnForm && field.Currency != "" && !field.IsRestricted() && tx.values[field.Key] != nil {
			task.Amount, task.Currency = workflow.DecodeValue[float64](tx.values[field.Key]), field.Currency
			return
		}
	}
}

func (tx *transaction) refreshDisplayColumns(task *store.Task, initiatorName string) error {
	previous := *task
	if tx.setDisplayColumns(task, initiatorName); *task == previous {
		return nil
	}
	return tx.q.UpdateTask(task)
}
