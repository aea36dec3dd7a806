package workflow

import (
	"bytes"
	"encoding/json"
	"fmt"
	"maps"
)

// FieldErrors maps a field key, or "table.rowIndex.column" for a cell, to a message for the user.
type FieldErrors map[string]string

// addError keeps the first message of each key.
func (e FieldErrors) addError(key, message string) {
	if _, ok := e[key]; !ok {
		e[key] = message
	}
}

// Submission is the input of ApplyValues.
type Submission struct {
	Step *Step
	Path *Path
	// Groups are the submitting user's groups.
	Groups []string
	// Stored holds the instance's values as ApplyValues returned them, or nil at the start.
	Stored Values
	// Submitted is a patch: an absent key keeps the stored value, and an empty value clears it.
	Submitted Values
}

// Change is one field's value before and after a submission. An empty value is nil.
type Change struct {
	Key      string          `json:"key"`
	Previous json.RawMessage `json:"previous,omitempty"`
	Current  json.RawMessage `json:"current,omitempty"`
}

// Applied is the result of a valid submission. Changes are in definition order.
type Applied struct {
	Values  Values
	Changes []Change
}

// ApplyValues validates a submission and merges it into the stored values, which it does not modify.
// It clears hidden fields and recalculates computed ones. FieldErrors is nil for a valid submission.
// The caller checks that the ids from ListReferences exist.
func (d *Definition) ApplyValues(submission Submission) (Applied, FieldErrors) {
	fieldErrors := FieldErrors{}
	for key, value := range submission.Submitted {
		if d.FindField(key) == nil && !isEmptyJSON(value) {
			fieldErrors[key] = messageUnknownField
		}
	}
	values := make(Values, len(d.Fields))
	for _, field := range d.evaluationOrder {
		if field.VisibleWhen != nil && !field.VisibleWhen.Matches(values) {
			continue
		}
		setValue(values, field.Key, d.resolveValue(field, submission, values, fieldErrors))
		if submission.Path.RequiresValidation && d.canEdit(submission.Step, submission.Groups, field) {
			checkRequired(field, submission.Step.Fields[field.Key], values[field.Key], fieldErrors)
		}
	}
	d.checkTotalRowCount(submission, fieldErrors)
	if len(fieldErrors) > 0 {
		return Applied{}, fieldErrors
	}
	return Applied{Values: values, Changes: d.listChanges(submission.Stored, values)}, nil
}

// resolveValue returns the new value of a visible field. values holds the fields that it depends on.
func (d *Definition) resolveValue(field *Field, submission Submission, values Values, fieldErrors FieldErrors) json.RawMessage {
	if field.IsComputed() {
		value, message := field.computeValue(values)
		if message != "" {
			fieldErrors[field.Key] = message
		}
		return value
	}
	stored := submission.Stored[field.Key]
	submitted, isSubmitted := submission.Submitted[field.Key]
	canView := field.CanView(submission.Groups)
	if !isSubmitted || (!canView && isEmptyJSON(submitted)) {
		return stored
	}
	value, valueErrors := field.normalizeField(submitted)
	if d.canEdit(submission.Step, submission.Groups, field) {
		maps.Copy(fieldErrors, valueErrors)
		return value
	}
	// Accepting an unchanged value from a user who cannot view it would confirm a guess.
	if !canView || len(valueErrors) > 0 || !bytes.Equal(value, stored) {
		fieldErrors[field.Key] = messageNotEditable
	}
	return stored
}

func (f *Field) normalizeField(value json.RawMessage) (json.RawMessage, FieldErrors) {
	if f.Type == FieldTable {
		return f.normalizeTable(value)
	}
	canonical, message := f.normalizeValue(value)
	if message != "" {
		return nil, FieldErrors{f.Key: message}
	}
	return canonical, nil
}

func checkRequired(field *Field, mode FieldMode, value json.RawMessage, fieldErrors FieldErrors) {
	if mode == ModeRequired && value == nil {
		fieldErrors.addError(field.Key, messageRequired)
	}
	if field.Type == FieldTable {
		field.checkRequiredCells(value, fieldErrors)
	}
}

// checkTotalRowCount applies MaxTableRows to the editable tables of a submission together.
func (d *Definition) checkTotalRowCount(submission Submission, fieldErrors FieldErrors) {
	rowCount := 0
	for _, field := range d.Fields {
		if field.Type != FieldTable || !d.canEdit(submission.Step, submission.Groups, field) {
			continue
		}
		rowCount += len(DecodeValue[[]json.RawMessage](submission.Submitted[field.Key]))
		if rowCount > MaxTableRows {
			fieldErrors.addError(field.Key, fmt.Sprintf("Use at most %d rows in all tables together", MaxTableRows))
			return
		}
	}
}

func (d *Definition) listChanges(previous, current Values) []Change {
	var changes []Change
	for _, field := range d.Fields {
		if !bytes.Equal(previous[field.Key], current[field.Key]) {
			changes = append(changes, Change{Key: field.Key, Previous: previous[field.Key], Current: current[field.Key]})
		}
	}
	return changes
}
