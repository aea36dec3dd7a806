package workflow

import (
	"encoding/json"
	"slices"

	"go.yaml.in/yaml/v4"
)

var (
	orderedTypes    = []FieldType{FieldNumber, FieldDate}
	comparableTypes = []FieldType{FieldText, FieldScan, FieldChoice, FieldNumber, FieldDate, FieldBoolean, FieldPerson}
)

// validateCondition checks a condition at the given depth, which starts at 1, and sets its Value.
func (v validator) validateCondition(condition *Condition, depth int) {
	line := condition.position.line
	if depth > MaxConditionDepth {
		v.addError(line, "condition depth exceeds the limit of %d", MaxConditionDepth)
		return
	}
	operands := slices.Concat(condition.All, condition.Any)
	switch {
	case len(operands) > 0 && len(condition.position.keyLines) == 1:
		for _, operand := range operands {
			v.validateCondition(operand, depth+1)
		}
	case len(operands) == 0 && condition.Field != "" && condition.Operator != "":
		v.validateComparison(condition)
	default:
		v.addError(line, "a condition must be one of: {field, operator, value}, {all: [...]}, {any: [...]}")
	}
}

func (v validator) validateComparison(condition *Condition) {
	referrer := "condition with operator " + string(condition.Operator)
	field := v.resolveField(condition.position.getLine("field"), referrer, condition.Field, listOperandTypes(condition.Operator)...)
	node := condition.valueNode
	condition.valueNode = nil
	switch {
	case field == nil:
	case condition.Operator == OperatorIsEmpty:
		if node != nil {
			var isEmptyExpected bool
			decoder{v.errorCollector}.bindBoolean(&isEmptyExpected)("value of isEmpty", node)
			condition.Value = EncodeJSON(isEmptyExpected)
		}
	case node == nil:
		v.addError(condition.position.line, "missing key \"value\" in %s", referrer)
	case condition.Operator == OperatorIn:
		var candidates []json.RawMessage
		bindList(decoder{v.errorCollector}, &candidates, func(item *yaml.Node) json.RawMessage {
			return v.convertOperand(field, item)
		})("value of operator in", node)
		condition.Value = EncodeJSON(candidates)
	default:
		condition.Value = v.convertOperand(field, node)
	}
}

func listOperandTypes(operator Operator) []FieldType {
	switch operator {
	case OperatorIsEmpty:
		return fieldTypes
	case OperatorEq, OperatorNe, OperatorIn:
		return comparableTypes
	default:
		return orderedTypes
	}
}

// convertOperand converts a condition's scalar to the canonical JSON of field's type.
func (v validator) convertOperand(field *Field, node *yaml.Node) json.RawMessage {
	text, ok := decoder{v.errorCollector}.readScalar("value", node)
	if !ok {
		return nil
	}
	value, isValid, expectation := EncodeJSON(text), true, ""
	switch field.Type {
	case FieldNumber:
		number, message := parseNumber(text)
		value, isValid, expectation = json.RawMessage(number.String()), message == "", "a number of at most 15 digits"
	case FieldBoolean:
		isTrue, isBoolean := parseBoolean(text)
		value, isValid, expectation = EncodeJSON(isTrue), isBoolean, "true or false"
	case FieldDate:
		isValid, expectation = checkDate(text) == "", "a date such as 2027-03-01"
	case FieldChoice:
		if field.checkChoice(text) != "" {
			isValid, expectation = false, "one of: "+joinValues(field.Options)
		}
	}
	if !isValid {
		v.addError(node.Line, "value %q for field %q must be %s", text, field.Key, expectation)
	}
	return value
}
