// Package workflow parses workflow definitions and holds the rules that follow from them:
// forms, value validation, computed values and routing. It performs no I/O.
package workflow

import (
	"regexp"
	"slices"
	"time"

	"github.com/shopspring/decimal"
)

// Limits on a definition and on submitted values.
const (
	MaxDefinitionBytes   = 1 << 20
	MaxFormFields        = 300
	MaxConditionDepth    = 8
	MaxTableRows         = 500
	MaxAttachments       = 50
	MaxScanLength        = 4096
	MaxSignificantDigits = 15
)

// Definition is one version of a workflow. It is immutable after Parse and safe for concurrent use.
type Definition struct {
	ID              string
	Name            string
	Application     string
	Description     string
	Icon            string
	SignaturePrefix string
	TitleField      string
	StartGroups     []string
	OwnerGroup      string
	Scan            *ScanRule
	Fields          []*Field
	Steps           []*Step
	Reports         []*Report

	position    position
	fingerprint string
	fieldsByKey map[string]*Field
	stepsByID   map[string]*Step
	// evaluationOrder lists Fields so that each follows the fields it depends on.
	evaluationOrder []*Field
}

// ScanRule starts the workflow from a scanned code that matches Pattern, and stores it in Field.
type ScanRule struct {
	Pattern string
	Field   string

	position position
}

// FieldType determines a field's input control and JSON value.
type FieldType string

// The field types.
const (
	FieldText       FieldType = "text"
	FieldNumber     FieldType = "number"
	FieldDate       FieldType = "date"
	FieldChoice     FieldType = "choice"
	FieldScan       FieldType = "scan"
	FieldLocation   FieldType = "location"
	FieldAttachment FieldType = "attachment"
	FieldBoolean    FieldType = "boolean"
	FieldPerson     FieldType = "person"
	FieldTable      FieldType = "table"
)

// Field is a value of an instance, or a column of a table field.
type Field struct {
	Key           string
	Label         string
	Type          FieldType
	HelpText      string
	Options       []string
	MaxLength     *int
	Multiline     bool
	Pattern       string
	Min           *decimal.Decimal
	Max           *decimal.Decimal
	DecimalPlaces *int
	Currency      string
	VisibleWhen   *Condition
	ViewGroups    []string
	Columns       []*Field
	// Required applies to table columns only; a step decides it for other fields.
	Required bool
	// Product lists the keys of the sibling number fields that are multiplied.
	Product []string
	// Sum names a table column as "table.column".
	Sum string

	position        position
	compiledPattern *regexp.Regexp
	// evaluationOrder lists Columns so that each follows the columns it depends on.
	evaluationOrder []*Field
}

// FieldMode is a field's access level on one step's form.
type FieldMode string

// The field modes.
const (
	ModeRequired FieldMode = "required"
	ModeEditable FieldMode = "editable"
	ModeReadOnly FieldMode = "readOnly"
)

// Completion says how many assignees must answer a step.
type Completion string

// The completion rules.
const (
	CompletionAny Completion = "any"
	CompletionAll Completion = "all"
)

// Step is a state of the workflow, with its form and outgoing paths.
type Step struct {
	ID   string
	Name string
	// Assignee is nil only on a start step that no path leads back to.
	Assignee       *Assignee
	AllowInitiator bool
	Completion     Completion
	// DueIn is zero when the step has no due date.
	DueIn              time.Duration
	EscalationAssignee *Assignee
	Fields             map[string]FieldMode
	Paths              []*Path

	position       position
	fieldsPosition position
}

// Role is an assignee relative to the instance's initiator.
type Role string

// The roles.
const (
	RoleInitiator Role = "initiator"
	RoleManager   Role = "manager"
)

// Assignee has exactly one non-empty member. User is a lowercase email address.
type Assignee struct {
	User  string
	Group string
	Field string
	Role  Role

	position position
}

// EndStatus is the status of a finished instance.
type EndStatus string

// The end statuses.
const (
	EndCompleted EndStatus = "Completed"
	EndRejected  EndStatus = "Rejected"
	EndCancelled EndStatus = "Cancelled"
)

// PathStyle is the appearance of a path's button.
type PathStyle string

// The path styles.
const (
	StylePrimary     PathStyle = "primary"
	StyleSecondary   PathStyle = "secondary"
	StyleDestructive PathStyle = "destructive"
)

// Path is a transition that an assignee can choose. It has either TargetStepID or EndStatus.
type Path struct {
	ID                 string
	Name               string
	TargetStepID       string
	EndStatus          EndStatus
	Routes             []*Route
	RequiresReauth     bool
	RequiresValidation bool
	RequiresComment    bool
	Style              PathStyle

	position position
}

// Route overrides a path's target when its condition holds.
type Route struct {
	Condition    *Condition
	TargetStepID string

	position position
}

// Report columns that describe the instance instead of one of its fields.
const (
	ColumnSignature   = "signature"
	ColumnStatus      = "status"
	ColumnCurrentStep = "currentStep"
	ColumnStartedAt   = "startedAt"
	ColumnInitiator   = "initiator"
)

// Report is a table over all instances of the workflow.
type Report struct {
	ID      string
	Name    string
	Groups  []string
	Columns []string
	Chart   *Chart

	position position
}

// Chart groups a report's rows by a column. It counts rows when Sum is empty.
type Chart struct {
	GroupBy string
	Sum     string

	position position
}

// Fingerprint is a hash of the definition's content. Comments and formatting do not affect it.
func (d *Definition) Fingerprint() string { return d.fingerprint }

// GetStartStep returns the step that holds the start form.
func (d *Definition) GetStartStep() *Step { return d.Steps[0] }

// FindStep returns the step with the given id, or nil.
func (d *Definition) FindStep(id string) *Step { return d.stepsByID[id] }

// FindField returns the top-level field with the given key, or nil.
func (d *Definition) FindField(key string) *Field { return d.fieldsByKey[key] }

// FindPath returns the step's path with the given id, or nil.
func (s *Step) FindPath(id string) *Path {
	for _, path := range s.Paths {
		if path.ID == id {
			return path
		}
	}
	return nil
}

// FindColumn returns the table field's column with the given key, or nil.
func (f *Field) FindColumn(key string) *Field {
	for _, column := range f.Columns {
		if column.Key == key {
			return column
		}
	}
	return nil
}

// IsComputed reports whether the field's value is a product or a sum.
func (f *Field) IsComputed() bool { return len(f.Product) > 0 || f.Sum != "" }

// IsRestricted reports whether the field has viewGroups.
func (f *Field) IsRestricted() bool { return len(f.ViewGroups) > 0 }

// CanView reports whether a member of groups may receive the field's value.
func (f *Field) CanView(groups []string) bool {
	return !f.IsRestricted() || hasCommonGroup(f.ViewGroups, groups)
}

// CanStart reports whether a member of groups may start the workflow.
func (d *Definition) CanStart(groups []string) bool { return hasCommonGroup(d.StartGroups, groups) }

// CanView reports whether a member of groups may open the report.
func (r *Report) CanView(groups []string) bool { return hasCommonGroup(r.Groups, groups) }

func hasCommonGroup(allowedGroups, groups []string) bool {
	return slices.ContainsFunc(groups, func(group string) bool { return slices.Contains(allowedGroups, group) })
}
