package workflow

import "slices"

// ListGroupNames returns every group that the definition names, sorted and distinct.
func (d *Definition) ListGroupNames() []string {
	names := append([]string{d.OwnerGroup}, d.StartGroups...)
	for _, assignee := range d.listAssignees() {
		names = append(names, assignee.Group)
	}
	for _, field := range d.Fields {
		names = append(names, field.ViewGroups...)
	}
	for _, report := range d.Reports {
		names = append(names, report.Groups...)
	}
	return sortDistinctNames(names)
}

// ListAssigneeEmails returns the email of every user assignee, sorted and distinct.
func (d *Definition) ListAssigneeEmails() []string {
	var emails []string
	for _, assignee := range d.listAssignees() {
		emails = append(emails, assignee.User)
	}
	return sortDistinctNames(emails)
}

func (d *Definition) listAssignees() []*Assignee {
	var assignees []*Assignee
	for _, step := range d.Steps {
		assignees = append(assignees, step.Assignee, step.EscalationAssignee)
	}
	return slices.DeleteFunc(assignees, func(assignee *Assignee) bool { return assignee == nil })
}

// sortDistinctNames also removes the empty name.
func sortDistinctNames(names []string) []string {
	slices.Sort(names)
	return slices.DeleteFunc(slices.Compact(names), func(name string) bool { return name == "" })
}
