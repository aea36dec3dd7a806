package workflow

import "slices"

var (
	instanceColumns = []string{ColumnSignature, ColumnStatus, ColumnCurrentStep, ColumnStartedAt, ColumnInitiator}
	titleTypes      = []FieldType{FieldText, FieldScan, FieldChoice, FieldNumber, FieldDate}
	groupByTypes    = []FieldType{FieldChoice, FieldText, FieldScan, FieldBoolean, FieldPerson, FieldDate, FieldNumber}
)

// validator checks the references and graph of a decoded definition, and fills its derived members.
type validator struct {
	*errorCollector
	definition *Definition
}

func (v validator) validateDefinition() {
	definition := v.definition
	definition.fieldsByKey = indexItems(v, "field key", definition.Fields, getFieldIdentity)
	definition.stepsByID = indexItems(v, "step id", definition.Steps, func(step *Step) (string, int) {
		return step.ID, step.position.getLine("id")
	})
	indexItems(v, "report id", definition.Reports, func(report *Report) (string, int) {
		return report.ID, report.position.getLine("id")
	})
	v.validateFields()
	v.validateTitleField()
	v.validateScanRule()
	for _, step := range definition.Steps {
		v.validateStep(step)
	}
	for _, report := range definition.Reports {
		v.validateReport(report)
	}
	// The graph checks follow references, so they need every reference to resolve.
	if !v.hasErrors() {
		v.validateGraph()
	}
}

// indexItems maps items by identifier and rejects duplicates.
func indexItems[T any](v validator, name string, items []*T, getIdentity func(*T) (id string, line int)) map[string]*T {
	index := make(map[string]*T, len(items))
	for _, item := range items {
		id, line := getIdentity(item)
		if first, ok := index[id]; ok {
			_, firstLine := getIdentity(first)
			v.addError(line, "duplicate %s %q, first defined on line %d", name, id, firstLine)
			continue
		}
		index[id] = item
	}
	return index
}

func getFieldIdentity(field *Field) (string, int) { return field.Key, field.position.getLine("key") }

// resolveField returns the top-level field with the given key, or reports an error and returns nil.
// With allowedTypes, the field must have one of them.
func (v validator) resolveField(line int, referrer, key string, allowedTypes ...FieldType) *Field {
	return v.checkReference(line, referrer, key, v.definition.FindField(key), allowedTypes...)
}

func (v validator) checkReference(line int, referrer, key string, field *Field, allowedTypes ...FieldType) *Field {
	if field == nil {
		v.addError(line, "%s refers to unknown field %q", referrer, key)
		return nil
	}
	if len(allowedTypes) > 0 && !slices.Contains(allowedTypes, field.Type) {
		v.addError(line, "%s refers to field %q of type %s; expected type: %s", referrer, key, field.Type, joinValues(allowedTypes))
		return nil
	}
	return field
}

func (v validator) validateTitleField() {
	if v.definition.TitleField == "" {
		return
	}
	line := v.definition.position.getLine("titleField")
	field := v.resolveField(line, "titleField", v.definition.TitleField, titleTypes...)
	if field != nil && field.IsRestricted() {
		v.addError(line, "titleField %q has viewGroups, but a title is visible to every participant", field.Key)
	}
}

func (v validator) validateScanRule() {
	rule := v.definition.Scan
	if rule == nil {
		return
	}
	v.validatePattern(rule.position.getLine("pattern"), rule.Pattern)
	line := rule.position.getLine("field")
	field := v.resolveField(line, "scan.field", rule.Field, FieldScan, FieldText)
	if field != nil && !v.definition.canEdit(v.definition.GetStartStep(), nil, field) {
		v.addError(line, "scan.field %q must be required or editable on the first step", field.Key)
	}
}

func (v validator) validateReport(report *Report) {
	for _, key := range report.Columns {
		if key == "instanceId" {
			v.addError(report.position.getLine("columns"), "column key %q is reserved for the id of a row's instance", key)
		} else if !slices.Contains(instanceColumns, key) {
			v.resolveField(report.position.getLine("columns"), "a column of report "+report.ID, key)
		}
	}
	chart := report.Chart
	if chart == nil {
		return
	}
	if !slices.Contains(instanceColumns, chart.GroupBy) {
		v.resolveField(chart.position.getLine("groupBy"), "chart.groupBy", chart.GroupBy, groupByTypes...)
	}
	if chart.Sum != "" {
		v.resolveField(chart.position.getLine("sum"), "chart.sum", chart.Sum, FieldNumber)
	}
}
