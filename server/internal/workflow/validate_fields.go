package workflow

import (
	"maps"
	"regexp"
	"slices"
	"strings"
)

// typesByOption lists the field types that accept each type-specific key.
var typesByOption = map[string][]FieldType{
	"options":       {FieldChoice},
	"maxLength":     {FieldText, FieldScan},
	"multiline":     {FieldText},
	"pattern":       {FieldText, FieldScan},
	"min":           {FieldNumber},
	"max":           {FieldNumber},
	"decimalPlaces": {FieldNumber},
	"currency":      {FieldNumber},
	"product":       {FieldNumber},
	"sum":           {FieldNumber},
	"columns":       {FieldTable},
}

// reservedKeys name built-in members of JavaScript objects, so the app cannot store values under them.
var reservedKeys = []string{
	"constructor", "hasOwnProperty", "isPrototypeOf", "propertyIsEnumerable", "prototype",
	"toLocaleString", "toString", "valueOf",
}

func (v validator) validateFields() {
	definition := v.definition
	for _, field := range definition.Fields {
		v.validateFieldOptions(field)
		v.validateProduct(field, definition.fieldsByKey)
		v.validateSum(field)
		v.validateColumns(field)
		if field.position.hasKey("required") {
			v.addError(field.position.getLine("required"),
				"key \"required\" applies to table columns only; set %q to required in a step's fields", field.Key)
		}
		if field.VisibleWhen != nil {
			v.validateCondition(field.VisibleWhen, 1)
		}
		v.validateRestrictedInputs(field)
	}
	definition.evaluationOrder = v.sortByDependency(definition.Fields, definition.fieldsByKey)
}

func (v validator) validateFieldOptions(field *Field) {
	for _, option := range slices.Sorted(maps.Keys(field.position.keyLines)) {
		if types, ok := typesByOption[option]; ok && !slices.Contains(types, field.Type) {
			v.addError(field.position.getLine(option), "key %q does not apply to field %q of type %s", option, field.Key, field.Type)
		}
	}
	line := field.position.line
	if slices.Contains(reservedKeys, field.Key) {
		v.addError(line, "field key %q is reserved", field.Key)
	}
	if field.Type == FieldChoice && len(field.Options) == 0 {
		v.addError(line, "missing key \"options\" in choice field %q", field.Key)
	}
	if field.Type == FieldTable && len(field.Columns) == 0 {
		v.addError(line, "missing key \"columns\" in table field %q", field.Key)
	}
	if field.Min != nil && field.Max != nil && field.Min.GreaterThan(*field.Max) {
		v.addError(field.position.getLine("min"), "min %s of field %q is greater than max %s", field.Min, field.Key, field.Max)
	}
	if field.Pattern != "" {
		field.compiledPattern = v.validatePattern(field.position.getLine("pattern"), field.Pattern)
	}
}

func (v validator) validatePattern(line int, pattern string) *regexp.Regexp {
	compiledPattern, err := compilePattern(pattern)
	if err != nil {
		v.addError(line, "invalid pattern: %v", err)
	}
	return compiledPattern
}

func (v validator) validateColumns(table *Field) {
	if len(table.Columns) > MaxFormFields {
		v.addError(table.position.getLine("columns"), "table %q has %d columns; the limit is %d", table.Key, len(table.Columns), MaxFormFields)
	}
	columnsByKey := indexItems(v, "column key", table.Columns, getFieldIdentity)
	for _, column := range table.Columns {
		if column.Type == FieldTable {
			v.addError(column.position.getLine("type"), "column %q must not be a table", column.Key)
			continue
		}
		for _, option := range []string{"visibleWhen", "viewGroups", "sum"} {
			if column.position.hasKey(option) {
				v.addError(column.position.getLine(option), "key %q does not apply to table column %q", option, column.Key)
			}
		}
		v.validateFieldOptions(column)
		v.validateProduct(column, columnsByKey)
	}
	table.evaluationOrder = v.sortByDependency(table.Columns, columnsByKey)
}

func (v validator) validateProduct(field *Field, siblingsByKey map[string]*Field) {
	const maxFactorCount = 8
	line := field.position.getLine("product")
	if len(field.Product) == 1 || len(field.Product) > maxFactorCount {
		v.addError(line, "product of field %q must list 2 to %d fields", field.Key, maxFactorCount)
	}
	for _, key := range field.Product {
		v.checkReference(line, "product", key, siblingsByKey[key], FieldNumber)
	}
}

func (v validator) validateSum(field *Field) {
	if field.Sum == "" {
		return
	}
	line := field.position.getLine("sum")
	if len(field.Product) > 0 {
		v.addError(line, "field %q has both sum and product", field.Key)
	}
	tableKey, columnKey := field.splitSum()
	if table := v.resolveField(line, "sum", tableKey, FieldTable); table != nil {
		v.checkReference(line, "sum", field.Sum, table.FindColumn(columnKey), FieldNumber)
	}
}

// validateRestrictedInputs rejects a field that would disclose a viewGroups value to other groups.
func (v validator) validateRestrictedInputs(field *Field) {
	for _, key := range field.VisibleWhen.listFieldKeys() {
		if input := v.definition.FindField(key); input != nil && input.IsRestricted() {
			v.addError(field.position.getLine("visibleWhen"), "visibleWhen of field %q reads %q, which has viewGroups", field.Key, key)
		}
	}
	for _, key := range field.listOperandKeys() {
		input := v.definition.FindField(key)
		if input == nil || !input.IsRestricted() {
			continue
		}
		isOutsideInputGroups := func(group string) bool { return !slices.Contains(input.ViewGroups, group) }
		if !field.IsRestricted() || slices.ContainsFunc(field.ViewGroups, isOutsideInputGroups) {
			v.addError(field.position.line, "field %q is computed from %q, so it needs viewGroups within: %s",
				field.Key, key, joinValues(input.ViewGroups))
		}
	}
}

// sortByDependency orders fields so that each follows its dependencies, and rejects cycles.
func (v validator) sortByDependency(fields []*Field, fieldsByKey map[string]*Field) []*Field {
	var sorted []*Field
	var stack []string
	// isSorted holds false for a field on the stack and true for a finished one.
	isSorted := map[*Field]bool{}
	var visitField func(field *Field)
	visitField = func(field *Field) {
		if isFinished, isVisited := isSorted[field]; isVisited {
			if !isFinished {
				cycle := strings.Join(stack[slices.Index(stack, field.Key):], " -> ")
				v.addError(field.position.line, "field %q depends on itself: %s -> %s", field.Key, cycle, field.Key)
			}
			return
		}
		isSorted[field] = false
		stack = append(stack, field.Key)
		for _, key := range field.listDependencyKeys() {
			if dependency := fieldsByKey[key]; dependency != nil {
				visitField(dependency)
			}
		}
		stack = stack[:len(stack)-1]
		isSorted[field] = true
		sorted = append(sorted, field)
	}
	for _, field := range fields {
		visitField(field)
	}
	return sorted
}
