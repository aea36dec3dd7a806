package workflow

import (
	"maps"
	"slices"
)

func (v validator) validateStep(step *Step) {
	if len(step.Fields) > MaxFormFields {
		v.addError(step.position.getLine("fields"), "step %q has %d fields; the limit is %d", step.ID, len(step.Fields), MaxFormFields)
	}
	for _, key := range slices.Sorted(maps.Keys(step.Fields)) {
		v.resolveField(step.fieldsPosition.getLine(key), "step "+step.ID, key)
	}
	v.validateFormInputs(step)
	v.validateAssignees(step)
	indexItems(v, "path id", step.Paths, func(path *Path) (string, int) { return path.ID, path.position.getLine("id") })
	for _, path := range step.Paths {
		v.validatePath(path)
	}
}

func (v validator) validateAssignees(step *Step) {
	for _, assignee := range []*Assignee{step.Assignee, step.EscalationAssignee} {
		if assignee != nil && assignee.Field != "" {
			v.resolveField(assignee.position.line, "an assignee of step "+step.ID, assignee.Field, FieldPerson)
		}
	}
	if step.Assignee == nil && step != v.definition.GetStartStep() {
		v.addError(step.position.line, "missing key \"assignee\" in step %q", step.ID)
	}
	if step.Completion == CompletionAll && (step.Assignee == nil || step.Assignee.Group == "") {
		v.addError(step.position.getLine("completion"), "completion \"all\" in step %q needs a group assignee", step.ID)
	}
	if step.EscalationAssignee != nil && step.DueIn == 0 {
		v.addError(step.position.getLine("escalationAssignee"), "escalationAssignee in step %q needs dueIn", step.ID)
	}
}

func (v validator) validatePath(path *Path) {
	if (path.TargetStepID == "") == (path.EndStatus == "") {
		v.addError(path.position.line, "path %q must have exactly one of: targetStepId, endStatus", path.ID)
	}
	if path.TargetStepID != "" {
		v.validateTarget(path.position.getLine("targetStepId"), path.TargetStepID)
	}
	for _, route := range path.Routes {
		v.validateCondition(route.Condition, 1)
		v.validateTarget(route.position.getLine("targetStepId"), route.TargetStepID)
	}
}

func (v validator) validateTarget(line int, stepID string) {
	target := v.definition.FindStep(stepID)
	if target == nil {
		v.addError(line, "targetStepId refers to unknown step %q", stepID)
	} else if target == v.definition.GetStartStep() && target.Assignee == nil {
		v.addError(target.position.line, "missing key \"assignee\" in step %q, which the path on line %d leads back to", stepID, line)
	}
}

// validateFormInputs rejects a required field whose visibility the app cannot evaluate, because it
// reads a field that is outside the form and changes with the form's values.
func (v validator) validateFormInputs(step *Step) {
	isChangeable := map[string]bool{}
	for _, field := range v.definition.evaluationOrder {
		mode := step.Fields[field.Key]
		isChangeable[field.Key] = mode == ModeRequired || mode == ModeEditable ||
			slices.ContainsFunc(field.listDependencyKeys(), func(key string) bool { return isChangeable[key] })
		for _, key := range field.VisibleWhen.listFieldKeys() {
			if _, isOnForm := step.Fields[key]; mode == ModeRequired && !isOnForm && isChangeable[key] {
				v.addError(step.fieldsPosition.getLine(field.Key),
					"visibleWhen of required field %q reads %q, which changes at step %q; add it to that step's fields as readOnly",
					field.Key, key, step.ID)
			}
		}
	}
}

func (v validator) validateGraph() {
	distances := v.definition.measureDistances((*Path).ListTargetStepIDs)
	canEnd := v.findEndingSteps()
	for _, step := range v.definition.Steps {
		if _, isReachable := distances[step.ID]; !isReachable {
			v.addError(step.position.line, "step %q is unreachable from the first step", step.ID)
		} else if !canEnd[step.ID] {
			v.addError(step.position.line, "no path with an endStatus can be reached from step %q", step.ID)
		}
	}
}

// findEndingSteps returns the set of ids of the steps from which an end can be reached.
func (v validator) findEndingSteps() map[string]bool {
	predecessorIDs := map[string][]string{}
	var queue []string
	for _, step := range v.definition.Steps {
		for _, path := range step.Paths {
			if path.EndStatus != "" {
				queue = append(queue, step.ID)
			}
			for _, targetID := range path.ListTargetStepIDs() {
				predecessorIDs[targetID] = append(predecessorIDs[targetID], step.ID)
			}
		}
	}
	canEnd := map[string]bool{}
	for ; len(queue) > 0; queue = queue[1:] {
		if stepID := queue[0]; !canEnd[stepID] {
			canEnd[stepID] = true
			queue = append(queue, predecessorIDs[stepID]...)
		}
	}
	return canEnd
}
