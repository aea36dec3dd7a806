package workflow

// FormField is a field as one viewer gets it on one step's form.
type FormField struct {
	*Field
	Required bool
	ReadOnly bool
}

// BuildForm returns the fields of step's form for a member of groups, in definition order.
// values are the instance's stored values, or nil for a start form.
func (d *Definition) BuildForm(step *Step, groups []string, values Values) []FormField {
	form := make([]FormField, 0, len(step.Fields))
	for _, field := range d.Fields {
		mode, isOnForm := step.Fields[field.Key]
		isEditable := d.canEdit(step, groups, field)
		if !isOnForm || (!isEditable && !field.CanView(groups)) {
			continue
		}
		// A viewer who does not receive the stored value need not enter it again.
		hasWithheldValue := !field.CanView(groups) && values[field.Key] != nil
		form = append(form, FormField{
			Field:    field,
			Required: isEditable && mode == ModeRequired && !hasWithheldValue,
			ReadOnly: !isEditable,
		})
	}
	return form
}

// canEdit reports whether a member of groups may write field at step. Outside its viewGroups a field
// is writable on the start step only, so an initiator can enter a value that only others read.
func (d *Definition) canEdit(step *Step, groups []string, field *Field) bool {
	mode := step.Fields[field.Key]
	if field.IsComputed() || (mode != ModeRequired && mode != ModeEditable) {
		return false
	}
	return field.CanView(groups) || step == d.GetStartStep()
}

// FindBlockingField returns a visible field that step requires, that is empty in values, and that
// viewGroups keeps off the form of a member of groups. It returns nil if there is none.
func (d *Definition) FindBlockingField(step *Step, groups []string, values Values) *Field {
	for _, field := range d.Fields {
		isMissing := step.Fields[field.Key] == ModeRequired && !field.IsComputed() && values[field.Key] == nil
		if isMissing && !d.canEdit(step, groups, field) && (field.VisibleWhen == nil || field.VisibleWhen.Matches(values)) {
			return field
		}
	}
	return nil
}

// FilterValues returns the values that a member of groups may receive. With nil groups it removes
// every viewGroups value. The result is never nil.
func (d *Definition) FilterValues(groups []string, values Values) Values {
	result := make(Values, len(values))
	for _, field := range d.Fields {
		if field.CanView(groups) {
			setValue(result, field.Key, values[field.Key])
		}
	}
	return result
}

// FilterFormValues returns the values that the app needs for step's form: those of its fields, and
// those that their conditions and computations read. The result is never nil.
func (d *Definition) FilterFormValues(step *Step, groups []string, values Values) Values {
	result := make(Values, len(step.Fields))
	for key := range step.Fields {
		field := d.FindField(key)
		if !field.CanView(groups) {
			continue
		}
		for _, neededKey := range append(field.listDependencyKeys(), key) {
			if d.FindField(neededKey).CanView(groups) {
				setValue(result, neededKey, values[neededKey])
			}
		}
	}
	return result
}
