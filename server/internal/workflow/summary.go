package workflow

import (
	"encoding/json"
	"slices"
	"strings"
)

const maxTitleLength = 200

// FormatTitle returns the title field's value, or the workflow's name when it is empty.
func (d *Definition) FormatTitle(values Values) string {
	value, ok := values[d.TitleField]
	if !ok {
		return d.Name
	}
	if d.FindField(d.TitleField).Type == FieldNumber {
		return string(value)
	}
	title := strings.TrimSpace(DecodeValue[string](value))
	if characters := []rune(title); len(characters) > maxTitleLength {
		return string(characters[:maxTitleLength-1]) + "…"
	}
	return title
}

// ListScannedValues returns the distinct values of scan fields and columns. It omits viewGroups
// fields, so the result may be indexed for every user.
func (d *Definition) ListScannedValues(values Values) []string {
	var codes []string
	visitValues(d.Fields, values, func(topLevelField, field *Field, value json.RawMessage) {
		isScanned := field.Type == FieldScan || (d.Scan != nil && field == d.FindField(d.Scan.Field))
		if isScanned && !topLevelField.IsRestricted() {
			codes = append(codes, DecodeValue[string](value))
		}
	})
	slices.Sort(codes)
	return slices.Compact(codes)
}

// BuildSearchText returns the title and the scanned values, one a line and not case-folded.
func (d *Definition) BuildSearchText(values Values) string {
	return strings.Join(append([]string{d.FormatTitle(values)}, d.ListScannedValues(values)...), "\n")
}

// Reference is an attachment id or user id in a value. For a table cell, FieldKey is the table's key.
type Reference struct {
	FieldKey string
	ID       string
}

// ListReferences returns the ids held by fields and columns of fieldType, which is FieldAttachment
// or FieldPerson.
func (d *Definition) ListReferences(fieldType FieldType, values Values) []Reference {
	var references []Reference
	visitValues(d.Fields, values, func(topLevelField, field *Field, value json.RawMessage) {
		if field.Type != fieldType {
			return
		}
		if fieldType == FieldPerson {
			references = append(references, Reference{FieldKey: topLevelField.Key, ID: DecodeValue[string](value)})
			return
		}
		for _, id := range DecodeValue[[]string](value) {
			references = append(references, Reference{FieldKey: topLevelField.Key, ID: id})
		}
	})
	return references
}
