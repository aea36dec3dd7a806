package report

import (
	"slices"

	"countersign/internal/workflow"
)

// ColumnType says how a column's cells are encoded and displayed.
type ColumnType string

// The column types.
const (
	TypeText     ColumnType = "text"
	TypeNumber   ColumnType = "number"
	TypeDate     ColumnType = "date"
	TypeDateTime ColumnType = "dateTime"
	TypeBoolean  ColumnType = "boolean"
	TypeStatus   ColumnType = "status"
	TypeLocation ColumnType = "location"
	TypeCount    ColumnType = "count"
)

// Column is a field of the workflow or a property of the instance.
type Column struct {
	Key           string
	Label         string
	Type          ColumnType
	Currency      string
	DecimalPlaces *int

	// field is nil for a property of the instance.
	field *workflow.Field
}

var instanceColumns = map[string]Column{
	workflow.ColumnSignature:   {Label: "Number", Type: TypeText},
	workflow.ColumnStatus:      {Label: "Status", Type: TypeStatus},
	workflow.ColumnCurrentStep: {Label: "Current step", Type: TypeText},
	workflow.ColumnStartedAt:   {Label: "Started", Type: TypeDateTime},
	workflow.ColumnInitiator:   {Label: "Started by", Type: TypeText},
}

var columnTypes = map[workflow.FieldType]ColumnType{
	workflow.FieldText:       TypeText,
	workflow.FieldScan:       TypeText,
	workflow.FieldChoice:     TypeText,
	workflow.FieldPerson:     TypeText,
	workflow.FieldNumber:     TypeNumber,
	workflow.FieldDate:       TypeDate,
	workflow.FieldBoolean:    TypeBoolean,
	workflow.FieldLocation:   TypeLocation,
	workflow.FieldAttachment: TypeCount,
	workflow.FieldTable:      TypeCount,
}

// newColumn resolves a key that the definition's validation has accepted.
func newColumn(definition *workflow.Definition, key string) Column {
	if column, ok := instanceColumns[key]; ok {
		column.Key = key
		return column
	}
	return newFieldColumn(definition.FindField(key))
}

func newFieldColumn(field *workflow.Field) Column {
	return Column{
		Key: field.Key, Label: field.Label, Type: columnTypes[field.Type],
		Currency: field.Currency, DecimalPlaces: field.DecimalPlaces, field: field,
	}
}

// IsSortable reports whether rows can be ordered by the column.
func (c Column) IsSortable() bool { return c.Type != TypeLocation && c.Type != TypeCount }

func (c Column) canView(groups []string) bool { return c.field == nil || c.field.CanView(groups) }

func (c Column) holdsUserID() bool {
	if c.field == nil {
		return c.Key == workflow.ColumnInitiator
	}
	return c.field.Type == workflow.FieldPerson
}

// canShowField reports whether the column may show the value of storedField, the field with its key
// in an instance's own version. A value is left out if its type has changed since, or if it was entered
// for fewer groups than see the column now.
func (c Column) canShowField(storedField *workflow.Field) bool {
	if storedField == nil {
		return false
	}
	if stored := newFieldColumn(storedField); stored.Type != c.Type || stored.holdsUserID() != c.holdsUserID() {
		return false
	}
	if !storedField.IsRestricted() {
		return true
	}
	isNewGroup := func(group string) bool { return !slices.Contains(storedField.ViewGroups, group) }
	return c.field.IsRestricted() && !slices.ContainsFunc(c.field.ViewGroups, isNewGroup)
}
